import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Button } from './Button';
import { Illustration, type IllustrationName } from './Illustration';
import type { LabelledAction } from './labelledAction';
import { MIN_TALL_WINDOW_HEIGHT } from './layout';
import { Text } from './Text';

interface Props {
  illustration: IllustrationName;
  title: string;
  message?: string;
  /** Content between the message and the button, such as suggestion chips. */
  children?: ReactNode;
  action?: LabelledAction;
  secondaryAction?: LabelledAction;
  /** A smaller drawing and title, for part of a screen. */
  isCompact?: boolean;
  className?: string;
}

/** A drawing, one sentence and one action. It centres itself in the space that it is given. */
export function EmptyState({
  illustration,
  title,
  message,
  children,
  action,
  secondaryAction,
  isCompact = false,
  className = '',
}: Props) {
  const isDense = useWindowDimensions().height < MIN_TALL_WINDOW_HEIGHT || isCompact;
  return (
    <View
      className={`grow items-center justify-center gap-4 px-4 ${isDense ? 'py-5' : 'pb-16 pt-8'} ${className}`}
    >
      <Illustration name={illustration} size={isCompact ? 104 : undefined} />
      <View className="w-full max-w-80 gap-1.5">
        <Text role="heading" variant={isCompact ? 'barTitle' : 'heroTitle'} className="text-center">
          {title}
        </Text>
        {Boolean(message) && (
          <Text variant={isCompact ? 'callout' : 'body'} tone="muted" className="text-center">
            {message}
          </Text>
        )}
      </View>
      {children}
      {(action ?? secondaryAction) && (
        <View className="w-full max-w-80 gap-2">
          {action && (
            <Button
              {...action}
              size={isCompact ? 'small' : 'large'}
              className={isCompact ? 'self-center' : ''}
            />
          )}
          {secondaryAction && <Button {...secondaryAction} variant="plain" />}
        </View>
      )}
    </View>
  );
}
