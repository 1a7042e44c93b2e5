import { createStore } from 'zustand';

import type { RootRoutes } from '@src/navigation/routes';

import { updatePreferences } from './preferences';

export type Destination = {
  [Name in keyof RootRoutes]: { name: Name; params?: RootRoutes[Name] };
}[keyof RootRoutes];

export interface NavigationRequest {
  /** Null for a screen that needs no space. */
  spaceId: string | null;
  destination: Destination;
}

/** Holds a request until the navigator can follow it, such as after a cold start or sign-up. */
export const navigationRequestStore = createStore<{ request: NavigationRequest | null }>(() => ({
  request: null,
}));

/** Switches to a space and shows `destination` in it. Works outside React. */
export function openSpace(spaceId: string, destination: Destination = { name: 'Home' }): void {
  navigationRequestStore.setState({ request: { spaceId, destination } });
  updatePreferences({ lastSpaceId: spaceId });
}

/** Shows a screen that needs no space, as soon as a user is signed in. */
export function openAccountScreen(destination: Destination): void {
  navigationRequestStore.setState({ request: { spaceId: null, destination } });
}
