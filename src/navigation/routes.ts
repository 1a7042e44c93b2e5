import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { AlbumRoutes } from './albumRoutes';
import type { ChatRoutes } from './chatRoutes';
import type { LedgerRoutes } from './ledgerRoutes';
import type { MemberRoutes } from './memberRoutes';
import type { MemoRoutes } from './memoRoutes';
import type { ReminderRoutes } from './reminderRoutes';
import type { SettingsRoutes } from './settingsRoutes';
import type { SpaceRoutes } from './spaceRoutes';
import type { TreeRoutes } from './treeRoutes';

export type TabRoutes = Record<'Memos' | 'Chat' | 'Album' | 'Tree' | 'Ledger' | 'More', undefined>;

/** The parameters of every screen of a signed-in user, by route name. */
export type RootRoutes = { Home: NavigatorScreenParams<TabRoutes> | undefined } & AlbumRoutes &
  ChatRoutes &
  LedgerRoutes &
  MemberRoutes &
  MemoRoutes &
  ReminderRoutes &
  SettingsRoutes &
  SpaceRoutes &
  TreeRoutes;

export type ScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Name>;

export function useAppNavigation() {
  return useNavigation<NativeStackNavigationProp<RootRoutes>>();
}
