import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { JoinKey, Language, ThemeName } from '@src/lib/api/generated';

/** This device's choices, which hold before sign-in too. */
export interface Preferences {
  /** Null follows the device's language. */
  language: Language | null;
  theme: ThemeName;
  textSize: 'standard' | 'large' | 'largest';
  lastSpaceId: string | null;
  /** An invitation link that waits for sign-in, during which the system may end the app. */
  pendingJoinKey: JoinKey | null;
  /** Epoch milliseconds. Set after an under-age refusal. */
  signUpBlockedUntil: number | null;
}

export const preferencesStore = createStore<Preferences>()(
  persist(
    (): Preferences => ({
      language: null,
      theme: 'modern',
      textSize: 'standard',
      lastSpaceId: null,
      pendingJoinKey: null,
      signUpBlockedUntil: null,
    }),
    {
      name: 'kinyard.preferences',
      storage: createJSONStorage(() => AsyncStorage),
      // The app rehydrates at start, and draws nothing before that.
      skipHydration: true,
    },
  ),
);

export function updatePreferences(changes: Partial<Preferences>): void {
  preferencesStore.setState(changes);
}
