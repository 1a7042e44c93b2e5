import { type ChildProcess, spawn } from 'node:child_process';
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
export function startPreviewServer(build = PREVIEW_BUILD): Promise<RunningServer> {
  const directory = resolveRepositoryPath(build.outputDirectory);
  return listenOnFreePort(sirv(directory, { single: true, etag: true }));
}

interface ApiServer extends RunningServer {
  readonly processId?: number;
  databaseUrl: string;
  /** Stops the process, runs `runTask`, and starts it again on the same port and data. */
  runWhileStopped(runTask: () => Promise<unknown>): Promise<void>;
}

/** Starts the development server on a new database and media directory, which `stop` deletes. */
export async function startApiServer(): Promise<ApiServer> {
  const { url, stop: releasePort } = await listenOnFreePort();
  await releasePort();
  const databaseName = `kinyard_web_${randomBytes(6).toString('hex')}`;
  const databaseUrl = getDatabaseUrl(databaseName);
  const mediaDirectory = mkdtempSync(path.join(tmpdir(), 'kinyard-media-'));
  mkdirSync(path.dirname(LOG_PATH), { recursive: true });
  const logDescriptor = openSync(LOG_PATH, 'w');
  const entryPath = resolveRepositoryPath(SERVER_BUILD.outputDirectory, 'dev/main.js');
  let child: ChildProcess;
  let childExit: Promise<unknown>;

  async function startProcess(): Promise<void> {
    child = spawn(process.execPath, ['--enable-source-maps', entryPath], {
      cwd: resolveRepositoryPath('backend'),
      stdio: ['ignore', logDescriptor, logDescriptor],
      env: {
        ...process.env,
        DATABASE_URL: databaseUrl,
        MEDIA_DIRECTORY: mediaDirectory,
        PORT: new URL(url).port,
        PUBLIC_URL: url,
      },
    });
    childExit = once(child, 'exit');
    if (await waitUntilHealthy(url, () => child.exitCode === null)) return;

    // The log names the cause. If that is an unreachable database, dropping it fails as well.
    await Promise.allSettled([stop()]);
    throw new Error(`The server did not start:\n${readFileSync(LOG_PATH, 'utf8')}`);
  }

  async function stopProcess(): Promise<void> {
    child.kill('SIGKILL');
    await childExit;
  }

  async function stopServer(): Promise<void> {
    await stopProcess();
    rmSync(mediaDirectory, { recursive: true, force: true });
    await dropDatabase(databaseName);
  }

  await startProcess();
  return {
    url,
    databaseUrl,
    stop: stopServer,
    get processId() {
      return child.pid;
    },
    async runWhileStopped(runTask) {
      await stopProcess();
      await runTask();
      await startProcess();
    },
  };
}
