import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { promisify } from 'node:util';

import { SMTPServer } from 'smtp-server';

import { findFreePort, LOOPBACK } from './find-free-port.ts';
import { PostgresCluster } from './postgres-cluster.ts';
import { ServerProcess } from './server-process.ts';

/** PostgreSQL, a mail server and production servers, all on loopback and all temporary. */
export class Deployment {
  postgres!: PostgresCluster;
  /** The raw text of each mail received. */
  readonly mails: string[] = [];
  private environment: NodeJS.ProcessEnv = {};
  private readonly servers: ServerProcess[] = [];
  private readonly cleanupSteps: (() => Promise<unknown>)[] = [];

  async startServices(): Promise<void> {
    const directory = await mkdtemp(join(tmpdir(), 'kinyard-drill-media-'));
    this.cleanupSteps.push(() => rm(directory, { recursive: true }));
    this.postgres = await PostgresCluster.createCluster();
    this.cleanupSteps.push(() => this.postgres.deleteCluster());
    this.environment = {
      DATABASE_URL: this.postgres.url,
      JWT_SECRET: randomBytes(48).toString('base64'),
      PUBLIC_URL: `http://${LOOPBACK}`,
      SMTP_URL: await this.startMailServer(),
      MAIL_FROM: 'drill@kinyard.example',
      MEDIA_DIRECTORY: directory,
      HOST: LOOPBACK,
      PORT: '0',
      S3_BUCKET_URL: process.env.TEST_S3_BUCKET_URL,
      S3_ACCESS_KEY_ID: process.env.TEST_S3_ACCESS_KEY_ID,
      S3_SECRET_ACCESS_KEY: process.env.TEST_S3_SECRET_ACCESS_KEY,
    };
    const env = { ...process.env, ...this.environment };
    for (const script of ['build', 'db:migrate'])
      await promisify(execFile)('npm', ['run', script], { env });
  }

  spawnServer(settings: NodeJS.ProcessEnv = {}, wrapper?: string[]): ServerProcess {
    const server = new ServerProcess({ ...this.environment, ...settings }, wrapper);
    this.servers.push(server);
    return server;
  }

  startServer(): Promise<ServerProcess> {
    return this.spawnServer().waitUntilListening();
  }

  async stopServices(): Promise<void> {
    await Promise.all(this.servers.map((server) => server.sendSignal('SIGKILL')));
    for (const runStep of this.cleanupSteps.reverse()) await runStep();
  }

  private async startMailServer(): Promise<string> {
    const server = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      onData: async (stream, _session, finish) => {
        this.mails.push(await text(stream));
        finish();
      },
    });
    const port = await findFreePort();
    await once(server.listen(port, LOOPBACK), 'listening');
    this.cleanupSteps.push(() => new Promise<void>((resolve) => server.close(resolve)));
    return `smtp://${LOOPBACK}:${port}`;
  }
}
