import { readFile } from 'node:fs/promises';

import { expect, test } from './support/fixtures';

test('a creator exports their data, then hands the space over and deletes their account', async ({
  openApp,
  family,
}) => {
  const page = await openApp({ user: family.mei });
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: 'Delete account' }).click();

  await page.getByRole('button', { name: 'Export my data first' }).click();
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: /^Export \(about/ }).click();
  const archive = await readFile(await (await download).path(), 'latin1');
  expect(archive).toContain('1 The Lin family/memos.ics');
  await page.getByRole('button', { name: 'Back' }).last().click();

  await page.getByRole('button', { name: 'Choose who takes over' }).click();
  await page.getByRole('radio', { name: 'Wei' }).click();
  await page.getByRole('radio', { name: 'Leave them for my family' }).click();
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Continue with email' })).toBeVisible();
  const preview = await family.wei.api.get('/account/deletion');
  expect((await preview.json()).departures).toMatchObject([{ outcome: 'transfer' }]);
});

test('a creator buys a plan, and a new profile photo shows on their avatar', async ({
  openApp,
  family,
}) => {
  const page = await openApp({ user: family.mei });
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: /Plan/ }).click();
  await page.getByRole('button', { name: 'Get Extended 10' }).click();
  await page.getByRole('button', { name: /^\W*Pay\W*$/ }).click();
  await expect(page.getByText('4 of 10', { exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('button', { name: 'Name, photo and account ID' }).click();
  await page.getByRole('button', { name: 'Add a photo' }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /library/i }).click();
  await (await fileChooser).setFiles('assets/icon.png');
  await expect(page.getByRole('button', { name: 'Change photo' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  const avatarPhoto = page.getByRole('img', { name: /^Mei, / }).locator('img');
  await expect(avatarPhoto).toHaveJSProperty('naturalWidth', 384);
});
