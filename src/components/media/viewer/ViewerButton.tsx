import { ActivityIndicator, View } from 'react-native';

import { useTheme } from '@src/theme';
import { Icon, Text, Touchable, type IconName } from '@src/ui';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  isLoading?: boolean;
}

/** An icon with its name, in the viewer's bottom bar. */
export function ViewerButton({ icon, label, onPress, isLoading = false }: Props) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      isDisabled={isLoading}
      onPress={onPress}
      className="min-h-12 min-w-14 shrink grow items-center gap-1 py-1"
    >
      <View className="h-7 justify-center">
        {isLoading ? (
          <ActivityIndicator aria-hidden color={colors.inverse} />
        ) : (
          <Icon name={icon} size={24} tone="inverse" />
        )}
      </View>
      <Text variant="secondary" tone="inverse" maxFontSizeMultiplier={1.4} className="text-center">
        {label}
      </Text>
    </Touchable>
  );
}
