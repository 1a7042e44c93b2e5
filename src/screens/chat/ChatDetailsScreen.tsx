import { ChatDetails } from '@src/components/chat/ChatDetails';
import { ChatFallback } from '@src/components/chat/ChatFallback';
import { useChat } from '@src/hooks/chat/useChat';
import type { ScreenProps } from '@src/navigation/routes';

export function ChatDetailsScreen({ route }: ScreenProps<'ChatDetails'>) {
  const query = useChat(route.params.chatId);
  if (!query.joinedChat) return <ChatFallback query={query} />;
  return <ChatDetails joinedChat={query.joinedChat} />;
}
