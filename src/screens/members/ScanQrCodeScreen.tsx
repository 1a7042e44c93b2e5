import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAdapters } from '@src/adapters/AdaptersContext';
import { useCameraPermission } from '@src/hooks/chat/useCameraPermission';
import { useQrReading } from '@src/hooks/members/useQrReading';
import type { ScreenProps } from '@src/navigation/routes';
import {
  Banner,
  BarHeader,
  Button,
  ErrorState,
  PermissionDeniedState,
  Screen,
  Text,
} from '@src/ui';

/** Reads an invitation's QR code with the camera, or from a photo, which needs no permission. */
export function ScanQrCodeScreen({ navigation }: ScreenProps<'ScanQrCode'>) {
  const { t } = useTranslation('members');
  const { Viewfinder, DecoderView } = useAdapters().qrScanner;
  const isCameraAllowed = useCameraPermission();
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const { errorKey, readText, readPhoto, isReadingPhoto } = useQrReading((joinKey) =>
    navigation.replace('JoinConfirm', { joinKey }),
  );

  function renderCamera() {
    if (isCameraAllowed === false) {
      return (
        <PermissionDeniedState title={t('scan.deniedTitle')} message={t('scan.deniedMessage')} />
      );
    }
    if (hasCameraFailed) {
      return (
        <ErrorState
          title={t('scan.failedTitle')}
          message={t('scan.failedMessage')}
          onRetry={() => setHasCameraFailed(false)}
        />
      );
    }
    return (
      <>
        <View className="min-h-64 grow items-center justify-center overflow-hidden rounded-hero bg-media">
          {isCameraAllowed && (
            <Viewfinder onScan={readText} onError={() => setHasCameraFailed(true)} />
          )}
          <View className="h-56 w-56 rounded-card border-[3px] border-inverse" />
        </View>
        <Text tone="muted" className="px-4 text-center">
          {t('scan.hint')}
        </Text>
      </>
    );
  }

  return (
    <Screen
      header={<BarHeader title={t('scan.title')} />}
      footer={
        <>
          {errorKey && <Banner variant="danger" message={t(`scan.${errorKey}`)} />}
          <Button
            variant="secondary"
            icon="images-outline"
            label={t('scan.choosePhoto')}
            isLoading={isReadingPhoto}
            onPress={readPhoto}
          />
        </>
      }
    >
      {renderCamera()}
      <DecoderView />
    </Screen>
  );
}
