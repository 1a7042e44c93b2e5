import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PersonAvatar } from '@src/components/tree/PersonAvatar';
import { useReportActions } from '@src/hooks/safety/useReportActions';
import { usePeople } from '@src/hooks/tree/usePeople';
import { useFormat } from '@src/i18n';
import type { Report } from '@src/lib/api/generated';
import { useAppNavigation } from '@src/navigation/routes';
import { Button, Card, showConfirmDialog, Tag, Text } from '@src/ui';

import { ReportedContent } from './ReportedContent';

interface Props {
  report: Report;
}

/** An open report, with the decisions that an admin can make on it. */
export function ReportCard({ report }: Props) {
  const { t } = useTranslation(['settings', 'chat', 'common']);
  const { formatDayAndTime } = useFormat();
  const navigation = useAppNavigation();
  const { getPersonByUserId, getUserLabel } = usePeople();
  const { resolveReport } = useReportActions();
  const reportedPerson = getPersonByUserId(report.reportedUserId);
  const hasContent = report.targetType === 'message' || report.targetType === 'photo';
  const labels = { remove: t('common:actions.remove'), dismiss: t('reports.dismiss') };

  async function confirmDecision(decision: 'remove' | 'dismiss') {
    const isConfirmed = await showConfirmDialog({
      title: t(`reports.${decision}Title`),
      message: t(`reports.${decision}Message`),
      confirmLabel: labels[decision],
      isDestructive: decision === 'remove',
    });
    if (isConfirmed) await resolveReport(report, decision);
  }

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <PersonAvatar person={reportedPerson} />
        <View className="flex-1 items-start gap-1">
          <Text variant="bodyStrong">
            {t(`reports.targets.${report.targetType}`, {
              name: reportedPerson?.spokenName ?? getUserLabel(report.reportedUserId),
            })}
          </Text>
          <Tag
            tone="warning"
            icon="flag-outline"
            label={t(`chat:safety.reasons.${report.reason}`)}
          />
        </View>
      </View>
      {hasContent && <ReportedContent report={report} />}
      <View className="gap-0.5">
        {Boolean(report.details) && <Text variant="callout">{report.details}</Text>}
        <Text variant="secondary" tone="muted">
          {t('reports.reportedBy', {
            name: getUserLabel(report.reporterId),
            time: formatDayAndTime(report.createdAt),
          })}
        </Text>
      </View>
      <View className="-my-1 flex-row flex-wrap justify-end gap-x-2">
        <Button
          size="small"
          variant="secondary"
          label={labels.dismiss}
          onPress={() => confirmDecision('dismiss')}
        />
        {hasContent ? (
          <Button
            size="small"
            variant="danger"
            label={labels.remove}
            onPress={() => confirmDecision('remove')}
          />
        ) : (
          <Button
            size="small"
            variant="tonal"
            label={t('more.members')}
            onPress={() => navigation.navigate('Members')}
          />
        )}
      </View>
    </Card>
  );
}
