import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  /** Nothing is shown without a message. */
  message?: string | null;
  className?: string;
}

/** A field's validation message, announced when it appears. */
export function FieldError({ message, className = '' }: Props) {
  if (!message) return null;
  return (
    <View
      accessible
      role="alert"
      aria-live="polite"
      className={`flex-row items-center gap-1.5 ${className}`}
    >
      <Icon name="alert-circle" size={16} tone="danger" />
      <Text variant="secondary" tone="danger" className="shrink">
        {message}
      </Text>
    </View>
  );
}
