import { View } from 'react-native';

import { RefusalBanner } from '@src/components/sync/RefusalBanner';
import { useFailedMutations } from '@src/hooks/sync/useOutbox';

interface Props {
  messageId: string;
}

/** Why the server refused a message, with Retry and Discard. */
export function MessageRefusal({ messageId }: Props) {
  const mutations = useFailedMutations('message', messageId);
  return (
    <View className="self-stretch pt-1.5">
      <RefusalBanner mutations={mutations} />
    </View>
  );
}
