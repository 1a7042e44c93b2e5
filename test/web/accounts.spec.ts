import { expect, test } from './support/fixtures';
import { signUp } from './support/signUpSteps';

test('acceptance check 1: sign-up is refused at age 12', async ({ openApp, devApi, t }) => {
  const page = await openApp();

  await signUp({ page, devApi, t }, 'Leo', new Date().getFullYear() - 12);

  await expect(page.getByText('Not just yet')).toBeVisible();
  await page.reload();
  await expect(page.getByRole('button', { name: 'Continue with email' })).toBeVisible();
});

test('a new user signs up, creates a space and is in it after a restart', async ({
  openApp,
  devApi,
  t,
}) => {
  const page = await openApp();
  await signUp({ page, devApi, t }, 'Mei');

  await page.getByRole('button', { name: 'Create a space' }).click();
  await page.getByLabel('Name', { exact: true }).fill('The Chen family');
  await page.getByRole('button', { name: 'Create space' }).click();
  await expect(page.getByRole('tab', { name: 'Memos' })).toBeVisible();
  await page.reload();

  await expect(page.getByRole('tab', { name: 'Memos' })).toBeVisible();
  await expect(page.getByText('The Chen family')).toBeVisible();
});
