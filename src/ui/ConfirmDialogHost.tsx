import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Button } from './Button';
import { closeConfirmDialog, useConfirmDialogStore } from './confirmDialog';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { useVisibilityTransition } from './useVisibilityTransition';

function cancelDialog() {
  closeConfirmDialog(false);
}

/** Shows the dialog of `showConfirmDialog`. Mount it once, after the navigator. */
export function ConfirmDialogHost() {
  const { t } = useTranslation();
  const request = useConfirmDialogStore((state) => state.request);
  const { isMounted, progress } = useVisibilityTransition(request !== null);
  const transitionStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scale: 0.95 + 0.05 * progress.get() }],
  }));

  useEffect(() => cancelDialog, []);

  if (!isMounted) return null;
  return (
    <Overlay isVisible={request !== null} progress={progress} onClose={cancelDialog}>
      {request && (
        <View pointerEvents="box-none" className="flex-1 items-center justify-center px-6 py-16">
          <Animated.View style={[{ width: '100%', maxWidth: 340, flexShrink: 1 }, transitionStyle]}>
            <View role="alertdialog" className="shrink gap-2 rounded-sheet bg-surface p-5">
              <ScrollView alwaysBounceVertical={false} contentContainerClassName="gap-2 pb-3 pt-1">
                <Text role="heading" variant="barTitle" className="text-center">
                  {request.title}
                </Text>
                {Boolean(request.message) && (
                  <Text tone="muted" className="text-center">
                    {request.message}
                  </Text>
                )}
              </ScrollView>
              <Button
                label={request.confirmLabel}
                variant={request.isDestructive ? 'danger' : 'primary'}
                onPress={() => closeConfirmDialog(true)}
              />
              {request.cancelLabel !== null && (
                <Button
                  label={request.cancelLabel ?? t('actions.cancel')}
                  variant="secondary"
                  onPress={cancelDialog}
                />
              )}
            </View>
          </Animated.View>
        </View>
      )}
    </Overlay>
  );
}
