import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { encodeForm } from './support/media-uploads.ts';
import { buildNewMemo } from './support/operations/request-bodies.ts';
import { setUpTestServer } from './support/test-server.ts';

// The limits of files, trees, codes per address and invite codes are in their features' tests.
const server = setUpTestServer();

describe('text', () => {
  const createMessage = (fields: object) => ({ id: randomUUID(), ...fields });

  it.each([
    ['title', 100, 'memos', buildNewMemo],
    ['place', 200, 'memos', buildNewMemo],
    ['notes', 10_000, 'memos', buildNewMemo],
    ['body', 10_000, 'chats/SPACE/messages', createMessage],
  ])(
    'takes a %s of %i characters, and names the field past that',
    async (field, maxLength, path, buildBody) => {
      const { spaceId, creator } = await server.createSpace();
      const url = `/spaces/SPACE/${path}`.replaceAll('SPACE', spaceId);
      const sendText = (length: number) =>
        creator.sendRequest('POST', url, buildBody({ [field]: '🏮'.repeat(length) }));

      expect((await sendText(maxLength)).statusCode).toBe(200);
      expect((await sendText(maxLength + 1)).json()).toEqual({
        code: 'INVALID_INPUT',
        message: expect.stringMatching(`^${field}: `),
      });
    },
  );
});

describe('size', () => {
  it('refuses a JSON body over 256 KB', async () => {
    const user = await server.createUser();

    const response = await user.sendRequest('PATCH', '/account', {
      displayName: 'x'.repeat(256_000),
    });

    expect(response.json().code).toBe('TOO_LARGE');
  });

  it('closes a socket on a frame over 256 KB', async () => {
    const socket = await (await server.createUser()).openSocket();

    socket.sendCommand('ping', 'x'.repeat(256_000));

    expect(await socket.closeCode).toBe(1009);
  });
});

describe('requests per hour', () => {
  it('sends 60 sign-in codes for one IP address, whatever X-Forwarded-For claims', async () => {
    const requestCode = (index: number) =>
      server.app.inject({
        method: 'POST',
        url: '/auth/email-codes',
        headers: { 'x-forwarded-for': `192.0.2.${index}` },
        body: { email: `user${index}@example.com` },
      });

    await Promise.all(Array.from({ length: 60 }, (_value, index) => requestCode(index)));

    expect(server.mailer.sentMails).toHaveLength(60);
    expect((await requestCode(60)).json()).toEqual({
      code: 'RATE_LIMITED',
      message: 'emailCodesPerIp allows 60 requests an hour',
    });
  });

  it('takes 100 receipts from one user', async () => {
    const user = await server.createUser();
    const { payload, headers } = await encodeForm({ currency: 'GBP', file: Buffer.from('text') });
    const sendReceipt = async () =>
      (await user.sendRequest('POST', '/receipts/read', payload, headers)).json();

    const answers = await Promise.all(Array.from({ length: 100 }, sendReceipt));

    expect(new Set(answers.map(({ code }) => code))).toEqual(new Set(['MEDIA_UNSUPPORTED']));
    expect(await sendReceipt()).toEqual({
      code: 'RATE_LIMITED',
      message: 'receiptReading allows 100 requests an hour',
    });
  });
});
