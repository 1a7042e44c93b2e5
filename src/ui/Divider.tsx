import { View } from 'react-native';

interface Props {
  /** Stops short of a card's edges, in line with its rows' content. */
  isInset?: boolean;
}

/** A horizontal rule. */
export function Divider({ isInset = false }: Props) {
  return <View className={`h-px bg-border ${isInset ? 'mx-3.5' : ''}`} />;
}
