import { useStore } from 'zustand';

import { preferencesStore, type Preferences } from '@src/store/preferences';

export function usePreference<Key extends keyof Preferences>(key: Key): Preferences[Key] {
  return useStore(preferencesStore, (preferences) => preferences[key]);
}
