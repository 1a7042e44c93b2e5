import { useTranslation } from 'react-i18next';

import { PLAN_NAMES } from '@domain/plans';
import { usePeople } from '@src/hooks/tree/usePeople';
import { useFormat } from '@src/i18n';
import type { LogEntry } from '@src/lib/api/generated';
import type { Tone } from '@src/theme';
import { IconTile, ListRow, type IconName } from '@src/ui';

const TILES: Record<LogEntry['action'], { icon: IconName; tone: Tone }> = {
  invitationAccepted: { icon: 'person-add-outline', tone: 'green' },
  joinApproved: { icon: 'person-add-outline', tone: 'green' },
  joinRejected: { icon: 'close-circle-outline', tone: 'rose' },
  memberLeft: { icon: 'exit-outline', tone: 'rose' },
  memberRemoved: { icon: 'person-remove-outline', tone: 'rose' },
  adminAppointed: { icon: 'shield-checkmark-outline', tone: 'blue' },
  adminDemoted: { icon: 'shield-outline', tone: 'blue' },
  creatorTransferred: { icon: 'key-outline', tone: 'amber' },
  spaceRenamed: { icon: 'create-outline', tone: 'teal' },
  coverChanged: { icon: 'image-outline', tone: 'teal' },
  currencyChanged: { icon: 'cash-outline', tone: 'teal' },
  inviteCodeReplaced: { icon: 'qr-code-outline', tone: 'teal' },
  planChanged: { icon: 'cloud-outline', tone: 'violet' },
  messageRemoved: { icon: 'chatbubble-outline', tone: 'rose' },
  attachmentDeleted: { icon: 'attach-outline', tone: 'rose' },
  albumItemRemoved: { icon: 'images-outline', tone: 'rose' },
  memoRemoved: { icon: 'trash-outline', tone: 'rose' },
  reportDismissed: { icon: 'flag-outline', tone: 'amber' },
  monthClosed: { icon: 'lock-closed-outline', tone: 'amber' },
  monthReopened: { icon: 'lock-open-outline', tone: 'amber' },
};

interface Props {
  entry: LogEntry;
}

/** One management action as a sentence, with its time. */
export function LogEntryRow({ entry }: Props) {
  const { t } = useTranslation(['members', 'settings']);
  const { formatDayAndTime, formatMonthYear } = useFormat();
  const { getPersonByUserId } = usePeople();
  const { action, actorId, targetId, targetName, details, createdAt } = entry;

  function getName(userId: string | null, position: 'subject' | 'object'): string {
    const person = getPersonByUserId(userId);
    if (person?.isViewer) return t(`log.viewer.${position}`);
    return person?.spokenName || t(`log.unknown.${position}`);
  }

  const plan = PLAN_NAMES.find((name) => name === details.plan);
  const isMonthAction = action === 'monthClosed' || action === 'monthReopened';
  const sentence = t(`log.actions.${action}`, {
    ...details,
    actor: getName(actorId, 'subject'),
    target: targetName ?? getName(targetId, 'object'),
    month: isMonthAction ? formatMonthYear(`${targetId}-01`) : undefined,
    planName: plan && t(`settings:plan.names.${plan}`),
  });

  return (
    <ListRow
      leading={<IconTile {...TILES[action]} />}
      title={sentence}
      isStrong={false}
      subtitle={formatDayAndTime(createdAt)}
    />
  );
}
