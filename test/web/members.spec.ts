import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { confirmJoin, createFreeSpace, createLink } from './support/invitationSteps';
import { getApiUrl } from './support/serverUrls';
import { signUp } from './support/signUpSteps';

const CLIPBOARD_PERMISSIONS = ['clipboard-read', 'clipboard-write'];

async function openFromMore(page: Page, name: RegExp): Promise<void> {
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name }).click();
}

async function chooseRelationship(page: Page, name: string): Promise<void> {
  await openFromMore(page, /^Invite code/);
  await page.getByRole('radio', { name, exact: true }).click();
}

/** The preview's share sheet is the clipboard. Returns the shared link's path. */
async function shareLink(page: Page): Promise<string> {
  const readClipboard = () => page.evaluate(() => navigator.clipboard.readText());
  await page.evaluate(() => navigator.clipboard.writeText(''));
  await page.getByRole('button', { name: 'Share a link' }).click();
  await expect.poll(readClipboard).toContain('/join#');
  const message = await readClipboard();
  return message.slice(message.indexOf('/join#'));
}

async function pickImage(page: Page, buttonName: string, buffer: Buffer): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).click();
  await (await fileChooser).setFiles({ name: 'image.png', mimeType: 'image/png', buffer });
}

test('acceptance check 2: a daughter joins by the creator’s link, through sign-up', async ({
  openApp,
  devApi,
  t,
}) => {
  const creatorPage = await openApp({
    user: await createFreeSpace(devApi),
    permissions: CLIPBOARD_PERMISSIONS,
  });
  await chooseRelationship(creatorPage, 'Daughter');
  const page = await openApp({ path: await shareLink(creatorPage) });
  await expect(page.getByText('You’ve been invited to a family space')).toBeVisible();
  await page.reload();

  await signUp({ page, devApi, t }, 'Lily', 2005);
  await expect(page.getByText('You are Mei’s daughter')).toBeVisible();
  await page.getByRole('button', { name: 'Yes, join the family' }).click();
  await expect(page.getByRole('heading', { name: 'You’ve joined' })).toBeVisible();
  await page.getByRole('button', { name: 'Go to the family' }).click();

  await page.getByRole('tab', { name: 'Tree' }).click();
  await expect(page.getByRole('button', { name: 'Mei · Parent' })).toBeVisible();
  await creatorPage.getByRole('button', { name: 'Close' }).click();
  await creatorPage.getByRole('tab', { name: 'Tree' }).click();
  await expect(creatorPage.getByRole('button', { name: 'Lily · Daughter' })).toBeVisible();
});

test('acceptance check 3: a third person finds the free plan full', async ({ openApp, devApi }) => {
  const creator = await createFreeSpace(devApi);
  await confirmJoin(await devApi.createUser('Lily'), { token: (await createLink(creator)).token });
  const page = await openApp({
    user: await devApi.createUser('Rose'),
    path: (await createLink(creator)).path,
  });

  await page.getByRole('button', { name: 'Yes, join the family' }).click();

  await expect(page.getByRole('heading', { name: 'Plan is full' })).toBeVisible();
});

test('acceptance check 4: a link from 8 days ago has expired', async ({ openApp, devApi }) => {
  const { path } = await createLink(await createFreeSpace(devApi), 8);

  const page = await openApp({ user: await devApi.createUser('Lily'), path });

  await expect(page.getByRole('heading', { name: 'Invitation expired' })).toBeVisible();
});

test('acceptance check 5: a member’s invitee waits for an admin, whose approval is logged', async ({
  openApp,
  devApi,
  family,
}) => {
  const { path } = await createLink(family.xiulan);
  const page = await openApp({ user: await devApi.createUser('Lily'), path });
  await page.getByRole('button', { name: 'Ask to join' }).click();
  await expect(page.getByRole('heading', { name: 'Waiting for approval' })).toBeVisible();

  const adminPage = await openApp({ user: family.wei });
  await openFromMore(adminPage, /^Members/);
  await adminPage.getByRole('button', { name: 'Approve Lily' }).click();

  await page.getByRole('button', { name: 'Go to the family' }).click();
  await expect(page.getByRole('tab', { name: 'Memos' })).toBeVisible();
  await adminPage.getByRole('button', { name: 'Back' }).click();
  await adminPage.getByRole('button', { name: /^Management log/ }).click();
  await expect(adminPage.getByText(/^You approved a join request from .*Lily$/)).toBeVisible();
});

test('a screenshot of the QR code carries the inviter and relationship', async ({
  openApp,
  devApi,
}) => {
  const creatorPage = await openApp({ user: await createFreeSpace(devApi) });
  await chooseRelationship(creatorPage, 'Brother');
  await creatorPage.getByRole('img', { name: 'QR code for joining' }).scrollIntoViewIfNeeded();
  const buffer = await creatorPage.screenshot();

  const page = await openApp({ user: await devApi.createUser('Jun') });
  await page.getByRole('button', { name: 'Join a space' }).click();
  await page.getByRole('button', { name: /^Scan a QR code/ }).click();
  await pickImage(page, 'Choose from photos', buffer);

  await expect(page.getByText('You are Mei’s brother')).toBeVisible();
});

test('a photo chosen for a new space is the cover that an invitee sees', async ({
  openApp,
  devApi,
}) => {
  const creator = await devApi.createUser('Mei');
  const creatorPage = await openApp({ user: creator });
  await creatorPage.getByRole('button', { name: 'Create a space' }).click();
  await creatorPage.getByLabel('Name', { exact: true }).fill('The Chen family');
  await creatorPage.getByRole('button', { name: 'Use a photo' }).click();
  await pickImage(creatorPage, 'Choose from library', await creatorPage.screenshot());
  await expect(creatorPage.getByRole('button', { name: 'Choose another photo' })).toBeVisible();
  const coverUpdate = creatorPage.waitForResponse(
    (response) => response.request().method() === 'PATCH' && response.url().includes('/spaces/'),
  );
  await creatorPage.getByRole('button', { name: 'Create space' }).click();
  const { id: spaceId } = await (await coverUpdate).json();

  const { path } = await createLink({ ...creator, spaceId });
  const page = await openApp({ user: await devApi.createUser('Lily'), path });

  await expect(page.locator('img[src^="data:image/jpeg"]')).toBeVisible();
});

test('the landing page hands the token to the app, or explains WeChat', async ({
  browser,
  page,
  devApi,
}) => {
  const { path, token } = await createLink(await createFreeSpace(devApi));
  const weChatPage = await browser.newPage({ userAgent: 'MicroMessenger/8.0', locale: 'zh-CN' });

  await page.goto(getApiUrl() + path);
  await weChatPage.goto(getApiUrl() + path);

  await expect(page.getByRole('link', { name: 'Open Kinyard' })).toHaveAttribute(
    'href',
    `kinyard://join#${token}`,
  );
  await expect(page.locator('body')).not.toContainText(/Mei|Chen/);
  await expect(weChatPage.getByText('在浏览器打开')).toBeVisible();
  await weChatPage.close();
});
