import { createTokens } from '@test/fakes/fakeFamily';

import { phoneTokenStorage } from './phoneTokenStorage';

const mockFileNames = new Set<string>();
const mockKeychain = new Map<string, string>();

jest.mock('expo-file-system', () => ({
  Paths: {},
  File: jest.fn((_directory, name: string) => ({
    exists: mockFileNames.has(name),
    create: () => mockFileNames.add(name),
  })),
}));
jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key: string) => mockKeychain.get(key) ?? null,
  setItemAsync: async (key: string, value: string) => mockKeychain.set(key, value),
}));

describe('phoneTokenStorage', () => {
  it('reads the tokens that this installation wrote', async () => {
    const tokens = createTokens();
    await phoneTokenStorage.writeTokens(tokens);

    expect(await phoneTokenStorage.readTokens()).toEqual(tokens);
  });

  it('ignores tokens that the keychain kept from a deleted installation', async () => {
    await phoneTokenStorage.writeTokens(createTokens());
    mockFileNames.clear();

    expect(await phoneTokenStorage.readTokens()).toBeNull();
  });
});
