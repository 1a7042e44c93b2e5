/**
 * Counts the receipts whose total the on-device reader finds, through the entry editor.
 * SAMPLE_DIRECTORY holds the images and a totals.json of `{ file, totalMinor, currency }` objects.
 */
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { parseAmount } from '@domain/money';
import { RECEIPT_READING_TIMEOUT_MS } from '@domain/receipt-reading';

import { expect, test } from '../support/fixtures';
import { attachReceipt, openEntryEditor, openLedger } from '../support/ledgerSteps';

interface Sample {
  file: string;
  totalMinor: number;
  currency: string;
}

test('on-device receipt reading', async ({ openApp, family, t }) => {
  test.setTimeout(0);
  const directory = process.env.SAMPLE_DIRECTORY;
  if (!directory) throw new Error('SAMPLE_DIRECTORY is not set');
  const samples: Sample[] = JSON.parse(await readFile(path.join(directory, 'totals.json'), 'utf8'));
  const page = await openApp({ user: family.mei });
  await openLedger(page, t);
  await openEntryEditor(page, t);
  const amountInput = page.getByRole('textbox', { name: 'Amount' });

  let correctCount = 0;
  for (const [index, { file, totalMinor, currency }] of samples.entries()) {
    if (currency !== samples[index - 1]?.currency) {
      await page.getByRole('button', { name: 'Currency' }).click();
      await page.getByRole('searchbox').fill(currency);
      await page.getByRole('radio', { name: currency }).first().click();
    }
    await attachReceipt(page, t, await readFile(path.join(directory, file)));
    await page.getByRole('button', { name: t('ledger:receipt.no') }).click();
    await expect(page.getByText(/Amount read from|couldn’t/)).toBeVisible({
      timeout: 2 * RECEIPT_READING_TIMEOUT_MS,
    });

    const actualMinor = parseAmount(await amountInput.inputValue(), currency);
    if (actualMinor === totalMinor) correctCount += 1;
    else console.log(`${file}: expected ${totalMinor}, actual ${actualMinor}`);
    await amountInput.clear();
    await page.getByRole('button', { name: t('media:field.remove') }).click();
  }
  console.log(`${correctCount} of ${samples.length} totals are correct`);
});
