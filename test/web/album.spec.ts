import type { Page } from '@playwright/test';

import { createJpeg, createVideo } from '../../backend/test/support/media-files';
import { expect, test } from './support/fixtures';
import { pickFiles } from './support/pickFiles';

async function openAlbum(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Album' }).click();
}

test('queued uploads survive a restart and reach a relative in another zone, upright and dated', async ({
  openApp,
  family,
}) => {
  const page = await openApp({ user: family.anna });
  await page.route('**/media', (route) => route.abort());
  await openAlbum(page);
  await pickFiles(
    page.getByRole('button', { name: 'Add photos and videos' }),
    await createJpeg({ orientation: 6, dateTimeOriginal: '2019:02:05 22:40:00' }),
    createVideo({ durationMs: 42_000, creationDate: '2019-02-04T10:00:00+0000' }),
  );
  await expect(page.getByText('Adding 1 of 2')).toBeVisible();

  await page.goto('about:blank');
  await page.unroute('**/media');
  await page.goto('/');

  const relativePage = await openApp({ user: family.xiulan, timeZone: 'Asia/Shanghai' });
  await openAlbum(relativePage);
  await relativePage.getByRole('searchbox').fill('February 2019');
  const photo = relativePage.getByRole('button', { name: /^Photo, 5 Feb 2019, added by Anna/ });
  const thumbnail = photo.locator('img[src^="blob:"]');
  await expect(thumbnail).toHaveJSProperty('naturalWidth', 300);
  await expect(thumbnail).toHaveJSProperty('naturalHeight', 400);

  await relativePage.getByRole('button', { name: /^Video, 4 Feb 2019/ }).click();
  await expect(relativePage.locator('video')).toHaveJSProperty('duration', 42);
});

test('the viewer zooms on a double tap, swipes to the next item and closes on a drag down', async ({
  openApp,
  family,
}) => {
  const page = await openApp({ user: family.mei });
  const dragFromCenter = async (x: number, y: number) => {
    await page.mouse.move(200, 400);
    await page.mouse.down();
    await page.mouse.move(x, y, { steps: 8 });
    await page.mouse.up();
  };
  const getPhotoWidth = async () =>
    (await page.getByRole('img', { name: 'Photo', exact: true }).boundingBox())?.width;
  await openAlbum(page);
  await page.getByRole('searchbox').fill('Xiulan');
  await page.getByRole('button', { name: /^A morning by the sea/ }).click();
  await expect(page.getByRole('button', { name: 'Next' })).toBeVisible();

  await page.mouse.dblclick(200, 400);
  await expect.poll(getPhotoWidth).toBe(975);
  await page.mouse.dblclick(200, 400);
  await expect.poll(getPhotoWidth).toBe(390);

  await dragFromCenter(-100, 400);
  await expect(page.getByRole('button', { name: 'Previous' })).toBeVisible();

  await dragFromCenter(200, 700);
  await expect(page.getByRole('button', { name: 'Previous' })).toBeHidden();
  await expect(page.getByRole('searchbox')).toBeVisible();
});

test('the month picker jumps to the oldest month', async ({ openApp, family }) => {
  const page = await openApp({ user: family.mei });
  await openAlbum(page);
  await page.getByRole('button', { name: 'Show as timeline' }).click();
  await page.getByRole('button', { name: 'More options' }).click();
  await page.getByRole('button', { name: 'Go to a month' }).click();
  const oldestMonth = page.getByRole('button', { name: /, 1 item$/ }).last();
  const [monthName] = (await oldestMonth.getAttribute('aria-label'))?.split(',') ?? [];

  await oldestMonth.click();

  await expect(page.getByRole('heading', { name: monthName })).toBeInViewport();
});
