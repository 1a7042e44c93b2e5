import { View } from 'react-native';

export function CreateSpaceScreen() {
  return <View />;
}
