import type { Page } from '@playwright/test';

import { captureScreen, expect, test } from '../support/fixtures';

const TAB_NAMES = ['memos', 'chat', 'album', 'tree', 'ledger', 'more'] as const;
const SERVER_ERROR = { status: 500, json: { code: 'INTERNAL' } };

/** Delivers only the records that open a space, and leaves the request for the rest unanswered. */
async function holdSecondSnapshotPage(page: Page): Promise<void> {
  await page.route(/\/snapshot\?/, () => undefined);
  await page.route(/\/snapshot$/, async (route) => {
    const response = await route.fetch();
    const body = (await response.json()) as { changes: { type: string }[] };
    const changes = body.changes.filter(({ type }) => type === 'space' || type === 'member');
    const next = { type: 'person', beforeVersion: 1 };
    await route.fulfill({ response, json: { ...body, changes, next } });
  });
}

test('first load of a space', async ({ openApp, family, t }) => {
  const page = await openApp({ user: family.mei, preparePage: holdSecondSnapshotPage });
  for (const tabName of TAB_NAMES) {
    const tab = page.getByRole('tab', { name: t(`tabs.${tabName}`) });
    await tab.click();
    await expect(tab).toHaveAttribute('aria-selected', 'true');
    await captureScreen(page, `${tabName}-loading`);
  }
});

test('failed first load of a space', async ({ openApp, family, t }) => {
  const page = await openApp({
    user: family.mei,
    preparePage: (newPage) => newPage.route('**/snapshot*', (route) => route.fulfill(SERVER_ERROR)),
  });
  await expect(page.getByRole('button', { name: t('actions.retry') })).toBeVisible();
  await captureScreen(page, 'space-error');
});

test('failed read', async ({ openApp, family, t }) => {
  const page = await openApp({ user: family.mei });
  await page.route(/\/spaces\/[^/]+\/[\w-]*log/, (route) => route.fulfill(SERVER_ERROR));
  await page.getByRole('tab', { name: t('tabs.more') }).click();
  await page.getByRole('button', { name: t('members:log.title') }).click();
  await expect(page.getByText(t('states.errorTitle'))).toBeVisible();
  await captureScreen(page, 'log-error');
});

test('pending and refused changes', async ({ openApp, family, t }) => {
  const page = await openApp({ user: family.mei });
  await page.getByRole('button', { name: t('memos:add') }).click();
  await page.route('**/memos', (route) => route.abort());
  await page.getByLabel(t('memos:editor.titleLabel'), { exact: true }).fill(t('memos:kinds.gift'));
  await page.getByRole('button', { name: t('actions.save'), exact: true }).click();
  await page.getByText(t('memos:status.pending')).first().scrollIntoViewIfNeeded();
  await captureScreen(page, 'memo-pending');

  await page.route('**/memos', (route) =>
    route.fulfill({ status: 400, json: { code: 'INVALID_ASSIGNEE' } }),
  );
  await page.reload();
  await page.getByRole('button', { name: t('sync:review'), exact: true }).click();
  await expect(page.getByRole('heading', { name: t('sync:title') })).toBeVisible();
  await captureScreen(page, 'unsent-changes');
});
