import type { Page } from '@playwright/test';
import type { i18n } from 'i18next';

import type { Change } from '@src/lib/api/generated';

import type { DemoFamily } from './devApi';

type Translate = i18n['t'];

export async function listLedgerEntries({ spaceId, mei }: DemoFamily) {
  const response = await mei.api.get(`/spaces/${spaceId}/changes`);
  const { changes }: { changes: Change[] } = await response.json();
  return changes.flatMap((change) => (change.type === 'ledgerEntry' && change.record) || []);
}

/** The photo on the demo family's grocery entry. Its total is 62.75. */
export async function downloadDemoReceipt(family: DemoFamily): Promise<Buffer> {
  const entry = (await listLedgerEntries(family)).find(({ receipt }) => receipt);
  return (
    await family.mei.api.get(`/media/${entry?.receipt?.id}`, { failOnStatusCode: true })
  ).body();
}

export async function openLedger(page: Page, t: Translate): Promise<void> {
  await page.getByRole('tab', { name: t('tabs.ledger') }).click();
  await page.getByText(t('ledger:month.spentThisMonth')).waitFor();
}

export async function openEntryEditor(page: Page, t: Translate): Promise<void> {
  await page.getByRole('button', { name: t('ledger:list.add') }).click();
}

export async function attachReceipt(page: Page, t: Translate, buffer: Buffer): Promise<void> {
  await page.getByRole('button', { name: t('ledger:receipt.add') }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: t('media:source.library') }).click();
  await (await fileChooser).setFiles({ name: 'receipt.jpg', mimeType: 'image/jpeg', buffer });
}
