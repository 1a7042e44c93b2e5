import type { TokenStorage } from '@src/adapters/tokenStorage';
import type { Tokens } from '@src/lib/api/generated';

export class FakeTokenStorage implements TokenStorage {
  constructor(public tokens: Tokens | null = null) {}

  async readTokens() {
    return this.tokens;
  }

  async writeTokens(tokens: Tokens | null) {
    this.tokens = tokens;
  }
}
