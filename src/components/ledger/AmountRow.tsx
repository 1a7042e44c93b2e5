import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SyncState } from '@src/store/records';
import type { Tone } from '@src/theme';
import { Icon, Text, Touchable, type IconName } from '@src/ui';

interface Props {
  leading: ReactNode;
  title: string;
  subtitle?: string;
  /** Small labelled icons after the subtitle. */
  marks?: readonly { icon: IconName; label: string }[];
  amount: string;
  amountTone?: Tone;
  syncState?: SyncState;
  onPress?: () => void;
}

/** A card's row that ends in an amount: an entry, a bill or a person's part. */
export function AmountRow({
  leading,
  title,
  subtitle,
  marks = [],
  amount,
  amountTone,
  syncState,
  onPress,
}: Props) {
  const { t } = useTranslation('ledger');
  const isRefused = syncState === 'failed';
  const detail = isRefused ? t('list.refused') : subtitle;
  const allMarks =
    syncState === 'pending'
      ? [...marks, { icon: 'time-outline', label: t('list.pending') } as const]
      : marks;
  const Container = onPress ? Touchable : View;

  return (
    <Container
      accessible
      aria-label={[title, amount, detail, ...allMarks.map((mark) => mark.label)]
        .filter(Boolean)
        .join(', ')}
      onPress={onPress}
      className="min-h-[56px] flex-row items-center gap-3 px-3.5 py-3"
    >
      {leading}
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <View className="min-w-28 flex-1 gap-0.5">
          <Text variant="bodyStrong" numberOfLines={2}>
            {title}
          </Text>
          {Boolean(detail) && (
            <View className="flex-row items-center gap-1">
              <Text variant="secondary" tone={isRefused ? 'danger' : 'muted'} className="shrink">
                {detail}
              </Text>
              {allMarks.map(({ icon }) => (
                <Icon key={icon} name={icon} size={13} tone="muted" />
              ))}
            </View>
          )}
        </View>
        <Text variant="amount" tone={isRefused ? 'muted' : amountTone}>
          {amount}
        </Text>
      </View>
    </Container>
  );
}
