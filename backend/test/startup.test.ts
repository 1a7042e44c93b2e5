import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { text } from 'node:stream/consumers';

import { SMTPServer, type SMTPServerOptions } from 'smtp-server';
import { describe, expect, inject, it, onTestFinished } from 'vitest';

import { createDatabase, dropDatabase, replaceDatabaseName } from '../dev/database-admin.ts';
import { createDevConfig } from '../dev/dev-config.ts';
import { SmtpMailer } from '../src/adapters/smtp-mailer.ts';
import { ServerConfig } from '../src/config/server-config.ts';
import { assertDatabaseMigrated } from '../src/db/migrations.ts';

describe('configuration', () => {
  it.each(['DATABASE_URL', 'JWT_SECRET', 'PUBLIC_URL', 'SMTP_URL', 'MAIL_FROM', 'MEDIA_DIRECTORY'])(
    'names the missing %s',
    (name) => {
      expect(() => new ServerConfig({})).toThrow(name);
    },
  );

  it.each(['secret', 'a'.repeat(64)])('refuses the weak JWT_SECRET %s', (secret) => {
    expect(() => createDevConfig({ JWT_SECRET: secret })).toThrow(
      /JWT_SECRET must be at least 32 random/,
    );
  });
});

it.each(['true', '10.0.0.1, proxy'])('refuses the TRUSTED_PROXY %s', (value) => {
  expect(() => createDevConfig({ TRUSTED_PROXY: value })).toThrow(/TRUSTED_PROXY must list/);
});

describe('database check', () => {
  it('says what to set when PostgreSQL does not answer', async () => {
    const closingServer = createServer((socket) => socket.end()).listen(0, '127.0.0.1');
    await once(closingServer, 'listening');
    onTestFinished(() => closingServer.close());

    const check = assertDatabaseMigrated(
      `postgres://user:password@127.0.0.1:${closingServer.address().port}/kinyard`,
    );

    await expect(check).rejects.toThrow(/Start PostgreSQL, and set DATABASE_URL/);
  });

  it('says how to migrate an empty database', async () => {
    const databaseUrl = replaceDatabaseName(
      inject('templateDatabaseUrl'),
      `kinyard_test_${randomUUID().slice(0, 8)}`,
    );
    await createDatabase(databaseUrl);
    onTestFinished(() => dropDatabase(databaseUrl));

    await expect(assertDatabaseMigrated(databaseUrl)).rejects.toThrow(/npm run db:migrate/);
  });
});

async function startMailer(options: SMTPServerOptions): Promise<SmtpMailer> {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    ...options,
  });
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => smtpServer.close());
  return new SmtpMailer(
    createDevConfig({ SMTP_URL: `smtp://127.0.0.1:${smtpServer.server.address().port}` }),
  );
}

describe('SmtpMailer', () => {
  it("keeps a refused recipient's address out of the error", async () => {
    const mailer = await startMailer({
      onRcptTo: ({ address }, _session, finish) => finish(new Error(`${address} is unknown`)),
    });

    const sending = mailer.sendMail({
      to: 'mei@example.com',
      subject: 'Dentist',
      text: 'At 15:00',
    });

    await expect(sending).rejects.toThrow(
      /^Sending mail failed with code EENVELOPE and responseCode 550$/,
    );
  });

  it('keeps a line break in the subject from becoming a header', async () => {
    const messages = [];
    const mailer = await startMailer({
      onData: async (stream, _session, finish) =>
        finish(null, String(messages.push(await text(stream)))),
    });

    await mailer.sendMail({
      to: 'mei@example.com',
      subject: 'Dentist\r\nBcc: other@example.com',
      text: 'At 15:00',
    });

    expect(messages).toEqual([
      expect.stringMatching(/^From: Kinyard <hello@kinyard.example>\r\nTo: mei@example.com/),
    ]);
    expect(messages[0]).not.toMatch(/^Bcc:/m);
  });
});
