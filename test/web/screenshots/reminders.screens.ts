import type { Page } from '@playwright/test';
import type { i18n } from 'i18next';

import { captureScreen, expect, test } from '../support/fixtures';
import { presetNotificationPermission } from '../support/reminderSteps';

const PILLS_TITLE = /evening pills|晚上吃[药藥]/;

/** Opens a later occurrence, since today's may be past or done. */
async function openRemindersCard(page: Page, t: i18n['t']) {
  await page.getByText(PILLS_TITLE).nth(2).click();
  await page.getByRole('button', { name: t('reminders:card.followUp') }).scrollIntoViewIfNeeded();
}

async function openSettings(page: Page, t: i18n['t']) {
  await page.getByRole('tab', { name: t('tabs.more') }).click();
  await page.getByRole('button', { name: t('settings:more.reminders') }).click();
  await expect(page.getByRole('switch', { name: t('reminders:settings.email') })).toBeVisible();
}

test('notifications allowed', async ({ openApp, family, t }) => {
  await openApp({ user: family.xiulan, timeZone: 'Asia/Shanghai' });
  const page = await openApp({ user: family.mei });
  await openRemindersCard(page, t);
  await expect(page.getByText(t('reminders:card.other.email', { name: '' }).trim())).toBeVisible();
  await captureScreen(page, 'card');

  await page.getByRole('button', { name: t('reminders:card.followUp') }).click();
  await captureScreen(page, 'follow-up');
  await page.getByRole('radio', { name: t('reminders:card.followUpOff') }).click();
  await page.getByRole('button', { name: t('actions.back') }).click();

  await openSettings(page, t);
  await captureScreen(page, 'settings');
  await page.context().setOffline(true);
  await expect(page.getByText(t('reminders:settings.emailUnavailable'))).toBeVisible();
  await page.getByText(t('reminders:settings.footnote')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-offline');
});

test('notifications denied', async ({ openApp, family, t }) => {
  const page = await openApp({
    user: family.mei,
    preparePage: presetNotificationPermission('denied'),
  });
  await expect(page.getByText(t('reminders:denied.message'))).toBeVisible();
  await captureScreen(page, 'list-denied');

  await openRemindersCard(page, t);
  await captureScreen(page, 'card-denied');
  await page.getByRole('button', { name: t('actions.back') }).click();

  await openSettings(page, t);
  await captureScreen(page, 'settings-denied');
});
