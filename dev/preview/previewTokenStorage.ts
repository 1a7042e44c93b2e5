import type { TokenStorage } from '@src/adapters/tokenStorage';

const STORAGE_KEY = 'kinyard.tokens';

export const previewTokenStorage: TokenStorage = {
  readTokens: async () => JSON.parse(localStorage.getItem(STORAGE_KEY) ?? 'null'),
  writeTokens: async (tokens) => localStorage.setItem(STORAGE_KEY, JSON.stringify(tokens)),
};
