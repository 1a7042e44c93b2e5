import { useTheme } from '@src/theme';

import { Icon, type IconName } from './Icon';
import { ADD_BUTTON_SIZE } from './layout';
import { Touchable } from './Touchable';

interface Props {
  /** The screen-reader label, such as "Add a memo". */
  label: string;
  onPress: () => void;
  icon?: IconName;
}

/** The round button that floats at the bottom right. Pass it as `Screen`'s `floatingAction`. */
export function AddButton({ label, onPress, icon = 'add-outline' }: Props) {
  const { floatingStyle } = useTheme();
  return (
    <Touchable
      onPress={onPress}
      aria-label={label}
      className="absolute bottom-4 right-4 items-center justify-center rounded-full bg-primary"
      style={[{ width: ADD_BUTTON_SIZE, height: ADD_BUTTON_SIZE }, floatingStyle]}
    >
      <Icon name={icon} size={28} tone="inverse" />
    </Touchable>
  );
}
