import type { Adapters } from '@src/adapters/adapters';
import { ApiClient } from '@src/lib/api/apiClient';
import type { Tokens } from '@src/lib/api/generated';
import { SyncEngine } from '@src/lib/sync/syncEngine';
import { LocalDatabase } from '@src/store/localDatabase';

import { TokenManager } from './tokenManager';

export type SessionAdapters = Pick<Adapters, 'databases' | 'files' | 'network' | 'tokenStorage'>;

/** Everything that belongs to the signed-in user. */
export interface UserSession {
  userId: string;
  api: ApiClient;
  database: LocalDatabase;
  sync: SyncEngine;
  tokens: TokenManager;
}

/** One database per user, so that nobody sees or sends another user's queued writes. */
export function getDatabaseName(userId: string): string {
  return `${userId}.db`;
}

export async function openUserSession(
  adapters: SessionAdapters,
  storedTokens: Tokens,
): Promise<UserSession> {
  const { databases, files, network, tokenStorage } = adapters;
  const tokens = new TokenManager(storedTokens, tokenStorage, new ApiClient(network));
  const api = new ApiClient(network, tokens);
  const database = await LocalDatabase.openDatabase(
    await databases.openDatabase(getDatabaseName(tokens.userId)),
  );
  const sync = new SyncEngine({
    api,
    database,
    files,
    network,
    tokenSource: tokens,
    userId: tokens.userId,
  });
  return { userId: tokens.userId, api, database, sync, tokens };
}

export async function closeUserSession(session: UserSession): Promise<void> {
  session.sync.stopEngine();
  session.tokens.closeManager();
  await session.database.closeDatabase();
}
