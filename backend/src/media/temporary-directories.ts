import { access, constants, mkdir, mkdtemp, readdir, rm, stat } from 'node:fs/promises';
import path from 'node:path';

import { Injectable, type OnModuleInit } from '@nestjs/common';

import { ServerConfig } from '../config/server-config.ts';
import { DAY_MS } from '../domain/local-date.ts';
import { StartupError } from '../errors/startup-error.ts';
import { translateDiskFullError } from './store/file-system-errors.ts';

const STALE_AGE_MS = DAY_MS;

/** Working space for uploads, under `MEDIA_DIRECTORY` because the system's may be in memory. */
@Injectable()
export class TemporaryDirectories implements OnModuleInit {
  private readonly rootDirectory: string;

  constructor(config: ServerConfig) {
    this.rootDirectory = path.join(config.settings.MEDIA_DIRECTORY, 'temporary');
  }

  /** Deletes what a crash left. Younger directories may belong to another server process. */
  async onModuleInit(): Promise<void> {
    try {
      await mkdir(this.rootDirectory, { recursive: true });
      await access(this.rootDirectory, constants.W_OK);
    } catch (error) {
      throw new StartupError(`MEDIA_DIRECTORY must be a writable directory: ${String(error)}`);
    }
    for (const name of await readdir(this.rootDirectory)) {
      const directory = path.join(this.rootDirectory, name);
      const status = await stat(directory).catch(() => null);
      if (status && Date.now() - status.mtimeMs > STALE_AGE_MS) await deleteDirectory(directory);
    }
  }

  /** Runs `useDirectory` with a new directory, which is deleted afterwards. */
  async runInDirectory<T>(useDirectory: (directory: string) => Promise<T>): Promise<T> {
    let directory: string | undefined;
    try {
      directory = await mkdtemp(path.join(this.rootDirectory, 'upload-'));
      return await useDirectory(directory);
    } catch (error) {
      throw translateDiskFullError(error);
    } finally {
      if (directory) await deleteDirectory(directory);
    }
  }
}

function deleteDirectory(directory: string): Promise<void> {
  return rm(directory, { recursive: true, force: true });
}
