import type { ViewStyle } from 'react-native';

import { spacing } from '@src/theme';

/** In a shorter window, drawings and their margins shrink so that the action stays in view. */
export const MIN_TALL_WINDOW_HEIGHT = 700;
export const ADD_BUTTON_SIZE = 56;
/** Without the bottom safe-area inset. */
export const TAB_BAR_HEIGHT = 60;
/** The height that the add button and its margins take at the bottom of a screen. */
export const ADD_BUTTON_CLEARANCE = ADD_BUTTON_SIZE + 2 * spacing.lg;

/** A list's `contentContainerStyle`: the page gutters, and room to scroll clear of the add button. */
export const LIST_CONTENT_STYLE = {
  paddingTop: spacing.xs,
  paddingHorizontal: spacing.lg,
  paddingBottom: ADD_BUTTON_CLEARANCE,
} satisfies ViewStyle;

/** Removes the platform's focus outline. */
export const NO_OUTLINE_STYLE = { outlineStyle: 'solid', outlineWidth: 0 } satisfies ViewStyle;
