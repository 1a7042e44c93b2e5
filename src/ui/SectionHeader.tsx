import { View } from 'react-native';

import { useTheme, type Tone } from '@src/theme';

import type { LabelledAction } from './labelledAction';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  tone?: Tone;
  /** Muted text at the end: a date, a count or a total. */
  detail?: string;
  action?: LabelledAction;
  /** Replaces the default padding, which suits a list with no gap between its items. */
  className?: string;
}

/** The heading above a card. */
export function SectionHeader({ title, tone, detail, action, className = 'pb-2 pt-4' }: Props) {
  // A modern label differs from secondary text only by weight, which would compete with the title.
  const detailVariant = useTheme().name === 'modern' ? 'secondary' : 'label';
  return (
    <View className={`flex-row flex-wrap items-center justify-between gap-x-3 px-1 ${className}`}>
      <Text role="heading" variant="sectionTitle" tone={tone} className="max-w-full">
        {title}
      </Text>
      {Boolean(detail) && (
        <Text variant={detailVariant} tone="muted" className="max-w-full">
          {detail}
        </Text>
      )}
      {action && (
        <Touchable
          onPress={action.onPress}
          className="-my-3 min-h-11 min-w-11 items-end justify-center"
        >
          <Text variant="label" tone="primary">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}
