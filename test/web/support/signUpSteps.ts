import { expect, type Page } from '@playwright/test';
import type { i18n } from 'i18next';

import { createEmailAddress, type DevApi } from './devApi';

interface SignUpContext {
  page: Page;
  devApi: DevApi;
  t: i18n['t'];
}

/** Goes from the welcome screen to the code screen, and returns the emailed code. */
export async function requestEmailCode(
  { page, devApi, t }: SignUpContext,
  email = createEmailAddress(),
): Promise<string> {
  await page.getByRole('button', { name: t('auth:welcome.email') }).click();
  await page.getByLabel(t('auth:email.label'), { exact: true }).fill(email);
  await page.getByRole('button', { name: t('auth:email.send') }).click();
  await expect(page.getByLabel(t('auth:code.label'))).toBeAttached();
  const mail = (await devApi.listSentMail(email)).at(-1);
  return /\d{6}/.exec(mail?.text ?? '')?.[0] ?? '';
}

export async function enterName({ page, t }: SignUpContext, displayName: string): Promise<void> {
  await page.getByLabel(t('auth:name.label'), { exact: true }).fill(displayName);
  await page.getByRole('button', { name: t('actions.continue'), exact: true }).click();
}

export async function confirmBirthYear(
  { page, t }: SignUpContext,
  birthYear: number,
): Promise<void> {
  await page.getByLabel(t('auth:birthYear.label')).fill(String(birthYear));
  await page.getByRole('button', { name: t('actions.continue'), exact: true }).click();
  await page.getByRole('button', { name: t('auth:birthYear.confirm') }).click();
}

/** Completes sign-up from the welcome screen, with a new email address. */
export async function signUp(
  context: SignUpContext,
  displayName: string,
  birthYear = 1985,
): Promise<void> {
  const code = await requestEmailCode(context);
  await context.page.getByLabel(context.t('auth:code.label')).fill(code);
  await enterName(context, displayName);
  await confirmBirthYear(context, birthYear);
}
