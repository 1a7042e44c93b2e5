/** Mocks of the native modules that render nothing. Unit tests and screen tests both load them. */

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

// The package's own mock returns `undefined` for every UUID.
jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual<typeof import('node:crypto')>('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
    randomUUID: () => crypto.randomUUID(),
    getRandomBytes: (byteCount: number) => new Uint8Array(crypto.randomBytes(byteCount)),
    digestStringAsync: async (algorithm: string, data: string) =>
      crypto.createHash(algorithm).update(data).digest('hex'),
  };
});

// The package's own mock reports New York, while Jest's process runs in UTC.
jest.mock('expo-localization', () => {
  const localization = jest.requireActual<typeof import('expo-localization')>('expo-localization');
  return {
    ...localization,
    getCalendars: () => [{ ...localization.getCalendars()[0], timeZone: 'UTC' }],
  };
});
