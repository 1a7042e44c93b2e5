import { Linking } from 'react-native';

import { useMessageText } from '@src/hooks/chat/useMessageText';
import type { Message } from '@src/lib/api/generated';
import { splitMessageText } from '@src/models/chat/messageText';
import { Text, Touchable } from '@src/ui';

import type { MenuProps } from './roomContext';

interface Props {
  message: Message;
  isOwn: boolean;
  menuProps: MenuProps;
}

/** A message's text with its links and mentions. A tap opens the menu, as a long press does. */
export function TextContent({ message, isOwn, menuProps }: Props) {
  const { getSummary, listMentionedPeople } = useMessageText();
  const accentTone = isOwn ? 'inverse' : 'primary';
  const plainTone = message.body === null ? 'muted' : 'default';
  const text = message.body ?? getSummary(message);

  return (
    <Touchable {...menuProps} onPress={menuProps.onLongPress} className="min-h-11 px-3.5 py-2.5">
      <Text tone={isOwn ? 'inverse' : plainTone}>
        {splitMessageText(text, listMentionedPeople(message)).map((segment, index) => {
          if (segment.type === 'text') return segment.text;
          if (segment.type === 'mention') {
            return (
              <Text key={index} variant="bodyStrong" tone={accentTone}>
                {segment.text}
              </Text>
            );
          }
          return (
            <Text
              key={index}
              role="link"
              tone={accentTone}
              className="underline"
              onPress={() => void Linking.openURL(segment.url)}
              onLongPress={menuProps.onLongPress}
            >
              {segment.text}
            </Text>
          );
        })}
      </Text>
    </Touchable>
  );
}
