import type { Page, Route } from '@playwright/test';

import type { Message } from '@src/lib/api/generated';

import { openFamilyChat, postText } from './support/chatPages';
import { expect, test, type DemoFamily } from './support/fixtures';

async function sendText(page: Page, text: string) {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

/** Returns the family chat's messages on the server, oldest first. */
async function readMessages({ spaceId, wei }: DemoFamily): Promise<Message[]> {
  const response = await wei.api.get(`/spaces/${spaceId}/chats/${spaceId}/messages?limit=500`);
  const { changes } = (await response.json()) as { changes: { record: Message }[] };
  return changes.map(({ record }) => record).reverse();
}

/** Posts more messages than a first load holds, all read by Mei. The last quotes the first. */
async function postLongHistory(family: DemoFamily) {
  const { spaceId, mei, wei, anna } = family;
  const originalId = await postText(family, wei, 'The key is under the pot');
  for (let index = 0; index < 70; index += 1) await postText(family, anna, `Filler ${index}`);
  await postText(family, anna, 'Found it', originalId);
  await mei.api.put(`/spaces/${spaceId}/chats/${spaceId}/read-cursor`, {
    data: { readSequence: 999 },
  });
}

test('acceptance check 7: a recalled message disappears from the other device', async ({
  family,
  openApp,
  t,
}) => {
  const [sender, reader] = await Promise.all([
    openApp({ user: family.mei }),
    openApp({ user: family.wei }),
  ]);
  await Promise.all([openFamilyChat(sender, t), openFamilyChat(reader, t)]);
  await sendText(sender, 'Wrong chat');
  await expect(reader.getByRole('button', { name: 'Wrong chat' })).toBeInViewport();

  await sender.getByRole('button', { name: 'Wrong chat' }).click({ delay: 700 });
  await sender.getByRole('button', { name: 'Recall' }).click();

  await expect(reader.getByText('Message recalled', { exact: true }).last()).toBeVisible();
  await expect(reader.getByText('Wrong chat')).toHaveCount(0);
});

test('100 messages arrive once each, in order, across a dropped connection and a restart', async ({
  family,
  openApp,
  t,
}) => {
  test.slow();
  const bodies = Array.from({ length: 100 }, (_, index) => `Note ${index + 1}`);
  let isConnected = true;
  let hasDropped = false;
  const page = await openApp({
    user: family.mei,
    async preparePage(newPage) {
      await newPage.route('**/spaces/**', (route) =>
        isConnected ? route.continue() : route.abort(),
      );
      // The 20th message reaches the server, and the connection drops before its acknowledgement.
      await newPage.routeWebSocket('**/socket', (socket) => {
        if (!isConnected) return socket.close();
        const server = socket.connectToServer();
        server.onMessage((frame) => isConnected && socket.send(frame));
        socket.onMessage((frame) => {
          server.send(frame);
          if (hasDropped || !String(frame).includes('"Note 20"')) return;
          hasDropped = true;
          isConnected = false;
          void socket.close();
        });
      });
    },
  });
  await openFamilyChat(page, t);
  const input = page.getByRole('textbox', { name: 'Message' });
  for (const body of bodies) {
    await input.fill(body);
    await page.getByLabel('Send', { exact: true }).dispatchEvent('click');
  }
  await expect(page.getByText('Note 100', { exact: true })).toBeInViewport({ timeout: 60_000 });
  await expect.poll(() => hasDropped).toBe(true);

  await page.reload();
  isConnected = true;

  const readBodies = async () =>
    (await readMessages(family)).flatMap(({ body }) => (body?.startsWith('Note') ? [body] : []));
  await expect.poll(readBodies, { timeout: 60_000 }).toEqual(bodies);
});

test('a quote scrolls to an original that the device has not loaded', async ({
  family,
  openApp,
  t,
}) => {
  await postLongHistory(family);
  const page = await openApp({ user: family.mei });
  await openFamilyChat(page, t);

  await page.getByRole('button', { name: 'Wei: The key is under the pot' }).click();
  await expect(
    page.getByRole('button', { name: 'The key is under the pot', exact: true }),
  ).toBeInViewport();

  await page.getByRole('button', { name: 'Jump to latest' }).click();
  await expect(page.getByRole('button', { name: 'Found it', exact: true })).toBeInViewport();
});

test('an older page loads without moving the messages on screen', async ({
  family,
  openApp,
  t,
}) => {
  await postLongHistory(family);
  const page = await openApp({ user: family.mei });
  const pageRequest = new Promise<Route>(
    (resolve) => void page.route('**/messages?*', resolve, { times: 1 }),
  );
  await openFamilyChat(page, t);
  const oldestLoaded = page.getByText('Filler 41', { exact: true });
  await expect(async () => {
    await page.mouse.move(200, 400);
    await page.mouse.wheel(0, -2000);
    await expect(page.getByLabel('Show earlier messages')).toBeInViewport({
      ratio: 1,
      timeout: 1000,
    });
  }).toPass();
  const positionBefore = await oldestLoaded.boundingBox();

  await (await pageRequest).continue();

  await expect(page.getByText('Filler 40', { exact: true })).toBeInViewport();
  await expect.poll(() => oldestLoaded.boundingBox()).toEqual(positionBefore);
});

test('a photo and a voice message are stored, and the voice message plays', async ({
  family,
  openApp,
  t,
}) => {
  const page = await openApp({ user: family.mei, permissions: ['camera', 'microphone'] });
  await openFamilyChat(page, t);

  await page.getByRole('button', { name: 'Open camera' }).click();
  await page.getByRole('button', { name: 'Take a photo' }).click();
  await page.getByRole('button', { name: 'Record a voice message' }).click();
  await expect(page.getByRole('timer')).toHaveText('0:02');
  await page.getByRole('button', { name: 'Send voice message' }).click();

  await expect
    .poll(async () => (await readMessages(family)).slice(-2))
    .toMatchObject([{ type: 'photo' }, { type: 'voice' }]);
  await page.getByRole('button', { name: /^Play voice message, 0:0/ }).click();
  await expect(page.getByRole('button', { name: 'Pause voice message' })).toHaveText(/0:01/);
  await expect(page.getByRole('button', { name: 'Pause voice message' })).toBeHidden();
});
