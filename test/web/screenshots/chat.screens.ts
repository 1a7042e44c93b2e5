import { openChatList, openFamilyChat, postText } from '../support/chatPages';
import { captureScreen, expect, test } from '../support/fixtures';

test('list and groups', async ({ family, openApp, t }) => {
  const page = await openApp({ user: family.mei });
  const pressButton = (name: string) => page.getByRole('button', { name }).last().click();
  await openChatList(page, t);
  await expect(page.getByText(t('chat:list.groups'), { exact: true })).toBeVisible();
  await captureScreen(page, 'list');

  await pressButton(t('chat:list.unreadCount', { count: 3 }));
  await expect(page.getByText(t('chat:room.newMessages'))).toBeVisible();
  await captureScreen(page, 'group-unread');
  await pressButton(t('chat:room.details'));
  await captureScreen(page, 'group-details');
  await pressButton(t('chat:details.addPeople'));
  await captureScreen(page, 'group-editor');
  await pressButton(t('actions.close'));
  await pressButton(t('actions.back'));
  await pressButton(t('actions.back'));

  await pressButton(t('chat:list.newGroup'));
  await page.getByRole('checkbox').first().click();
  await pressButton(t('chat:group.create'));
  await captureScreen(page, 'new-group-error');
  await page.getByRole('textbox').fill(t('chat:group.namePlaceholder'));
  await pressButton(t('chat:group.create'));
  await expect(page.getByText(t('chat:room.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'room-empty');
});

test('list without groups', async ({ family, openApp, t }) => {
  const page = await openApp({ user: family.xiulan });
  await openChatList(page, t);
  await expect(page.getByText(t('chat:list.noGroupsTitle'))).toBeVisible();
  await captureScreen(page, 'list-no-groups');
});

test('room', async ({ family, openApp, t }) => {
  const page = await openApp({ user: family.mei, permissions: ['microphone'] });
  const pressButton = (name: string) => page.getByRole('button', { name }).last().click();
  const input = page.getByRole('textbox');
  const photoPattern = t('chat:message.from', { kind: t('chat:kinds.photo'), name: '.+' });
  const photo = page.getByLabel(new RegExp(photoPattern));
  await openFamilyChat(page, t);
  await expect(photo).toBeVisible();
  await captureScreen(page, 'room');

  await photo.click({ delay: 700 });
  await captureScreen(page, 'message-menu');
  await pressButton(t('chat:safety.report'));
  await captureScreen(page, 'report');
  await page.keyboard.press('Escape');
  await pressButton(`${family.wei.displayName} ·`);
  await expect(page.getByText(t('chat:nudge.hint'))).toBeVisible();
  await captureScreen(page, 'member-menu');
  await page.keyboard.press('Escape');

  await page.getByRole('button', { name: /^@/ }).click();
  await pressButton(t('chat:actions.reply'));
  await input.fill(`${t('chat:list.noGroupsMessage')} @`);
  await captureScreen(page, 'reply-and-mention');
  await input.fill('');
  await pressButton(t('chat:composer.cancelReply'));

  await pressButton(t('chat:composer.record'));
  await expect(page.getByRole('timer')).toContainText('0:02');
  await captureScreen(page, 'recording');
  await page.route('**/media', (route) =>
    route.fulfill({ status: 409, json: { code: 'STORAGE_FULL' } }),
  );
  await pressButton(t('chat:voice.send'));
  await expect(page.getByRole('alert').last()).toBeVisible();
  await captureScreen(page, 'refused');

  await postText(family, family.anna, 'https://example.com/recipes/dumplings');
  await expect(page.getByRole('link')).toBeVisible();
  await page.context().setOffline(true);
  await input.fill(t('chat:room.emptyTitle'));
  await page.getByRole('button', { name: t('chat:composer.send'), exact: true }).click();
  await expect(page.getByText(t('chat:message.sending'))).toBeVisible();
  await captureScreen(page, 'offline');
});

test('camera', async ({ family, openApp, t }) => {
  const page = await openApp({ user: family.mei, permissions: ['camera', 'microphone'] });
  await openFamilyChat(page, t);
  await page.getByRole('button', { name: t('chat:composer.camera') }).click();
  const shutter = page.getByRole('button', { name: t('chat:camera.shutter'), exact: true });
  await expect(shutter).toBeEnabled();
  await captureScreen(page, 'camera');

  await page.getByRole('button', { name: t('chat:camera.recordVideo') }).click();
  await expect(page.getByRole('timer')).toContainText('0:03');
  await captureScreen(page, 'camera-recording');
  await page.getByRole('button', { name: t('chat:camera.sendVideo') }).click();
  await expect(page.getByRole('button', { name: t('chat:actions.saveToAlbum') })).toHaveCount(2);
  await captureScreen(page, 'video-sent');

  await page.context().clearPermissions();
  await page.getByRole('button', { name: t('chat:composer.camera') }).click();
  await expect(page.getByText(t('chat:camera.deniedTitle'))).toBeVisible();
  await captureScreen(page, 'camera-denied');
});
