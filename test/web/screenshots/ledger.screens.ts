import type { Page } from '@playwright/test';

import { captureScreen, expect, test } from '../support/fixtures';
import {
  attachReceipt,
  downloadDemoReceipt,
  openEntryEditor,
  openLedger,
} from '../support/ledgerSteps';

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).last().click();
}

test('month', async ({ openApp, family, t }) => {
  const page = await openApp({ user: family.mei });
  await openLedger(page, t);
  await expect(page.getByText(t('ledger:balances.settleUp'))).toBeVisible();
  await captureScreen(page, '01-month');

  await pressButton(page, t('ledger:list.hasReceipt'));
  await expect(page.getByText(t('ledger:detail.addedBy'))).toBeVisible();
  await captureScreen(page, '02-entry');
  await pressButton(page, t('actions.back'));

  await pressButton(page, t('ledger:summary.title'));
  await expect(page.getByText(t('ledger:summary.byCategory'))).toBeVisible();
  await captureScreen(page, '03-summary');
  await pressButton(page, t('ledger:month.previous'));
  await pressButton(page, t('ledger:month.previous'));
  await expect(page.getByText(t('ledger:summary.reopen'))).toBeVisible();
  await captureScreen(page, '04-summary-closed');
  await pressButton(page, t('actions.back'));

  await pressButton(page, t('ledger:balances.settleUp'));
  await expect(page.getByText(t('ledger:balances.everyone'))).toBeVisible();
  await captureScreen(page, '05-balances');
  await pressButton(page, t('ledger:balances.record'));
  await expect(page.getByText(t('ledger:editor.paidTo'))).toBeVisible();
  await captureScreen(page, '06-repayment');
  await pressButton(page, t('actions.save'));
  await expect(page.getByText(t('ledger:balances.emptyTitle'))).toBeVisible();
  await captureScreen(page, '07-balances-empty');
  await pressButton(page, t('actions.back'));

  await pressButton(page, t('ledger:month.previous'));
  await expect(page.getByText(t('ledger:month.spentThisMonth'))).toBeHidden();
  await captureScreen(page, '08-over-budget');
  await page.getByRole('tab', { name: t('ledger:scopes.private') }).click();
  await expect(page.getByText(t('ledger:list.emptyPrivate'))).toBeVisible();
  await captureScreen(page, '09-private-empty');
  await pressButton(page, t('ledger:budget.set'));
  await captureScreen(page, '10-budget');
  await pressButton(page, t('actions.close'));

  await pressButton(page, t('actions.more'));
  await captureScreen(page, '11-menu');
  await pressButton(page, t('ledger:bills.title'));
  await expect(page.getByText(t('ledger:bills.emptyTitle'))).toBeVisible();
  await captureScreen(page, '12-bills-empty');
  await pressButton(page, t('actions.back'));

  await page.getByRole('tab', { name: t('ledger:scopes.shared') }).click();
  await pressButton(page, t('actions.more'));
  await pressButton(page, t('ledger:bills.title'));
  await captureScreen(page, '13-bills');
  await pressButton(page, /96\.00/);
  await expect(page.getByText(t('ledger:bills.pause'))).toBeVisible();
  await captureScreen(page, '14-bill-editor');
  await pressButton(page, t('ledger:bills.day'));
  await captureScreen(page, '15-bill-day');
});

test('editor', async ({ openApp, family, t }) => {
  const page = await openApp({ user: family.mei });
  await openLedger(page, t);
  await openEntryEditor(page, t);
  const amountInput = page.getByRole('textbox', { name: t('ledger:columns.amount'), exact: true });
  await expect(amountInput).toBeVisible();
  await captureScreen(page, '16-editor');

  await pressButton(page, t('ledger:columns.currency'));
  await captureScreen(page, '17-currency');
  await pressButton(page, t('actions.close'));

  await attachReceipt(page, t, await downloadDemoReceipt(family));
  await expect(page.getByText(t('ledger:receipt.promptTitle'))).toBeVisible();
  await captureScreen(page, '18-consent');
  await pressButton(page, t('ledger:receipt.no'));
  await captureScreen(page, '19-reading');
  await expect(page.getByText(t('ledger:receipt.suggested'))).toBeVisible({ timeout: 60_000 });
  await amountInput.fill('1.234');
  await pressButton(page, t('actions.save'));
  await captureScreen(page, '20-ambiguous-amount');
  await pressButton(page, t('ledger:receipt.use'));

  await pressButton(page, t('ledger:split.none'));
  await page.getByRole('checkbox').nth(0).click();
  await page.getByRole('checkbox').nth(1).click();
  await page.getByRole('radio', { name: t('ledger:split.methods.shares') }).click();
  await captureScreen(page, '21-split-shares');
  await page.getByRole('radio', { name: t('ledger:split.methods.exact') }).click();
  await page.getByRole('textbox').last().fill('40');
  await captureScreen(page, '22-split-exact');
  await page.getByRole('radio', { name: t('ledger:split.methods.equal') }).click();
  await pressButton(page, t('actions.done'));

  await page.context().setOffline(true);
  await pressButton(page, t('actions.save'));
  await expect(page.getByRole('button', { name: t('ledger:list.pending') })).toBeVisible();
  await captureScreen(page, '23-offline');

  const month = new Date().toLocaleDateString('sv', { timeZone: 'Europe/London' }).slice(0, 7);
  await family.wei.api.post(`/spaces/${family.spaceId}/ledger/months/close`, {
    data: { shared: true, month },
  });
  await page.context().setOffline(false);
  await pressButton(page, t('ledger:list.refused'));
  await expect(page.getByText(t('ledger:errorCodes.MONTH_CLOSED'))).toBeVisible();
  await captureScreen(page, '24-refused');
});
