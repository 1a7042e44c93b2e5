import { captureScreen, expect, test } from '../support/fixtures';
import { confirmBirthYear, enterName, requestEmailCode } from '../support/signUpSteps';

test('sign-up', async ({ openApp, devApi, t }) => {
  const page = await openApp();
  const context = { page, devApi, t };
  await expect(page.getByText(t('auth:welcome.tagline'))).toBeVisible();
  await captureScreen(page, 'welcome');

  await page.getByRole('button', { name: t('auth:welcome.email') }).click();
  await page.getByRole('button', { name: t('auth:email.send') }).click();
  await expect(page.getByText(t('auth:email.invalid'))).toBeVisible();
  await captureScreen(page, 'email-invalid');
  await page.getByRole('button', { name: t('actions.back') }).click();

  const code = await requestEmailCode(context);
  await page.getByLabel(t('auth:code.label')).fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByText(t('errors:errorCodes.INVALID_CODE'))).toBeVisible();
  await captureScreen(page, 'code-wrong');

  await page.getByLabel(t('auth:code.label')).fill(code);
  await expect(page.getByText(t('auth:name.title'))).toBeVisible();
  await captureScreen(page, 'name');

  await enterName(context, 'Leo');
  await page.getByLabel(t('auth:birthYear.label')).fill('198');
  await captureScreen(page, 'birth-year');

  await confirmBirthYear(context, new Date().getFullYear() - 13);
  await expect(page.getByText(t('auth:birthday.title'))).toBeVisible();
  await captureScreen(page, 'birthday-question');

  await page.getByRole('button', { name: t('auth:birthday.no') }).click();
  await expect(page.getByText(t('auth:underAge.title'))).toBeVisible();
  await captureScreen(page, 'under-age');
});

test('first space', async ({ openApp, devApi, t }) => {
  const page = await openApp({ user: await devApi.createUser('Mei') });
  await expect(page.getByText(t('spaces:list.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'spaces-empty');

  await page.getByRole('button', { name: t('spaces:list.create') }).click();
  await expect(page.getByText(t('spaces:create.planNote'))).toBeVisible();
  await captureScreen(page, 'space-new');
});

test('space list', async ({ openApp, family, t }) => {
  await family.mei.api.post('/spaces', {
    data: { id: crypto.randomUUID(), name: 'Chen cousins', coverPreset: 1 },
  });
  const page = await openApp({ user: { ...family.mei, spaceId: undefined } });
  await expect(page.getByText('Chen cousins')).toBeVisible();
  await expect(page.getByText(t('spaces:list.unreadCount', { count: 3 }))).toBeVisible();
  await captureScreen(page, 'spaces');

  await page.context().setOffline(true);
  await expect(page.getByText(t('states.offline'))).toBeVisible();
  await captureScreen(page, 'spaces-offline');
});
