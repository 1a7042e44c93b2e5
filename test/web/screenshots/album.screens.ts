import type { Page } from '@playwright/test';
import type { i18n } from 'i18next';

import { drawPicture, drawVideo } from '../../../backend/dev/media/demo-pictures';
import { captureScreen, expect, test } from '../support/fixtures';
import { pickFiles } from '../support/pickFiles';

const VIDEO_LENGTH = '0:12';

function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

/** Pictures are fetched before they become image elements, which `captureScreen` cannot see. */
async function capturePictures(page: Page, name: string): Promise<void> {
  await expect(page.locator('img[src^="blob:"]').first()).toBeAttached();
  await captureScreen(page, name);
}

async function openAlbum(page: Page, t: i18n['t']): Promise<void> {
  await page.getByRole('tab', { name: t('tabs.album') }).click();
}

async function chooseFromMenu(page: Page, t: i18n['t'], label: string): Promise<void> {
  await getButton(page, t('actions.more')).click();
  await getButton(page, label).click();
}

test('browsing', async ({ openApp, family, t }) => {
  const page = await openApp({ user: family.mei });
  await openAlbum(page, t);
  await expect(page.getByText(VIDEO_LENGTH)).toBeVisible();
  await capturePictures(page, '01-grid');

  await chooseFromMenu(page, t, t('album:jumpToMonth'));
  await captureScreen(page, '03-months');
  await page.keyboard.press('Escape');

  await page.getByRole('searchbox').fill(family.xiulan.displayName);
  await expect(page.getByText(VIDEO_LENGTH)).toBeHidden();
  await capturePictures(page, '04-search');
  await page.getByRole('searchbox').fill('1999');
  await expect(page.getByText(t('album:noResults.title'))).toBeVisible();
  await captureScreen(page, '05-no-results');
  await page.getByRole('searchbox').clear();

  await chooseFromMenu(page, t, t('album:selection.start'));
  await page.getByRole('checkbox', { name: family.anna.displayName }).first().click();
  await page.getByRole('checkbox', { name: family.wei.displayName }).first().click();
  await capturePictures(page, '06-selection');
  await getButton(page, t('actions.delete')).click();
  await captureScreen(page, '07-delete');
  await page
    .getByRole('alertdialog')
    .getByRole('button', { name: t('actions.cancel') })
    .click();
  await expect(page.getByRole('alertdialog')).toBeHidden();
  await getButton(page, t('actions.cancel')).click();

  await getButton(page, t('album:showTimeline')).click();
  await expect(getButton(page, t('album:showGrid'))).toBeVisible();
  await capturePictures(page, '02-timeline');
});

test('viewing', async ({ openApp, family, t }) => {
  const page = await openApp({ user: family.mei });
  await openAlbum(page, t);
  await page.getByRole('button', { name: family.anna.displayName }).first().click();
  await expect(getButton(page, t('actions.edit'))).toBeVisible();
  await capturePictures(page, '08-viewer');

  await getButton(page, t('media:viewer.next')).click();
  // The browser rejects `play()` when the video is paused before it has started.
  await expect(page.locator('video')).not.toHaveJSProperty('currentTime', 0);
  await captureScreen(page, '09-video');

  await getButton(page, t('actions.edit')).click();
  await expect(page.getByRole('textbox', { name: t('album:editor.caption') })).toBeVisible();
  await capturePictures(page, '10-editor');
});

test('deleted items', async ({ openApp, family, t }) => {
  const page = await openApp({ user: family.mei });
  await openAlbum(page, t);
  await chooseFromMenu(page, t, t('album:deleted.title'));
  await expect(getButton(page, t('album:deleted.restore'))).toBeVisible();
  await capturePictures(page, '11-recently-deleted');
  await getButton(page, t('album:deleted.restore')).click();
  await expect(page.getByText(t('album:deleted.emptyTitle'))).toBeVisible();
  await captureScreen(page, '12-recently-deleted-empty');
});

test('adding', async ({ openApp, devApi, t }) => {
  const user = await devApi.createUser('Mei');
  const spaceId = crypto.randomUUID();
  await user.api.post('/spaces', { data: { id: spaceId, name: 'The Lin family' } });
  const page = await openApp({ user: { ...user, spaceId } });
  await openAlbum(page, t);
  await expect(page.getByText(t('album:empty.title'))).toBeVisible();
  await captureScreen(page, '14-empty');

  await page.context().setOffline(true);
  const files = [drawPicture('beach', 2), drawPicture('snow', 3), drawVideo('night', 1, 42_000)];
  await pickFiles(getButton(page, t('album:empty.action')), ...(await Promise.all(files)));
  await expect(page.getByText(t('album:upload.waiting', { count: 3 }))).toBeVisible();
  await capturePictures(page, '15-offline-uploads');
});

test('storage full', async ({ openApp, family, t }) => {
  const preparePage = async (page: Page) => {
    await page.route('**/media', (route) =>
      route.fulfill({ status: 409, json: { code: 'STORAGE_FULL' } }),
    );
    await page.route('**/snapshot*', async (route) => {
      const response = await route.fetch();
      const body = (await response.text()).replace(
        /"storageUsedBytes":\d+/,
        '"storageUsedBytes":1e10',
      );
      await route.fulfill({ response, body });
    });
  };
  const page = await openApp({ user: family.mei, preparePage });
  await openAlbum(page, t);
  await pickFiles(getButton(page, t('album:add')), await drawPicture('beach', 2));
  await expect(page.getByText(t('album:notSaved'))).toBeVisible();
  await capturePictures(page, '16-refused');

  await getButton(page, t('album:storage.manage')).click();
  await expect(
    page.getByText(t('album:storage.inAlbum', { kind: t('media:kinds.video') })),
  ).toBeVisible();
  await capturePictures(page, '13-storage');
});
