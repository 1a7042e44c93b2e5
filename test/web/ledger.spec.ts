import { readFile } from 'node:fs/promises';

import { expect, test } from './support/fixtures';
import {
  attachReceipt,
  downloadDemoReceipt,
  listLedgerEntries,
  openEntryEditor,
  openLedger,
} from './support/ledgerSteps';

const READING = { timeout: 60_000 };
const OCR_ASSET_COUNT = 5;

test('acceptance check 11: after No, the amount is read on the device without any request', async ({
  openApp,
  family,
  t,
}) => {
  const page = await openApp({ user: family.mei });
  await openLedger(page, t);
  await openEntryEditor(page, t);
  let loadedAssetCount = 0;
  page.on(
    'requestfinished',
    (request) => (loadedAssetCount += Number(request.url().includes('/ocr/'))),
  );
  await attachReceipt(page, t, await downloadDemoReceipt(family));
  await expect(page.getByText('Send to AI reading?')).toBeVisible();
  // The preview serves the files that a phone has in its bundle.
  await expect.poll(() => loadedAssetCount).toBe(OCR_ASSET_COUNT);

  const traffic: string[] = [];
  page.context().on('request', (request) => traffic.push(request.url()));
  await page.getByRole('button', { name: 'No, read it on this phone' }).click();

  await expect(page.getByRole('textbox', { name: 'Amount' })).toHaveValue('62.75', READING);
  expect(traffic.filter((url) => !/^(blob|data):/.test(url))).toEqual([]);
});

test('after Yes, the server reads the amount, and the saved entry keeps the photo', async ({
  openApp,
  family,
  t,
}) => {
  const page = await openApp({ user: family.mei });
  await openLedger(page, t);
  await openEntryEditor(page, t);
  await attachReceipt(page, t, await downloadDemoReceipt(family));

  const reading = page.waitForResponse('**/receipts/read', READING);
  await page.getByRole('button', { name: 'Yes, send it' }).click();
  expect((await reading).ok()).toBe(true);
  await expect(page.getByRole('textbox', { name: 'Amount' })).toHaveValue('62.75', READING);
  await page.getByRole('button', { name: 'Save' }).click();

  await expect
    .poll(async () => (await listLedgerEntries(family)).at(-1))
    .toMatchObject({ amountMinor: 6275, category: 'other', receipt: { kind: 'photo' } });
});

test('an expense entered offline in three taps reaches the server and the export', async ({
  openApp,
  family,
  t,
}) => {
  const page = await openApp({ user: family.mei });
  await openLedger(page, t);
  await page.context().setOffline(true);

  await openEntryEditor(page, t);
  await expect(page.getByRole('textbox', { name: 'Amount' })).toBeFocused();
  await page.keyboard.type('37,25');
  await page.getByRole('radio', { name: 'Travel' }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(
    page.getByRole('button', { name: 'Travel, £37.25, You paid, Waiting to send' }),
  ).toBeVisible();
  await page.context().setOffline(false);
  await expect
    .poll(async () => (await listLedgerEntries(family)).at(-1))
    .toMatchObject({ amountMinor: 3725 });

  await page.getByRole('button', { name: 'More options' }).click();
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export all months (CSV)' }).click();
  expect(await readFile(await (await download).path(), 'utf8')).toContain(
    'Shared,Expense,Travel,,37.25,37.25,GBP,Mei,',
  );
});
