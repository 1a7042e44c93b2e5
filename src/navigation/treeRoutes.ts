import { NewRelativeScreen } from '@src/screens/tree/NewRelativeScreen';
import { PersonEditorScreen } from '@src/screens/tree/PersonEditorScreen';
import { ProfileScreen } from '@src/screens/tree/ProfileScreen';

import { EDITOR_OPTIONS, type ScreenDefinitions } from './screenDefinition';

export type TreeRoutes = {
  Profile: { personId: string };
  /** The relationship is relative to `anchorPersonId`, or else to the viewer. */
  NewRelative: { anchorPersonId: string } | undefined;
  PersonEditor: { personId: string };
};

export const TREE_SCREENS: ScreenDefinitions<TreeRoutes> = {
  Profile: { getComponent: () => ProfileScreen },
  NewRelative: { getComponent: () => NewRelativeScreen, options: EDITOR_OPTIONS },
  PersonEditor: { getComponent: () => PersonEditorScreen, options: EDITOR_OPTIONS },
};
