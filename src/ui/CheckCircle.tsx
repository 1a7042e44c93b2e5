import { View } from 'react-native';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  /** The screen-reader label. */
  label: string;
  isChecked: boolean;
  onPress: () => void;
  isDisabled?: boolean;
}

/** The round checkbox at the end of a row. Its touch target extends into the row's padding. */
export function CheckCircle({ label, isChecked, onPress, isDisabled }: Props) {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={onPress}
      isDisabled={isDisabled}
      className="-ml-1 -mr-2 h-11 w-11 items-center justify-center"
    >
      <View
        className={`h-7 w-7 items-center justify-center rounded-full border-2 ${
          isChecked ? 'border-success bg-success' : 'border-outline'
        }`}
      >
        {isChecked && <Icon name="checkmark" size={18} tone="inverse" />}
      </View>
    </Touchable>
  );
}
