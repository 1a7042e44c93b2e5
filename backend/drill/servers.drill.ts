import { spawnSync } from 'node:child_process';
import { randomBytes, randomUUID } from 'node:crypto';

import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';

import { withClient } from '../src/db/connect-client.ts';
import { MINUTE_MS } from '../src/domain/local-date.ts';
import { CLOSE_CODES } from '../src/socket/socket.schemas.ts';
import { createJpeg } from '../test/support/media-files.ts';
import { TestSocket } from '../test/support/test-socket.ts';
import { Deployment } from './deployment.ts';
import { createFamily, DrillClient, type Family } from './drill-client.ts';
import type { ServerProcess } from './server-process.ts';
import { runWriteLoad } from './write-load.ts';

/** Runs a command in a private mount namespace, where MEDIA_DIRECTORY holds 256 KB. Linux only. */
const SMALL_DISK_WRAPPER = [
  'unshare',
  '--map-root-user',
  '--mount',
  'sh',
  '-c',
  'mount -t tmpfs -o size=256k none "$MEDIA_DIRECTORY" && exec "$@"',
  'sh',
];

const deployment = new Deployment();

beforeAll(() => deployment.startServices());
afterAll(() => deployment.stopServices());

function countRows(source: string): Promise<number | null> {
  return withClient(
    deployment.postgres.url,
    async (client) => (await client.query(`select from ${source}`)).rowCount,
  );
}

async function waitUntilJobsDrained(): Promise<void> {
  const dueJobs = 'graphile_worker.jobs where run_at <= now() and locked_at is null';
  await expect.poll(() => countRows(dueJobs)).toBe(0);
}

describe('one server', () => {
  it.each([
    ['JWT_SECRET', ''],
    ['JWT_SECRET', 'secret'],
    ['SMTP_URL', ''],
    ['MEDIA_DIRECTORY', '/dev/null/media'],
    ['TRUSTED_PROXY', 'true'],
  ])('refuses to start and names %s when it is %j', async (name, value) => {
    const server = deployment.spawnServer({ [name]: value });

    expect(await server.exitCode).toBe(1);
    expect(server.output).toContain(`${name} must`);
  });

  const canMount = spawnSync('unshare', ['--map-root-user', '--mount', 'true']).status === 0;

  it.runIf(canMount)(
    'answers DISK_FULL on a full disk, and then takes a file that fits',
    async () => {
      const server = await deployment
        .spawnServer({ S3_BUCKET_URL: '' }, SMALL_DISK_WRAPPER)
        .waitUntilListening();
      const { sender, spaceId } = await createFamily(deployment, server);
      const photo = await createJpeg();
      const largePhoto = Buffer.concat([photo, randomBytes(300_000)]);

      const refusal = await sender.uploadFile(server, spaceId, randomUUID(), largePhoto);
      const retry = await sender.uploadFile(server, spaceId, randomUUID(), photo);

      expect([refusal.status, await refusal.json()]).toMatchObject([507, { code: 'DISK_FULL' }]);
      expect(retry.status).toBe(200);
      await server.sendSignal('SIGTERM');
    },
  );
});

describe('two servers', () => {
  let first: ServerProcess;
  let second: ServerProcess;
  let family: Family;

  beforeEach(async () => {
    const ensureRunning = (server?: ServerProcess) =>
      server?.isRunning ? server : deployment.startServer();
    [first, second] = await Promise.all([ensureRunning(first), ensureRunning(second)]);
    family = await createFamily(deployment, first);
  });

  async function expectEventToCross(): Promise<void> {
    const socket = await TestSocket.openSocket(second.url, family.reader.accessToken);
    const id = randomUUID();
    await family.sender.sendMessage(first, family.spaceId, id);
    const event = await socket.waitForEvent((received) => received.event === 'message.new');
    expect(event).toMatchObject({ data: { change: { id } } });
  }

  async function expectStoredOnce(server: ServerProcess, acknowledgedIds: string[]): Promise<void> {
    const messages = await family.reader.listMessages(server, family.spaceId);
    expect(messages.map(({ id }) => id).sort()).toEqual(acknowledgedIds.toSorted());
    expect(messages.map(({ sequence }) => sequence)).toEqual(
      messages.map((_message, index) => index + 1),
    );
  }

  it("deliver one's write on the other's socket", expectEventToCross);

  it('serve a file that the other stored', async () => {
    const { sender, spaceId } = family;
    const id = randomUUID();
    const upload = await sender.uploadFile(first, spaceId, id, await createJpeg());

    const download = await sender.sendRequest(second, `/media/${id}`);

    expect(download.status).toBe(200);
    expect(await upload.json()).toMatchObject({
      byteCount: (await download.arrayBuffer()).byteLength,
    });
  });

  it('share one rate limit', async () => {
    const client = new DrillClient();

    const responses = await Promise.all(
      Array.from({ length: 8 }, (_value, index) =>
        client.sendRequest(index % 2 ? first : second, '/auth/email-codes', {
          email: client.email,
        }),
      ),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([
      204, 204, 204, 204, 204, 429, 429, 429,
    ]);
  });

  it('run each notification job once', async () => {
    const { sender, reader, spaceId } = family;
    const ids = Array.from({ length: 50 }, () => randomUUID());

    await Promise.all(
      ids.map((id, index) => sender.sendMessage(index % 2 ? first : second, spaceId, id)),
    );

    await expect.poll(() => countRows('graphile_worker.jobs where run_at <= now()')).toBe(0);
    expect((await reader.listNotifiedIds(first, spaceId)).sort()).toEqual(ids.toSorted());
  });

  it('mail each reminder once', async () => {
    const { sender, spaceId } = family;
    const startAt = new Date(Math.ceil((Date.now() + 5000) / MINUTE_MS) * MINUTE_MS);
    const memo = {
      title: 'Pills',
      kind: 1,
      startLocal: startAt.toISOString().slice(0, 16),
      zone: 'UTC',
    };
    const countMails = () =>
      deployment.mails.filter((mail) => mail.includes(sender.email) && mail.includes('Pills'))
        .length;

    for (let count = 0; count < 10; count += 1) {
      await sender.readJson(first, `/spaces/${spaceId}/memos`, { ...memo, id: randomUUID() });
    }

    await expect.poll(countMails).toBeGreaterThanOrEqual(10);
    await expect.poll(() => countRows('graphile_worker.jobs where run_at <= now()')).toBe(0);
    expect(countMails()).toBe(10);
  });

  it('finish a running write and close sockets on SIGTERM', async () => {
    const { sender, spaceId } = family;
    const socket = await TestSocket.openSocket(first.url, sender.accessToken);

    await withClient(deployment.postgres.url, async (client) => {
      await client.query('begin');
      await client.query('select from space where id = $1 for no key update', [spaceId]);
      const response = sender.sendMessage(first, spaceId);
      await expect.poll(() => countRows("pg_stat_activity where wait_event_type = 'Lock'")).toBe(1);
      const exit = first.sendSignal('SIGTERM');
      await socket.closeCode;
      await client.query('commit');

      expect((await response).status).toBe(200);
      await exit;
    });

    expect(first.output).not.toMatch(/error/i);
  });

  it('lose no acknowledged write when one is killed', async () => {
    const load = await runWriteLoad(family, [first, second], () => first.sendSignal('SIGKILL'));

    expect(load.failureStatuses).toEqual([0]);
    await expectStoredOnce(second, load.acknowledgedIds);
  });

  it.each(['fast', 'immediate'] as const)(
    'lose no acknowledged write and recover when PostgreSQL restarts in mode %s',
    async (mode) => {
      const socket = await TestSocket.openSocket(second.url, family.reader.accessToken);

      const load = await runWriteLoad(family, [first, second], async () => {
        await deployment.postgres.stopCluster(mode);
        await deployment.postgres.startCluster();
      });

      for (const server of [first, second])
        expect(server.isRunning, server.output.slice(-2000)).toBe(true);
      expect(load.failureStatuses).toEqual([503]);
      await expectStoredOnce(first, load.acknowledgedIds);
      expect(await socket.closeCode).toBe(CLOSE_CODES.resyncRequired);
      await expectEventToCross();
      await waitUntilJobsDrained();
    },
  );

  it('log no address or token', () => {
    expect(first.output + second.output).not.toMatch(/@example\.com|eyJ/);
  });
});
