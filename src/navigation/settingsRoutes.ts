import { AccountScreen } from '@src/screens/settings/AccountScreen';
import { BlockedPeopleScreen } from '@src/screens/settings/BlockedPeopleScreen';
import { DeleteAccountScreen } from '@src/screens/settings/DeleteAccountScreen';
import { ExportScreen } from '@src/screens/settings/ExportScreen';
import { LanguageScreen } from '@src/screens/settings/LanguageScreen';
import { NameEditorScreen } from '@src/screens/settings/NameEditorScreen';
import { PlanScreen } from '@src/screens/settings/PlanScreen';
import { PrivacyScreen } from '@src/screens/settings/PrivacyScreen';
import { ReportsScreen } from '@src/screens/settings/ReportsScreen';
import { TextSizeScreen } from '@src/screens/settings/TextSizeScreen';
import { ThemeScreen } from '@src/screens/settings/ThemeScreen';

import { EDITOR_OPTIONS, type ScreenDefinitions } from './screenDefinition';

export type SettingsRoutes = {
  Account: undefined;
  NameEditor: { name: string };
  Theme: undefined;
  Language: undefined;
  TextSize: undefined;
  Privacy: undefined;
  Export: undefined;
  DeleteAccount: undefined;
  Plan: undefined;
  BlockedPeople: undefined;
  Reports: undefined;
};

export const SETTINGS_SCREENS: ScreenDefinitions<SettingsRoutes> = {
  Account: { getComponent: () => AccountScreen, isAccountLevel: true },
  NameEditor: {
    getComponent: () => NameEditorScreen,
    options: EDITOR_OPTIONS,
    isAccountLevel: true,
  },
  Theme: { getComponent: () => ThemeScreen, isAccountLevel: true },
  Language: { getComponent: () => LanguageScreen, isAccountLevel: true },
  TextSize: { getComponent: () => TextSizeScreen, isAccountLevel: true },
  Privacy: { getComponent: () => PrivacyScreen, isAccountLevel: true },
  Export: { getComponent: () => ExportScreen, isAccountLevel: true },
  DeleteAccount: { getComponent: () => DeleteAccountScreen, isAccountLevel: true },
  Plan: { getComponent: () => PlanScreen },
  BlockedPeople: { getComponent: () => BlockedPeopleScreen },
  Reports: { getComponent: () => ReportsScreen },
};
