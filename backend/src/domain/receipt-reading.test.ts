import { describe, expect, it } from 'vitest';

import { readReceiptAmount } from './receipt-reading.ts';

async function readWithTexts(currency: string, textByLanguage: Record<string, string>) {
  const languages: string[] = [];
  const amountText = await readReceiptAmount(currency, async ({ language }) => {
    languages.push(language);
    return textByLanguage[language] ?? '';
  });
  return { amountText, languages };
}

describe('readReceiptAmount', () => {
  it('stops after a pass in which two sources agree', async () => {
    expect(await readWithTexts('TWD', { chi_tra: '總計 485\n現金 500\n找零 15' })).toEqual({
      amountText: '485.00',
      languages: ['chi_tra'],
    });
  });

  it('tries another language where the first finds no total', async () => {
    expect((await readWithTexts('GBP', { chi_sim: '合计 42.80' })).amountText).toBe('42.80');
  });

  it('returns null after every language has failed', async () => {
    const { amountText, languages } = await readWithTexts('GBP', {});

    expect(amountText).toBeNull();
    expect(new Set(languages)).toEqual(new Set(['eng', 'chi_sim', 'chi_tra']));
  });
});
