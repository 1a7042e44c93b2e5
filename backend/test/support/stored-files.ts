import { readdir } from 'node:fs/promises';
import path from 'node:path';

import type { TestServer } from './test-server.ts';

/** Lists a directory of `MEDIA_DIRECTORY`: a space's ID, or `temporary`. */
export function listMediaDirectory(server: TestServer, name: string): Promise<string[]> {
  return readdir(path.join(server.config.settings.MEDIA_DIRECTORY, name)).catch(() => []);
}

/** Lists a space's objects once the queued deletions have run. */
export async function listStoredFiles(server: TestServer, spaceId: string): Promise<string[]> {
  await server.jobs.runDueJobs();
  return listMediaDirectory(server, spaceId);
}
