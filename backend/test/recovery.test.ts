import { sql } from 'drizzle-orm';
import { describe, expect, it, vi } from 'vitest';

import { withClient } from '../src/db/connect-client.ts';
import { Database } from '../src/db/database.ts';
import { deviceReports } from '../src/db/schema/notifications.ts';
import { MINUTE_MS } from '../src/domain/local-date.ts';
import { finishRestore } from '../src/sync/finish-restore.ts';
import { SpaceWriter } from '../src/sync/space-writer.ts';
import { createLink, previewJoin, readAccount } from './support/invitation-requests.ts';
import { setUpTestServer } from './support/test-server.ts';

const server = setUpTestServer();

describe('a lost database connection', () => {
  it('is answered with UNAVAILABLE, which the app retries', async () => {
    const { spaceId, creator } = await server.createSpace();

    const response = await withClient(server.config.settings.DATABASE_URL, async (client) => {
      await client.query('begin');
      await client.query('select from space where id = $1 for update', [spaceId]);
      const pendingResponse = creator.sendRequest('PATCH', `/spaces/${spaceId}`, { name: 'Chen' });
      const terminateWaitingWrite = () =>
        client.query(
          'select pg_terminate_backend(pid) from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))',
        );
      await vi.waitUntil(async () => (await terminateWaitingWrite()).rowCount, { timeout: 20_000 });
      return pendingResponse;
    });

    expect(response.json().code).toBe('UNAVAILABLE');
  });

  it('leaves the pool when a transaction cannot begin on it', async () => {
    const { spaceId } = await server.createSpace();
    const { pool } = server.app.get(Database);
    pool.once('acquire', (client) => void client.end());

    await expect(server.applyWrite(spaceId, async () => undefined)).rejects.toThrow(/begin/);

    expect(pool.totalCount).toBe(pool.idleCount);
  });
});

describe('a job that a killed server was running', () => {
  it.each([
    [4, 0],
    [6, 1],
  ])('after %i minutes has run %i times more', async (minuteCount, expectedMailCount) => {
    const { spaceId, creator } = await server.createSpace();
    const report = { id: spaceId, targetType: 'problem', reason: 'other', details: 'No sound' };
    await creator.sendRequest('POST', `/spaces/${spaceId}/reports`, report);
    await server.db.execute(sql`
      update graphile_worker._private_jobs
      set locked_by = ${spaceId}::text, locked_at = ${new Date(Date.now() - minuteCount * MINUTE_MS).toISOString()}
      where locked_by is null`);

    await server.jobs.runCronJob('unlock_abandoned_jobs');
    await server.jobs.runDueJobs();

    expect(server.mailer.sentMails.filter(({ text }) => text.includes(spaceId))).toHaveLength(
      expectedMailCount,
    );
  });
});

describe('finishing a restore', () => {
  const runCommand = () => finishRestore(server.db, server.app.get(SpaceWriter));

  it('invalidates the cursors of a space', async () => {
    const { spaceId, creator } = await server.createSpace();
    const [{ cursor }] = (await readAccount(creator)).spaces;

    await runCommand();

    const device = await server.signInDevice(creator.row);
    const response = await device.sendRequest('GET', `/spaces/${spaceId}/changes?cursor=${cursor}`);
    expect(response.json().code).toBe('CURSOR_RESET');
  });

  it("ends each sign-in and drops its device's report", async () => {
    const user = await server.createUser();
    const report = { allowsNotifications: true, coveredUntil: '2040-01-01T00:00:00Z', spaces: [] };
    await user.sendRequest('PUT', '/notifications/device-report', report);
    expect(await server.db.$count(deviceReports)).toBe(1);

    await runCommand();

    expect((await readAccount(user)).code).toBe('UNAUTHENTICATED');
    expect(await server.db.$count(deviceReports)).toBe(0);
  });

  it('revokes unused invitation links', async () => {
    const { spaceId, creator } = await server.createSpace();
    const { token } = await createLink(creator, spaceId);

    await runCommand();

    expect((await previewJoin(await server.createUser(), { token })).code).toBe('REVOKED');
  });
});
