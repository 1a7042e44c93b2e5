import { View } from 'react-native';

import type { MemoEvent } from '@domain/memos/memo-records';
import { useSentenceContext } from '@src/hooks/memos/useSentenceContext';
import { describeEvent } from '@src/models/memos/historyText';
import type { Tone } from '@src/theme';
import { Icon, Text, type IconName } from '@src/ui';

interface Props {
  event: MemoEvent;
  /** The event's time or day. */
  when: string;
  /** Names the occurrence that the event concerns. */
  isSeries: boolean;
  /** The viewer's time zone. */
  zone: string;
  /** Shows the summary without the old and new values. */
  isCompact?: boolean;
}

const EVENT_ICONS: Record<MemoEvent['type'], [IconName, Tone]> = {
  created: ['add-circle-outline', 'muted'],
  edited: ['create-outline', 'muted'],
  conflict: ['git-compare-outline', 'warning'],
  deleted: ['trash-outline', 'muted'],
  restored: ['arrow-undo-outline', 'muted'],
  completed: ['checkmark-circle', 'success'],
  skipped: ['play-skip-forward-circle-outline', 'muted'],
  confirmed: ['checkmark-done-circle', 'success'],
  reopened: ['refresh-outline', 'muted'],
};

/** One event of a memo's history. Its lines are selectable, so that replaced text can be copied. */
export function HistoryRow({ event, when, isSeries, zone, isCompact = false }: Props) {
  const { summary, details } = describeEvent(event, { isSeries, zone }, useSentenceContext());
  const [icon, tone] = EVENT_ICONS[event.type];

  return (
    <View className="flex-row gap-3 px-3.5 py-3">
      <Icon name={icon} tone={tone} />
      <View className="flex-1 gap-0.5 pt-px">
        <View className="flex-row items-baseline gap-3">
          <Text variant="callout" className="flex-1">
            {summary}
          </Text>
          <Text variant="secondary" tone="muted">
            {when}
          </Text>
        </View>
        {!isCompact &&
          details.map((line) => (
            <Text key={line} selectable variant="secondary" tone="muted">
              {line}
            </Text>
          ))}
      </View>
    </View>
  );
}
