import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import fc from 'fast-check';
import { expect, it, onTestFinished } from 'vitest';

import { LANGUAGES } from '../src/domain/fields.ts';
import { joinKeySchema, parseInviteText } from '../src/domain/invitations.ts';
import { parseAmount } from '../src/domain/money.ts';
import { findReceiptTotal } from '../src/domain/receipt-total.ts';
import { ApiError } from '../src/errors/api-error.ts';
import { selectLanguage } from '../src/invitations/landing/landing.texts.ts';
import { parseByteRange } from '../src/media/byte-range.ts';
import { processUpload } from '../src/media/processing/process-upload.ts';
import { getSpaceDirectoryName } from '../src/settings/export/file-names.ts';
import { createDamagedFile, getPropertyParameters, invalidText } from './support/invalid-values.ts';
import { createJpeg, createVideo, createVoiceRecording } from './support/media-files.ts';

const currencies = fc.constantFrom('GBP', 'JPY', 'KWD', 'CNY');

/** Checks `assertResult` on texts that mix a parser's own `tokens` with invalid text. */
function checkTexts(tokens: string[], assertResult: (text: string, currency: string) => void) {
  const token = fc.oneof({ arbitrary: fc.constantFrom(...tokens), weight: 5 }, invalidText);
  const texts = fc.array(token).map((parts) => parts.join(''));
  fc.assert(fc.property(texts, currencies, assertResult), getPropertyParameters(100));
}

it('reads any text as a whole, safe amount or as none', () => {
  checkTexts(['1', '000', '.', ',', '-', ' ', '£', '１', 'e9', '万'], (text, currency) => {
    const amountMinor = parseAmount(text, currency) ?? 0;

    expect(Number.isSafeInteger(amountMinor) && amountMinor >= 0).toBe(true);
  });
});

it('reads any text as a receipt with a valid total or with none', () => {
  checkTexts(['TOTAL ', '合计', 'CASH ', '\n', '12.50', '1,', '9', '£', ' '], (text, currency) => {
    const total = findReceiptTotal([text], currency);

    expect(total === null || Number.isSafeInteger(total.amountMinor)).toBe(true);
  });
});

it('reads any text as a valid invitation key or as none', () => {
  const tokens = [
    '/join#',
    'code=K7QM2XRD',
    'K7QM 2XRD',
    '&kind=',
    'son',
    '&by=',
    '&__proto__=',
    ' ',
  ];
  checkTexts(tokens, (text) => {
    expect(joinKeySchema.nullable().safeParse(parseInviteText(text)).error).toBeUndefined();
  });
});

it('never reads a Range header as bytes outside the file', () => {
  checkTexts(['0', '7', '-', '-', '999', ','], (text) => {
    const range = parseByteRange(`bytes=${text}`, 100);

    const { start, end } = range && range !== 'unsatisfiable' ? range : { start: 0, end: 99 };
    expect(start >= 0 && start <= end && end < 100).toBe(true);
  });
});

it('reads any Accept-Language header as a supported language', () => {
  checkTexts(['zh', '-TW', '-Hans', 'en', ',', ';q=', '0.5'], (text) => {
    expect(LANGUAGES).toContain(selectLanguage(text));
  });
});

it("turns any space name into one directory of an export's archive", () => {
  checkTexts(['..', '/', '\\', 'C:', ' '], (text) => {
    expect(getSpaceDirectoryName(text, 0)).toMatch(/^1[^/\\:\p{Cc}]*$/u);
  });
});

it.each([
  ['photo', () => createJpeg({ hasLocation: true, dateTimeOriginal: '2027:02:05 22:40:00' })],
  ['video', () => createVideo({ hasLocation: true, container: 'mov' })],
  ['voice recording', () => createVoiceRecording()],
])('accepts a damaged %s or refuses it by name', async (_kind, createFile) => {
  const directory = await mkdtemp(join(tmpdir(), 'kinyard-parser-'));
  onTestFinished(() => rm(directory, { recursive: true }));

  const property = fc.asyncProperty(createDamagedFile(await createFile()), async (file) => {
    const filePath = join(await mkdtemp(join(directory, 'upload-')), 'upload');
    await writeFile(filePath, file);

    const [result] = await Promise.allSettled([
      processUpload({ filePath, thumbnail: null }, 'UTC'),
    ]);

    if (result.status === 'rejected') expect(result.reason).toBeInstanceOf(ApiError);
    else expect(result.value.byteCount).toBeGreaterThan(0);
  });
  await fc.assert(property, getPropertyParameters(8));
});
