import type { Tokens } from '@src/lib/api/generated';

export interface TokenStorage {
  /** Resolves with null when nobody is signed in, and rejects when the storage cannot be read. */
  readTokens(): Promise<Tokens | null>;
  writeTokens(tokens: Tokens | null): Promise<void>;
}
