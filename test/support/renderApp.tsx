import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanup, render, screen, waitFor } from '@testing-library/react-native';

import { Authenticator } from '@src/auth/authenticator';
import { closeUserSession } from '@src/auth/userSession';
import { createApp } from '@src/createApp';
import { navigationRequestStore, type Destination } from '@src/store/navigationRequest';
import { preferencesStore, type Preferences } from '@src/store/preferences';
import { createFakeAdapters, type FakeAdapters } from '@test/fakes/fakeAdapters';
import { createFamilyServer, createTokens, SPACE_ID } from '@test/fakes/fakeFamily';
import type { FakeServer } from '@test/fakes/fakeServer';

import { registerTeardown } from './jest/teardown';

/** With an empty Jest cache, the first render compiles every module that its screens import. */
const FIRST_RENDER_TIMEOUT_MS = 100_000;

interface Options {
  /** Defaults to the Lin family, with Mei as its creator. */
  server?: FakeServer;
  /** Must be connected to `server`. */
  adapters?: FakeAdapters;
  /** The screen to open, such as `{ name: 'Home', params: { screen: 'Ledger' } }`. */
  destination?: Destination;
  preferences?: Partial<Preferences>;
  isSignedIn?: boolean;
}

/** Renders the whole app on fake adapters, signed in as Mei, with the server's records already synced. */
export async function renderApp({
  server = createFamilyServer(),
  adapters = createFakeAdapters(server),
  destination,
  preferences,
  isSignedIn = true,
}: Options = {}) {
  preferencesStore.setState({
    ...preferencesStore.getInitialState(),
    lastSpaceId: SPACE_ID,
    ...preferences,
  });
  navigationRequestStore.setState({ request: destination ? { spaceId: null, destination } : null });
  if (isSignedIn) adapters.tokenStorage.tokens ??= createTokens();

  const authenticator = new Authenticator(adapters);
  registerTeardown(async () => {
    // Unmounted first, since closing the session would update the screens outside `act`.
    cleanup();
    const { session } = authenticator.stateStore.getState();
    if (session) await closeUserSession(session);
    await AsyncStorage.clear();
  });
  const App = createApp(adapters, authenticator);
  const session = await authenticator.restoreSession();
  // A test may start offline, in which case the device keeps what it had.
  await session?.sync.pullAccount().catch(() => undefined);

  render(<App />);
  await waitFor(
    () => {
      expect(screen.queryAllByText(/./).length).toBeGreaterThan(0);
      if (isSignedIn) expect(navigationRequestStore.getState().request).toBeNull();
    },
    { timeout: FIRST_RENDER_TIMEOUT_MS },
  );
  return { server, adapters, authenticator, session };
}
