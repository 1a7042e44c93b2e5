import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import type { i18n } from 'i18next';

import type { DemoFamily, DemoMember } from './devApi';

export async function openChatList(page: Page, t: i18n['t']): Promise<void> {
  await page.getByRole('tab', { name: t('tabs.chat') }).click();
}

export async function openFamilyChat(page: Page, t: i18n['t']): Promise<void> {
  await openChatList(page, t);
  await page.getByRole('button', { name: t('chat:familyChat') }).click();
  await page.getByRole('textbox', { name: t('chat:composer.placeholder') }).waitFor();
}

/** Sends a text to the whole-family chat through the API, and returns its ID. */
export async function postText(
  { spaceId }: DemoFamily,
  sender: DemoMember,
  body: string,
  replyToId?: string,
): Promise<string> {
  const id = randomUUID();
  await sender.api.post(`/spaces/${spaceId}/chats/${spaceId}/messages`, {
    data: { id, body, replyToId },
    failOnStatusCode: true,
  });
  return id;
}
