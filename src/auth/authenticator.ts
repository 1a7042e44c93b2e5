import { createStore } from 'zustand';

import { ApiClient } from '@src/lib/api/apiClient';
import type { Tokens } from '@src/lib/api/generated';

import {
  closeUserSession,
  getDatabaseName,
  openUserSession,
  type SessionAdapters,
  type UserSession,
} from './userSession';

/** Signing out does not wait longer than this for the server to end the sign-in. */
const SIGN_OUT_TIMEOUT_MS = 3000;

export type AuthState =
  | { status: 'starting' | 'unreadable' | 'signedOut' | 'expired'; session: null }
  | { status: 'signedIn'; session: UserSession };

/** Owns the sign-in state, for the foreground app and the background task alike. */
export class Authenticator {
  readonly stateStore = createStore<AuthState>(() => ({ status: 'starting', session: null }));
  /** For the routes that need no sign-in. */
  readonly publicApi: ApiClient;
  private pendingRestore?: Promise<void>;

  constructor(private readonly adapters: SessionAdapters) {
    this.publicApi = new ApiClient(adapters.network);
  }

  /** Opens the stored sign-in, if any. A storage error signs nobody out, and the next call retries. */
  async restoreSession(): Promise<UserSession | null> {
    this.pendingRestore ??= this.openStoredSession().catch(() => {
      this.pendingRestore = undefined;
      this.stateStore.setState({ status: 'unreadable', session: null });
    });
    await this.pendingRestore;
    return this.stateStore.getState().session;
  }

  async signIn(tokens: Tokens): Promise<UserSession> {
    await this.adapters.tokenStorage.writeTokens(tokens);
    return this.openSession(tokens);
  }

  /** Ends the sign-in, and erases the user's database and files, queued writes included. */
  async signOut(): Promise<void> {
    const { session } = this.stateStore.getState();
    if (!session) return;
    session.sync.stopEngine();
    // Offline, the server's side of the sign-in lapses by itself, and this device forgets its tokens.
    await session.api
      .sendRequest('deleteSession', { timeout: SIGN_OUT_TIMEOUT_MS })
      .catch(() => undefined);
    await this.eraseSession(session);
  }

  /** The device's half of `signOut`, for a sign-in that the server has ended. It may have expired. */
  async eraseSession(session: UserSession): Promise<void> {
    await this.closeSession(session, 'signedOut');
    await this.adapters.databases.deleteDatabase(getDatabaseName(session.userId));
    await this.adapters.files.deleteAllFiles();
    this.stateStore.setState({ status: 'signedOut', session: null });
  }

  private async openStoredSession(): Promise<void> {
    const tokens = await this.adapters.tokenStorage.readTokens();
    if (tokens) await this.openSession(tokens);
    else this.stateStore.setState({ status: 'signedOut', session: null });
  }

  private async openSession(tokens: Tokens): Promise<UserSession> {
    const session = await openUserSession(this.adapters, tokens);
    // The database stays, so that the same user's queued writes are sent after the next sign-in.
    session.tokens.onExpired.subscribe(() => void this.closeSession(session, 'expired'));
    this.stateStore.setState({ status: 'signedIn', session });
    return session;
  }

  private async closeSession(session: UserSession, status: 'signedOut' | 'expired'): Promise<void> {
    if (this.stateStore.getState().session === session)
      this.stateStore.setState({ status, session: null });
    await closeUserSession(session);
    await this.adapters.tokenStorage.writeTokens(null);
  }
}
