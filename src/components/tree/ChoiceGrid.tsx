import { View } from 'react-native';

import { Text, Touchable } from '@src/ui';

interface Props {
  /** Names the group for screen readers. */
  label: string;
  /** The choices are the numbers from 1 to `count`. */
  count: number;
  columnCount: number;
  value: number | undefined;
  getLabel: (choice: number) => string;
  onSelect: (choice: number) => void;
}

/** A grid of numbered choices, such as months or days. */
export function ChoiceGrid({ label, count, columnCount, value, getLabel, onSelect }: Props) {
  const choices = Array.from({ length: count }, (_, index) => index + 1);
  // Rounding down keeps a full row from wrapping its last cell.
  const width = `${Math.floor(10_000 / columnCount) / 100}%` as const;
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap p-1.5">
      {choices.map((choice) => (
        <Touchable
          key={choice}
          role="radio"
          aria-checked={choice === value}
          onPress={() => onSelect(choice)}
          className={`min-h-11 items-center justify-center rounded-tile ${choice === value ? 'bg-primary' : ''}`}
          style={{ width }}
        >
          <Text
            variant="calloutStrong"
            tone={choice === value ? 'inverse' : 'default'}
            className="text-center"
          >
            {getLabel(choice)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
