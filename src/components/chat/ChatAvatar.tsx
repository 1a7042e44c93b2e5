import { View } from 'react-native';

import { PersonAvatar } from '@src/components/tree/PersonAvatar';
import { useSession } from '@src/hooks/auth/useSession';
import { usePeople } from '@src/hooks/tree/usePeople';
import type { Chat } from '@src/lib/api/generated';
import { Logo } from '@src/ui';

const SIZE = 52;
const PAIR_AVATAR_SIZE = 34;

interface Props {
  chat: Chat;
}

/** The family's mark for the whole-family chat, and two members' avatars for a group. */
export function ChatAvatar({ chat }: Props) {
  const { userId } = useSession();
  const { getPersonByUserId } = usePeople();
  if (!chat.memberIds) {
    return (
      <View
        aria-hidden
        className="h-[52px] w-[52px] items-center justify-center rounded-full bg-primary"
      >
        <Logo size={32} tone="inverse" />
      </View>
    );
  }
  const [frontId, backId] = [...chat.memberIds.filter((id) => id !== userId), userId];
  if (!backId) return <PersonAvatar person={getPersonByUserId(frontId)} size={SIZE} />;
  return (
    <View className="h-[52px] w-[52px]">
      <View className="absolute right-0 top-0">
        <PersonAvatar person={getPersonByUserId(backId)} size={PAIR_AVATAR_SIZE} />
      </View>
      <View className="absolute bottom-0 left-0">
        <PersonAvatar person={getPersonByUserId(frontId)} size={PAIR_AVATAR_SIZE} ring="surface" />
      </View>
    </View>
  );
}
