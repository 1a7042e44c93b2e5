import { ChatFallback } from '@src/components/chat/ChatFallback';
import { ChatRoom } from '@src/components/chat/room/ChatRoom';
import { useChat } from '@src/hooks/chat/useChat';
import type { ScreenProps } from '@src/navigation/routes';

export function ChatRoomScreen({ route }: ScreenProps<'ChatRoom'>) {
  const { chatId } = route.params;
  const query = useChat(chatId);
  if (!query.joinedChat) return <ChatFallback query={query} />;
  return <ChatRoom key={chatId} joinedChat={query.joinedChat} />;
}
