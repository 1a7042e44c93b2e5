import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ExportProgress } from '@src/components/settings/ExportProgress';
import { useExport } from '@src/hooks/settings/useExport';
import { useUnsentChanges } from '@src/hooks/settings/useUnsentChanges';
import { useFormat } from '@src/i18n';
import { getErrorMessage } from '@src/lib/api/errorMessage';
import {
  Banner,
  BarHeader,
  Button,
  CardGroup,
  EmptyState,
  ListRow,
  Screen,
  SwitchRow,
} from '@src/ui';

const PARTS = [
  { name: 'memos', icon: 'calendar-outline' },
  { name: 'ledger', icon: 'wallet-outline' },
  { name: 'media', icon: 'images-outline' },
  { name: 'records', icon: 'documents-outline' },
] as const;

/** Downloads the user's archive and hands it to the share sheet. */
export function ExportScreen() {
  const { t } = useTranslation(['settings', 'common']);
  const { formatBytes, formatList } = useFormat();
  const { unsentCount } = useUnsentChanges();
  const [includesShared, setIncludesShared] = useState(false);
  const { summary, download, receivedByteCount, startExport, resetExport, shareArchive } =
    useExport(includesShared ? 'shared' : 'own');
  const { estimatedByteCount = 0, formerSpaceNames = [] } = summary.data ?? {};

  function renderFooter() {
    if (download.isPending) {
      return (
        <>
          <ExportProgress
            receivedByteCount={receivedByteCount}
            estimatedByteCount={estimatedByteCount}
          />
          <Button variant="secondary" label={t('common:actions.cancel')} onPress={resetExport} />
        </>
      );
    }
    if (download.isSuccess) {
      return (
        <>
          <Banner variant="success" message={t('export.ready')} />
          <Button
            icon="share-outline"
            label={t('export.share')}
            onPress={() => shareArchive(download.data)}
          />
        </>
      );
    }
    if (summary.isError) {
      return (
        <>
          <Banner message={getErrorMessage(summary.error)} />
          <Button label={t('common:actions.retry')} onPress={() => void summary.refetch()} />
        </>
      );
    }
    return (
      <>
        {download.isError && <Banner variant="danger" message={t('export.failed')} />}
        <Button
          icon="download-outline"
          label={
            summary.data
              ? t('export.startWithSize', { size: formatBytes(estimatedByteCount) })
              : t('export.start')
          }
          isLoading={summary.isPending}
          onPress={startExport}
        />
      </>
    );
  }

  return (
    <Screen header={<BarHeader title={t('export.title')} />} footer={renderFooter()}>
      <View className="-mt-3">
        <EmptyState
          isCompact
          illustration="storage"
          title={t('export.headline')}
          message={t('export.intro')}
        />
      </View>
      <CardGroup>
        <SwitchRow
          title={t('export.includeShared')}
          subtitle={t('export.includeSharedHint')}
          value={includesShared}
          isDisabled={download.isPending}
          onValueChange={(value) => {
            resetExport();
            setIncludesShared(value);
          }}
        />
      </CardGroup>
      {formerSpaceNames.length > 0 && (
        <Banner
          variant="info"
          message={t('export.formerSpaces', { names: formatList(formerSpaceNames) })}
        />
      )}
      {unsentCount > 0 && <Banner message={t('export.unsent', { count: unsentCount })} />}
      <CardGroup>
        {PARTS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`export.parts.${name}.title`)}
            value={t(`export.parts.${name}.format`)}
          />
        ))}
      </CardGroup>
    </Screen>
  );
}
