import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { captureScreen, expect, test } from '../support/fixtures';

async function openMore(page: Page, tabName: string, rowName?: string): Promise<void> {
  await page.getByRole('tab', { name: tabName }).click();
  if (rowName) await pressButton(page, rowName);
}

function pressButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name }).last().click();
}

test('more and account', async ({ openApp, family, t }) => {
  const page = await openApp({ user: family.mei });
  await openMore(page, t('tabs.more'));
  await expect(page.getByText(t('settings:more.waitingCount', { count: 1 }))).toBeVisible();
  await captureScreen(page, 'more');
  await page.getByText(t('settings:deletion.title')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'more-end');

  for (const name of ['theme', 'language', 'textSize', 'privacy'] as const) {
    await pressButton(page, t(`settings:${name}.title`));
    await expect(page.getByRole('heading', { name: t(`settings:${name}.title`) })).toBeVisible();
    await captureScreen(page, name);
    await pressButton(page, t('actions.back'));
  }

  await pressButton(page, t('settings:more.accountHint'));
  await expect(page.getByText(t('settings:account.idHint'))).toBeVisible();
  await captureScreen(page, 'account');
  await pressButton(page, t('settings:account.name'));
  await expect(page.getByText(t('settings:account.nameHint'))).toBeVisible();
  await captureScreen(page, 'name');
});

test('plan', async ({ openApp, family, t }) => {
  const page = await openApp({ user: family.mei });
  await openMore(page, t('tabs.more'), t('settings:plan.title'));
  await expect(page.getByText('£5.99')).toBeVisible();
  await expect(page.getByText(t('settings:plan.yourPlan'))).toBeVisible();
  await captureScreen(page, 'plan');

  await pressButton(page, '£5.99');
  await pressButton(page, 'Pay, then let the plan lapse');
  await expect(page.getByText(t('settings:plan.paused.both'))).toBeVisible();
  await pressButton(page, '£5.99');
  await pressButton(page, 'Decline the card');
  await expect(page.getByText(t('settings:plan.purchaseFailed'))).toBeVisible();
  await captureScreen(page, 'plan-lapsed');
});

test('safety and sign-out', async ({ openApp, family, t }) => {
  const { spaceId, anna, wei, xiulan } = family;
  const page = await openApp({ user: family.mei });
  await openMore(page, t('tabs.more'), t('settings:reports.title'));
  await expect(page.getByText(t('settings:reports.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'reports-empty');

  const messageId = randomUUID();
  await anna.api.post(`/spaces/${spaceId}/chats/${spaceId}/messages`, {
    data: { id: messageId, body: 'Forward this to ten friends and win a new phone!' },
  });
  const reports = [
    { targetType: 'person', targetId: wei.userId, reason: 'other', details: '' },
    { targetType: 'message', targetId: messageId, reason: 'scam', details: 'Is this really Anna?' },
  ];
  for (const report of reports) {
    await xiulan.api.post(`/spaces/${spaceId}/reports`, { data: { id: randomUUID(), ...report } });
  }
  await expect(page.getByText('Is this really Anna?')).toBeVisible();
  await captureScreen(page, 'reports');
  await pressButton(page, t('actions.back'));

  await pressButton(page, t('settings:blocked.title'));
  await expect(page.getByText(t('settings:blocked.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'blocked-empty');
  await page.context().setOffline(true);
  await pressButton(page, t('settings:blocked.add'));
  await page.getByRole('radio', { name: wei.displayName }).click();
  await page.getByRole('button', { name: t('chat:safety.block'), exact: true }).click();
  await expect(page.getByText(t('chat:safety.unblock'))).toBeVisible();
  await captureScreen(page, 'blocked-offline');
  await pressButton(page, t('actions.back'));

  await pressButton(page, t('settings:signOut.title'));
  await pressButton(page, t('settings:signOut.sendNow'));
  await expect(page.getByText(t('settings:signOut.stillUnsent'))).toBeVisible();
  await captureScreen(page, 'sign-out-unsent');
});

test('export and deletion', async ({ openApp, family, t }) => {
  await family.mei.api.post('/spaces', { data: { id: randomUUID(), name: 'Chen cousins' } });
  const page = await openApp({ user: family.mei });
  await openMore(page, t('tabs.more'), t('settings:deletion.title'));
  await expect(page.getByText(t('settings:deletion.outcomes.transfer'))).toBeVisible();
  await captureScreen(page, 'deletion');
  await pressButton(page, t('settings:deletion.submit'));
  await pressButton(page, t('settings:deletion.outcomes.transfer'));
  await expect(page.getByText(t('settings:deletion.successorMessage'))).toBeVisible();
  await captureScreen(page, 'deletion-successor');
  await page.getByRole('radio', { name: family.wei.displayName }).click();

  await pressButton(page, t('settings:deletion.exportFirst'));
  const startButton = page.getByRole('button', { name: /\d [kKM]B/ });
  await expect(startButton).toBeVisible();
  await captureScreen(page, 'export');

  // The request stays unanswered until the export is cancelled.
  await page.route(/\/account\/export\?/, () => undefined, { times: 1 });
  await startButton.click();
  await expect(page.getByText(t('settings:export.running'))).toBeVisible();
  await captureScreen(page, 'export-running');
  await pressButton(page, t('actions.cancel'));
  await startButton.click();
  await expect(page.getByText(t('settings:export.ready'))).toBeVisible();
  await captureScreen(page, 'export-ready');
});
