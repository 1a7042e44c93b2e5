import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useFontScale } from '@src/theme';

import { Icon } from './Icon';
import { RowContent, type RowContentProps } from './RowContent';
import { Touchable } from './Touchable';

interface Props extends RowContentProps {
  onPress?: () => void;
  onLongPress?: () => void;
  /** True by default for a pressable row that is not destructive, checkable or has `trailing`. */
  hasChevron?: boolean;
  /** Makes the row a radio (or, by `role`, a checkbox) that shows a check mark when true. */
  isChecked?: boolean;
  role?: 'button' | 'radio' | 'checkbox' | 'link';
  /** Content at the end. It is outside the row's touch target, so it can hold its own buttons. */
  trailing?: ReactNode;
  isDisabled?: boolean;
  accessibilityLabel?: string;
}

const LEADING_WIDTH = 50;
/** With less room than this for its text, the row moves `trailing` to a line of its own. */
const MIN_TEXT_WIDTH = 100;

/** A row of a `CardGroup` or `CardGroupItem`. */
export function ListRow({
  onPress,
  onLongPress,
  isChecked,
  role = isChecked === undefined ? 'button' : 'radio',
  trailing,
  hasChevron,
  isDisabled,
  accessibilityLabel,
  ...contentProps
}: Props) {
  const fontScale = useFontScale();
  const opensScreen =
    Boolean(onPress) && isChecked === undefined && !contentProps.isDestructive && !trailing;
  const viewProps = {
    'aria-label': accessibilityLabel,
    className: `min-h-[50px] shrink grow flex-row items-center gap-3 py-2.5 pl-3.5 ${trailing ? 'pr-2' : 'pr-3.5'}`,
    style: { flexBasis: LEADING_WIDTH + MIN_TEXT_WIDTH * fontScale },
    children: (
      <>
        <RowContent {...contentProps} />
        {role === 'checkbox' ? (
          <Icon
            name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
            size={24}
            tone={isChecked ? 'primary' : 'muted'}
          />
        ) : (
          isChecked && <Icon name="checkmark" tone="primary" />
        )}
        {(hasChevron ?? opensScreen) && <Icon name="chevron-forward" size={16} tone="muted" />}
      </>
    ),
  };
  return (
    <View className="flex-row flex-wrap items-center justify-end">
      {onPress || onLongPress ? (
        <Touchable
          role={role}
          aria-checked={isChecked}
          onPress={onPress}
          onLongPress={onLongPress}
          isDisabled={isDisabled}
          {...viewProps}
        />
      ) : (
        <View {...viewProps} />
      )}
      {Boolean(trailing) && (
        <View className="min-h-[50px] flex-row items-center gap-2 py-[3px] pr-3.5">{trailing}</View>
      )}
    </View>
  );
}
