import type { TokenStorage } from '@src/adapters/tokenStorage';
import { decodeAccessToken } from '@src/lib/api/accessToken';
import type { ApiClient, TokenSource } from '@src/lib/api/apiClient';
import { ApiError, hasErrorCode } from '@src/lib/api/apiError';
import type { Tokens } from '@src/lib/api/generated';
import { Emitter } from '@src/lib/async/emitter';

const EXPIRY_MARGIN_MS = 60_000;
/** A device clock that runs ahead makes every token look expired; this bounds the refreshes. */
const MIN_EARLY_REFRESH_INTERVAL_MS = 300_000;

/** Holds one sign-in's tokens, and refreshes them once for all concurrent requests. */
export class TokenManager implements TokenSource {
  /** The server refused the refresh token. */
  readonly onExpired = new Emitter();
  readonly userId: string;
  private pendingRefresh?: Promise<string>;
  private refreshedAtMs = -Infinity;
  private isClosed = false;

  constructor(
    private tokens: Tokens,
    private readonly storage: TokenStorage,
    private readonly publicApi: ApiClient,
  ) {
    this.userId = decodeAccessToken(tokens.accessToken).userId;
  }

  /** The latest token, which may have expired. */
  get currentAccessToken(): string {
    return this.tokens.accessToken;
  }

  async getAccessToken(): Promise<string> {
    this.assertOpen();
    const { accessToken } = this.tokens;
    const isExpiring = decodeAccessToken(accessToken).expiresAtMs - Date.now() < EXPIRY_MARGIN_MS;
    const isRecent = Math.abs(Date.now() - this.refreshedAtMs) < MIN_EARLY_REFRESH_INTERVAL_MS;
    return isExpiring && !isRecent ? this.replaceAccessToken(accessToken) : accessToken;
  }

  async replaceAccessToken(refusedToken: string): Promise<string> {
    this.assertOpen();
    if (refusedToken !== this.tokens.accessToken) return this.tokens.accessToken;
    this.pendingRefresh ??= this.refreshTokens().finally(() => (this.pendingRefresh = undefined));
    return this.pendingRefresh;
  }

  /** Keeps a refresh in flight from storing its tokens after sign-out. */
  closeManager(): void {
    this.isClosed = true;
  }

  private async refreshTokens(): Promise<string> {
    try {
      const tokens = await this.publicApi.sendRequest('refreshSession', {
        body: { refreshToken: this.tokens.refreshToken },
      });
      this.assertOpen();
      // Stored before use: using the successor invalidates the token that storage still holds.
      await this.storage.writeTokens(tokens);
      this.tokens = tokens;
      this.refreshedAtMs = Date.now();
      return tokens.accessToken;
    } catch (error) {
      if (hasErrorCode(error, 'UNAUTHENTICATED') && !this.isClosed) this.onExpired.emit();
      throw error;
    }
  }

  private assertOpen(): void {
    if (this.isClosed)
      throw new ApiError('UNAUTHENTICATED', 401, `userId ${this.userId} has signed out`);
  }
}
