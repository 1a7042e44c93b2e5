import { useEffect } from 'react';
import { Platform } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Snackbar } from 'react-native-paper';
import { FullWindowOverlay } from 'react-native-screens';

import { MIN_TOUCH_SIZE, spacing, useTheme } from '@src/theme';

import { ADD_BUTTON_CLEARANCE, TAB_BAR_HEIGHT } from './layout';
import { hideSnackbar, useSnackbarStore } from './snackbar';
import { Text } from './Text';

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 8000;
const RESTING_OFFSET = TAB_BAR_HEIGHT + ADD_BUTTON_CLEARANCE - spacing.md;

/** Shows the message of `showSnackbar`, clear of the tab bar, add button and keyboard. */
export function SnackbarHost() {
  const { typography } = useTheme();
  const { snackbar, sequenceNumber } = useSnackbarStore();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));

  useEffect(() => hideSnackbar, []);

  if (!snackbar) return null;
  const { message, action } = snackbar;
  const content = (
    <Snackbar
      key={sequenceNumber}
      visible
      duration={action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS}
      onDismiss={() => {
        // Paper dismisses after the action has run, and the action may have shown another message.
        if (useSnackbarStore.getState().snackbar === snackbar) hideSnackbar();
      }}
      action={
        action && {
          label: action.label,
          onPress: () => action.onPress(),
          labelStyle: typography.calloutStrong,
          contentStyle: { minHeight: MIN_TOUCH_SIZE },
        }
      }
      wrapperStyle={{ bottom: Math.max(RESTING_OFFSET, keyboardHeight) }}
      style={{ marginHorizontal: spacing.lg }}
    >
      <Text variant="callout" tone="inverse">
        {message}
      </Text>
    </Snackbar>
  );

  if (Platform.OS !== 'ios') return content;
  // A native-stack modal covers the root view on iOS.
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {content}
    </FullWindowOverlay>
  );
}
