import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ElementType } from 'react';

export interface ScreenDefinition {
  /** A function, so that the screen's module is evaluated when it is first shown. */
  getComponent: () => ElementType;
  options?: NativeStackNavigationOptions;
  /** Set for a screen that also works while no space is open. */
  isAccountLevel?: boolean;
}

export type ScreenDefinitions<Routes> = Record<keyof Routes, ScreenDefinition>;

export const EDITOR_OPTIONS: NativeStackNavigationOptions = { presentation: 'fullScreenModal' };
