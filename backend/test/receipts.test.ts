import { readdir } from 'node:fs/promises';
import { join } from 'node:path';

import { describe, expect, it } from 'vitest';

import { drawReceipt, GROCERY_RECEIPT_LINES } from '../dev/demo/draw-receipt.ts';
import { encodeForm } from './support/media-uploads.ts';
import { setUpTestServer } from './support/test-server.ts';

const server = setUpTestServer();
const RECOGNITION_TIMEOUT_MS = 60_000;

async function readReceipt(currency: string, file: Buffer) {
  const { payload, headers } = await encodeForm({ currency, file });
  return (await server.createUser()).sendRequest('POST', '/receipts/read', payload, headers);
}

describe('POST /receipts/read', { timeout: RECOGNITION_TIMEOUT_MS }, () => {
  it('suggests the total of an English receipt and keeps no copy', async () => {
    const response = await readReceipt('GBP', await drawReceipt(GROCERY_RECEIPT_LINES));

    expect(response.json()).toEqual({ amountText: '62.75' });
    expect(await readdir(join(server.config.settings.MEDIA_DIRECTORY, 'temporary'))).toEqual([]);
  });

  it('suggests the total of a Chinese receipt', async () => {
    const file = await drawReceipt([
      ['大米', '45.00'],
      ['牛奶', '41.50'],
      ['合计', '86.50'],
      ['现金', '100.00'],
      ['找零', '13.50'],
    ]);

    expect((await readReceipt('CNY', file)).json()).toEqual({ amountText: '86.50' });
  });

  it('rejects an unknown currency', async () => {
    expect((await readReceipt('ABC', await drawReceipt([]))).json().code).toBe('INVALID_INPUT');
  });

  it('rejects a file that is not a photo', async () => {
    expect((await readReceipt('GBP', Buffer.from('TOTAL 5.00'))).json().code).toBe(
      'MEDIA_UNSUPPORTED',
    );
  });

  it('rejects a truncated photo', async () => {
    const file = (await drawReceipt(GROCERY_RECEIPT_LINES)).subarray(0, 200);

    expect((await readReceipt('GBP', file)).json().code).toBe('MEDIA_CORRUPT');
  });
});
