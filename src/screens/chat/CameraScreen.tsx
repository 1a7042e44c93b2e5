import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PickedMedia } from '@src/adapters/mediaPicker';
import { CameraCapture } from '@src/components/chat/camera/CameraCapture';
import { useCameraPermission } from '@src/hooks/chat/useCameraPermission';
import { useSendMessage } from '@src/hooks/chat/useSendMessage';
import { usePickMedia } from '@src/hooks/media/usePickMedia';
import type { ScreenProps } from '@src/navigation/routes';
import { BarHeader, ErrorState, PermissionDeniedState, Screen } from '@src/ui';

/** Sends a photo or a video to a chat as soon as it is taken. */
export function CameraScreen({ navigation, route }: ScreenProps<'ChatCamera'>) {
  const { t } = useTranslation('chat');
  const isGranted = useCameraPermission();
  const sendMessage = useSendMessage(route.params.chatId);
  const { attachFile } = usePickMedia();
  const [hasFailed, setHasFailed] = useState(false);

  async function sendCapture(file: PickedMedia) {
    const [media] = await attachFile(file);
    if (!media) return;
    await sendMessage({ media });
    if (navigation.isFocused()) navigation.goBack();
  }

  if (isGranted === null) return <View className="flex-1 bg-media" />;
  if (isGranted && !hasFailed) {
    return (
      <CameraCapture
        onCaptured={sendCapture}
        onClose={() => navigation.goBack()}
        onError={() => setHasFailed(true)}
      />
    );
  }
  return (
    <Screen header={<BarHeader leading="close" title={t('camera.title')} />}>
      {isGranted ? (
        <ErrorState
          title={t('camera.unavailableTitle')}
          message={t('camera.unavailableMessage')}
          onRetry={() => setHasFailed(false)}
        />
      ) : (
        <PermissionDeniedState
          title={t('camera.deniedTitle')}
          message={t('camera.deniedMessage')}
        />
      )}
    </Screen>
  );
}
