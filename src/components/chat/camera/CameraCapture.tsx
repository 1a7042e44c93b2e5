import { StatusBar } from 'expo-status-bar';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RECORDING_STOP_MS } from '@domain/media-limits';
import { useAdapters } from '@src/adapters/AdaptersContext';
import type { CameraHandle } from '@src/adapters/camera';
import type { PickedMedia } from '@src/adapters/mediaPicker';
import { useCameraCapture } from '@src/hooks/chat/useCameraCapture';
import { useFormat } from '@src/i18n';
import { spacing } from '@src/theme';
import { Banner, IconButton, Text } from '@src/ui';

import { ShutterButton, type HoldState } from './ShutterButton';

const RECORDING_HINT_KEYS = {
  released: 'camera.tapHint',
  holding: 'camera.holdHint',
  cancelling: 'camera.cancelHint',
} as const;

interface Props {
  onCaptured: (file: PickedMedia) => Promise<void>;
  onClose: () => void;
  /** The camera could not be started. */
  onError: () => void;
}

/** The viewfinder with its controls. It needs the camera permission. */
export function CameraCapture({ onCaptured, onClose, onError }: Props) {
  const { t } = useTranslation(['chat', 'common']);
  const { formatSeconds } = useFormat();
  const insets = useSafeAreaInsets();
  const { Viewfinder } = useAdapters().camera;
  const cameraRef = useRef<CameraHandle>(null);
  const capture = useCameraCapture(cameraRef, onCaptured);
  const [isFrontFacing, setIsFrontFacing] = useState(false);
  const [isFlashOn, setIsFlashOn] = useState(false);
  const [holdState, setHoldState] = useState<HoldState>('released');
  const holdStateRef = useRef(holdState);
  const isRecording = capture.mode === 'video';

  function handleHoldChange(nextState: HoldState) {
    const previousState = holdStateRef.current;
    holdStateRef.current = nextState;
    setHoldState(nextState);
    if (previousState === 'released') capture.startVideo();
    else if (nextState === 'released')
      capture.endVideo(previousState === 'cancelling' ? 'discard' : 'send');
  }

  return (
    <View className="flex-1 justify-between bg-media">
      <StatusBar style="light" />
      <Viewfinder
        ref={cameraRef}
        mode={capture.mode}
        facing={isFrontFacing ? 'front' : 'back'}
        isFlashOn={isFlashOn}
        isMuted={capture.isMuted}
        onReady={capture.handleReady}
        onError={onError}
      />
      <View className="gap-3 bg-scrim px-4 pb-3" style={{ paddingTop: insets.top + spacing.sm }}>
        <View className="flex-row items-center justify-between">
          <IconButton
            icon="close"
            variant="translucent"
            label={t(isRecording ? 'camera.discardVideo' : 'common:actions.close')}
            onPress={isRecording ? () => capture.endVideo('discard') : onClose}
          />
          {isRecording && (
            <View role="timer" className="rounded-chip bg-danger px-3 py-1">
              <Text variant="amount" tone="inverse">
                {formatSeconds(Math.floor(capture.elapsedMs / 1000))}
              </Text>
            </View>
          )}
          <IconButton
            icon={isFlashOn ? 'flash' : 'flash-off-outline'}
            variant="translucent"
            label={t(isFlashOn ? 'camera.flashOff' : 'camera.flashOn')}
            onPress={() => setIsFlashOn(!isFlashOn)}
          />
        </View>
        {capture.isMuted && (
          <Banner
            icon="mic-off-outline"
            message={t('camera.microphoneDenied')}
            action={{ label: t('common:actions.openSettings'), onPress: Linking.openSettings }}
          />
        )}
      </View>
      <View
        className="gap-4 bg-scrim px-4 pt-4"
        style={{ paddingBottom: insets.bottom + spacing.xl }}
      >
        <Text variant="calloutStrong" tone="inverse" aria-live="polite" className="text-center">
          {t(isRecording ? RECORDING_HINT_KEYS[holdState] : 'camera.hint')}
        </Text>
        <View className="flex-row items-center justify-evenly">
          <IconButton
            icon="videocam-outline"
            variant="translucent"
            label={t('camera.recordVideo')}
            isDisabled={isRecording || !capture.isReady}
            onPress={capture.startVideo}
          />
          <ShutterButton
            isRecording={isRecording}
            isDisabled={!capture.isReady}
            progress={capture.elapsedMs / RECORDING_STOP_MS}
            onTap={isRecording ? () => capture.endVideo('send') : capture.takePhoto}
            onHoldChange={handleHoldChange}
          />
          <IconButton
            icon="camera-reverse-outline"
            variant="translucent"
            label={t('camera.flip')}
            isDisabled={isRecording}
            onPress={() => setIsFrontFacing(!isFrontFacing)}
          />
        </View>
      </View>
    </View>
  );
}
