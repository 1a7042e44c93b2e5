import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, openSync, readFileSync, rmSync } from 'node:fs';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir, userInfo } from 'node:os';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import { Client, escapeIdentifier } from 'pg';
import sirv from 'sirv';

import { PREVIEW_BUILD, SERVER_BUILD } from './builds';
import { resolveRepositoryPath } from './paths';

const DEFAULT_DATABASE_URL = `postgres://${userInfo().username}@localhost:5432`;
const STARTUP_TIMEOUT_MS = 120_000;
const HEALTH_POLL_INTERVAL_MS = 100;
const LOG_PATH = resolveRepositoryPath('test-results/server.log');

interface RunningServer {
  url: string;
  stop(): Promise<void>;
}

async function listenOnFreePort(listener?: RequestListener): Promise<RunningServer> {
  const server = createServer(listener).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}

/** Returns the address of `databaseName` on the PostgreSQL server of DATABASE_URL. */
function getDatabaseUrl(databaseName: string): string {
  const url = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
  url.pathname = `/${databaseName}`;
  return url.href;
}

async function dropDatabase(databaseName: string): Promise<void> {
  const client = new Client(getDatabaseUrl('postgres'));
  await client.connect();
  try {
    await client.query(`DROP DATABASE IF EXISTS ${escapeIdentifier(databaseName)} WITH (FORCE)`);
  } finally {
    await client.end();
  }
}

async function waitUntilHealthy(url: string, isRunning: () => boolean): Promise<boolean> {
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (isRunning() && Date.now() < deadline) {
    const response = await fetch(`${url}/health`).catch(() => null);
    if (response?.ok) return true;
    await delay(HEALTH_POLL_INTERVAL_MS);
  }
  return false;
}

/** Serves the exported preview. Paths without a file get index.html, so deep links load. */
export function startPreviewServer(): Promise<RunningServer> {
  const directory = resolveRepositoryPath(PREVIEW_BUILD.outputDirectory);
  return listenOnFreePort(sirv(directory, { single: true, etag: true }));
}

/** Starts the development server on a new database and media directory, which `stop` deletes. */
export async function startApiServer(): Promise<RunningServer & { processId?: number }> {
  const { url, stop: releasePort } = await listenOnFreePort();
  await releasePort();
  const databaseName = `kinyard_web_${randomBytes(6).toString('hex')}`;
  const mediaDirectory = mkdtempSync(path.join(tmpdir(), 'kinyard-media-'));
  mkdirSync(path.dirname(LOG_PATH), { recursive: true });
  const logDescriptor = openSync(LOG_PATH, 'w');

  const entryPath = resolveRepositoryPath(SERVER_BUILD.outputDirectory, 'dev/main.js');
  const child = spawn(process.execPath, ['--enable-source-maps', entryPath], {
    cwd: resolveRepositoryPath('backend'),
    stdio: ['ignore', logDescriptor, logDescriptor],
    env: {
      ...process.env,
      DATABASE_URL: getDatabaseUrl(databaseName),
      MEDIA_DIRECTORY: mediaDirectory,
      PORT: new URL(url).port,
      PUBLIC_URL: url,
    },
  });
  const childExit = once(child, 'exit');

  async function stop(): Promise<void> {
    child.kill('SIGKILL');
    await childExit;
    rmSync(mediaDirectory, { recursive: true, force: true });
    await dropDatabase(databaseName);
  }

  if (await waitUntilHealthy(url, () => child.exitCode === null))
    return { url, stop, processId: child.pid };

  // The log names the cause. If that is an unreachable database, dropping it fails as well.
  await Promise.allSettled([stop()]);
  throw new Error(`The server did not start:\n${readFileSync(LOG_PATH, 'utf8')}`);
}
