import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

interface Props extends Omit<PressableProps, 'style' | 'disabled'> {
  isDisabled?: boolean;
  className?: string;
  /** Not a function: nativewind drops Pressable's function style on a phone. */
  style?: StyleProp<ViewStyle>;
}

/** The base of everything that can be pressed: a button that dims while it is held. */
export function Touchable({ isDisabled = false, className = '', ...pressableProps }: Props) {
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      className={`active:opacity-60 ${isDisabled ? 'opacity-50' : ''} ${className}`}
      {...pressableProps}
    />
  );
}
