import type { Page } from '@playwright/test';

import { DAY_MS } from '@domain/local-date';

import { expect, test } from './support/fixtures';
import { getApiUrl } from './support/serverUrls';

const MEMOS_URL = '**/spaces/*/memos';

function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

/** Two taps besides typing: the title has the focus when the editor opens. */
async function addMemo(page: Page, title: string, beforeSave?: () => Promise<void>) {
  await getButton(page, 'Add a memo').tap();
  await expect(page.getByLabel('Title')).toBeFocused();
  await page.keyboard.insertText(title);
  await beforeSave?.();
  await getButton(page, 'Save').tap();
}

async function openMemo(page: Page, title: string) {
  await getButton(page, 'Search memos').tap();
  await page.getByRole('searchbox').fill(title);
  await page.getByRole('button').filter({ hasText: title }).tap();
}

test('acceptance check 10: only another member confirms a memo, and both names show', async ({
  openApp,
  family,
}) => {
  const [annaPage, weiPage] = await Promise.all([
    openApp({ user: family.anna }),
    openApp({ user: family.wei }),
  ]);
  await openMemo(annaPage, 'Car service');
  await openMemo(weiPage, 'Car service');

  await getButton(annaPage, 'Mark done').tap();
  await expect(annaPage.getByText('Someone else in the family can confirm it.')).toBeVisible();
  await expect(getButton(annaPage, 'Confirm it’s done')).toBeHidden();
  await getButton(weiPage, 'Confirm it’s done').tap();

  await expect(weiPage.getByText('Confirmed by you')).toBeVisible();
  await expect(weiPage.getByText('Done by Anna').filter({ visible: true })).toBeVisible();
  await expect(annaPage.getByText('Confirmed by Dad')).toBeVisible();
  await getButton(weiPage, 'Back').tap();
  await expect(
    weiPage.getByText('Confirmed', { exact: true }).filter({ visible: true }),
  ).toHaveCount(1);
});

test('a memo written offline survives a restart, is stored once when the response is lost, and reaches another member', async ({
  openApp,
  family,
}) => {
  const title = 'Water the tomatoes';
  const [page, weiPage] = await Promise.all([
    openApp({ user: family.mei }),
    openApp({ user: family.wei }),
  ]);
  await expect(page.getByText('Family dinner')).toBeVisible();
  await getButton(weiPage, 'Search memos').tap();
  await weiPage.getByRole('searchbox').fill('tomatoes');

  // Only the API is unreachable, since the preview itself must load again.
  const apiPattern = `${getApiUrl()}/**`;
  await page.route(apiPattern, (route) => route.abort());
  await addMemo(page, title);
  await expect(page.getByText(/^Saved for/)).toBeVisible();
  await page.reload();
  await openMemo(page, title);
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
  await expect(weiPage.getByText('No memos match')).toBeVisible();

  const idempotencyKeys: (string | undefined)[] = [];
  await page.route(MEMOS_URL, async (route) => {
    idempotencyKeys.push(route.request().headers()['idempotency-key']);
    const response = await route.fetch();
    await (idempotencyKeys.length === 1 ? route.abort() : route.fulfill({ response }));
  });
  const retryResponse = page.waitForResponse(MEMOS_URL);
  await page.unroute(apiPattern);

  expect((await retryResponse).ok()).toBe(true);
  expect(idempotencyKeys).toEqual([idempotencyKeys[0], idempotencyKeys[0]]);
  await expect(page.getByText('You added this memo')).toHaveCount(1);
  await expect(weiPage.getByRole('button').filter({ hasText: title })).toHaveCount(1);
});

test('a reminder at a typed time takes three taps', async ({ openApp, family }) => {
  const page = await openApp({ user: family.mei });
  const request = page.waitForRequest(MEMOS_URL);

  await addMemo(page, 'Call the plumber tomorrow 3pm', () =>
    getButton(page, 'Set to Tomorrow, 15:00').tap(),
  );

  expect((await request).postDataJSON()).toMatchObject({
    startLocal: expect.stringMatching(/T15:00$/),
    zone: 'Europe/London',
    reminderOffsets: [0],
  });
  await expect(page.getByText('Saved for Tomorrow, 15:00')).toBeVisible();
});

test('the list reads on while scrolling, and the calendar follows a swipe', async ({
  openApp,
  family,
}) => {
  const page = await openApp({ user: family.mei });
  await page.getByText('Grandma’s evening pills').first().hover();

  // A daily memo fills the first page of 30 plans before this day.
  const laterDay = new Intl.DateTimeFormat('en-GB', { day: 'numeric', month: 'long' }).format(
    Date.now() + 40 * DAY_MS,
  );
  await expect(async () => {
    await page.mouse.wheel(0, 500);
    await expect(page.getByRole('heading', { name: laterDay }).first()).toBeVisible({
      timeout: 100,
    });
  }).toPass({ intervals: [0] });

  await getButton(page, 'Show the calendar').tap();
  await expect(getButton(page, 'Next month')).toBeVisible();
  await page.mouse.move(320, 250);
  await page.mouse.down();
  await page.mouse.move(80, 250, { steps: 8 });
  await page.mouse.up();
  await expect(getButton(page, 'Today')).toBeVisible();
});
