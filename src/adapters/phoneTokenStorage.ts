import * as SecureStore from 'expo-secure-store';

import type { Tokens } from '@src/lib/api/generated';

import type { TokenStorage } from './tokenStorage';

const STORAGE_KEY = 'kinyard.tokens';
/** The background task reads the tokens while the phone is locked. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const phoneTokenStorage: TokenStorage = {
  async readTokens() {
    const text = await SecureStore.getItemAsync(STORAGE_KEY, OPTIONS);
    return text === null ? null : (JSON.parse(text) as Tokens);
  },
  writeTokens: (tokens) =>
    tokens
      ? SecureStore.setItemAsync(STORAGE_KEY, JSON.stringify(tokens), OPTIONS)
      : SecureStore.deleteItemAsync(STORAGE_KEY, OPTIONS),
};
