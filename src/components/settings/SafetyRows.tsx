import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ReportSheet } from '@src/components/safety/ReportSheet';
import type { ReportTarget } from '@src/hooks/safety/useReportActions';
import { useSpace } from '@src/hooks/spaces/useSpace';
import { useRecords } from '@src/hooks/sync/useRecords';
import { useAppNavigation } from '@src/navigation/routes';
import { CardGroup, ListRow } from '@src/ui';

/** The card with blocks, the admins' reports and "Report a problem". */
export function SafetyRows() {
  const { t } = useTranslation(['settings', 'chat']);
  const navigation = useAppNavigation();
  const { isAdmin } = useSpace();
  const reportCount = useRecords('report').data?.length ?? 0;
  const [reportTarget, setReportTarget] = useState<ReportTarget | null>(null);
  return (
    <>
      <CardGroup>
        <ListRow
          icon="ban-outline"
          title={t('blocked.title')}
          onPress={() => navigation.navigate('BlockedPeople')}
        />
        {isAdmin && (
          <ListRow
            icon="flag-outline"
            iconTone={reportCount > 0 ? 'warning' : 'primary'}
            title={t('reports.title')}
            value={reportCount > 0 ? t('reports.openCount', { count: reportCount }) : undefined}
            onPress={() => navigation.navigate('Reports')}
          />
        )}
        <ListRow
          icon="chatbox-ellipses-outline"
          title={t('chat:safety.titles.problem')}
          onPress={() => setReportTarget({ type: 'problem' })}
        />
      </CardGroup>
      <ReportSheet target={reportTarget} onClose={() => setReportTarget(null)} />
    </>
  );
}
