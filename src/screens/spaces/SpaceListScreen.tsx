import { View } from 'react-native';

export function SpaceListScreen() {
  return <View />;
}
