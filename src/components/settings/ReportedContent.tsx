import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MediaImage } from '@src/components/media/MediaImage';
import { useRecord } from '@src/hooks/sync/useRecords';
import type { Report } from '@src/lib/api/generated';
import { useAppNavigation } from '@src/navigation/routes';
import { Button, Text, Touchable } from '@src/ui';

interface Props {
  report: Report;
}

/** The reported message or album item, as it is now. */
export function ReportedContent({ report }: Props) {
  const { t } = useTranslation('settings');
  const navigation = useAppNavigation();
  const albumItem = useRecord('albumItem', report.targetType === 'photo' ? report.targetId : null);
  const media = report.messageMedia ?? albumItem.data?.media;
  const text = report.messageBody ?? albumItem.data?.caption;
  if (albumItem.isPending) return null;

  const openMedia = () => media && navigation.navigate('MediaViewer', { media });
  return (
    <View className="items-start gap-2 rounded-tile bg-background p-3">
      {media?.kind === 'voice' ? (
        <Button
          size="small"
          variant="tonal"
          icon="mic-outline"
          label={t('reports.open')}
          onPress={openMedia}
        />
      ) : (
        media && (
          <Touchable aria-label={t('reports.open')} onPress={openMedia} className="w-full">
            <MediaImage media={media} className="h-36 rounded-tile" />
          </Touchable>
        )
      )}
      {Boolean(text) && <Text>{text}</Text>}
      {!media && !text && <Text tone="muted">{t('reports.contentGone')}</Text>}
    </View>
  );
}
