import { CameraScreen } from '@src/screens/chat/CameraScreen';
import { ChatDetailsScreen } from '@src/screens/chat/ChatDetailsScreen';
import { ChatRoomScreen } from '@src/screens/chat/ChatRoomScreen';
import { GroupEditorScreen } from '@src/screens/chat/GroupEditorScreen';
import { NewGroupScreen } from '@src/screens/chat/NewGroupScreen';

import { EDITOR_OPTIONS, type ScreenDefinitions } from './screenDefinition';

export type ChatRoutes = {
  ChatRoom: { chatId: string };
  ChatDetails: { chatId: string };
  ChatCamera: { chatId: string };
  NewGroup: undefined;
  GroupEditor: { chatId: string };
};

export const CHAT_SCREENS: ScreenDefinitions<ChatRoutes> = {
  ChatRoom: { getComponent: () => ChatRoomScreen },
  ChatDetails: { getComponent: () => ChatDetailsScreen },
  ChatCamera: { getComponent: () => CameraScreen, options: EDITOR_OPTIONS },
  NewGroup: { getComponent: () => NewGroupScreen, options: EDITOR_OPTIONS },
  GroupEditor: { getComponent: () => GroupEditorScreen, options: EDITOR_OPTIONS },
};
