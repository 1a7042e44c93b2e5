import { useTranslation } from 'react-i18next';

import { useFormat } from '@src/i18n';
import { Card, ProgressBar, Text } from '@src/ui';

/** The size is an estimate, so the bar stops short of its end until the download finishes. */
const MAX_PROGRESS = 0.98;

interface Props {
  receivedByteCount: number;
  estimatedByteCount: number;
}

/** How far the archive's download has come. */
export function ExportProgress({ receivedByteCount, estimatedByteCount }: Props) {
  const { t } = useTranslation('settings');
  const { formatBytes } = useFormat();
  return (
    <Card className="gap-2">
      <Text variant="bodyStrong">{t('export.running')}</Text>
      <ProgressBar
        progress={Math.min(receivedByteCount / estimatedByteCount, MAX_PROGRESS)}
        label={t('export.running')}
      />
      <Text variant="secondary" tone="muted">
        {t('export.keepOpen', { size: formatBytes(receivedByteCount) })}
      </Text>
    </Card>
  );
}
