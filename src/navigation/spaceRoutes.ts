import { CreateSpaceScreen } from '@src/screens/spaces/CreateSpaceScreen';
import { SpaceListScreen } from '@src/screens/spaces/SpaceListScreen';
import { UnsentChangesScreen } from '@src/screens/sync/UnsentChangesScreen';

import { EDITOR_OPTIONS, type ScreenDefinitions } from './screenDefinition';

export type SpaceRoutes = {
  SpaceList: undefined;
  CreateSpace: undefined;
  UnsentChanges: undefined;
};

export const SPACE_SCREENS: ScreenDefinitions<SpaceRoutes> = {
  SpaceList: { getComponent: () => SpaceListScreen, isAccountLevel: true },
  CreateSpace: {
    getComponent: () => CreateSpaceScreen,
    options: EDITOR_OPTIONS,
    isAccountLevel: true,
  },
  UnsentChanges: { getComponent: () => UnsentChangesScreen, isAccountLevel: true },
};
