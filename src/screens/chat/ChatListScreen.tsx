import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';

import { ChatListRow } from '@src/components/chat/ChatListRow';
import { NoGroupsPrompt } from '@src/components/chat/NoGroupsPrompt';
import { SpaceHeader } from '@src/components/spaces/SpaceHeader';
import { useChatSummaries } from '@src/hooks/chat/useChatSummaries';
import { useSpaceId } from '@src/hooks/spaces/useSpaceId';
import { useIsSpaceLoaded, useRefreshProps } from '@src/hooks/sync/useSyncStatus';
import { useAppNavigation } from '@src/navigation/routes';
import type { ChatSummary } from '@src/store/chat/chatQueries';
import {
  AddButton,
  Card,
  CardGroupItem,
  getGroupPosition,
  LIST_CONTENT_STYLE,
  QueryFallback,
  Screen,
  SectionHeader,
} from '@src/ui';

/** A chat that moves to the top must come into view, so the list does not hold its position. */
const POSITION_OPTIONS = { disabled: true };

/** The whole-family chat, then the user's groups by latest activity. */
export function ChatListScreen() {
  const { t } = useTranslation(['chat', 'common']);
  const navigation = useAppNavigation();
  const query = useChatSummaries(useSpaceId());
  const summaries = query.data;
  const isSpaceLoaded = useIsSpaceLoaded('message');
  const refreshProps = useRefreshProps();
  const openNewGroup = () => navigation.navigate('NewGroup');

  function renderRow(summary: ChatSummary) {
    const openRoom = () => navigation.navigate('ChatRoom', { chatId: summary.chat.id });
    return <ChatListRow summary={summary} onPress={openRoom} />;
  }

  function renderContent() {
    if (query.isError || !summaries || !isSpaceLoaded)
      return <QueryFallback query={query} rowCount={3} className="px-4 pt-1" />;
    const family = summaries.find(({ chat }) => chat.memberIds === null);
    const groups = summaries.filter((summary) => summary !== family);
    return (
      <FlashList
        {...refreshProps}
        data={groups}
        keyExtractor={({ chat }) => chat.id}
        contentContainerStyle={LIST_CONTENT_STYLE}
        maintainVisibleContentPosition={POSITION_OPTIONS}
        ListHeaderComponent={
          <>
            {family && <Card isPadded={false}>{renderRow(family)}</Card>}
            {groups.length > 0 && <SectionHeader title={t('list.groups')} />}
          </>
        }
        ListEmptyComponent={<NoGroupsPrompt />}
        renderItem={({ item, index }) => (
          <CardGroupItem position={getGroupPosition(index, groups.length)}>
            {renderRow(item)}
          </CardGroupItem>
        )}
      />
    );
  }

  return (
    <Screen
      isScrollable={false}
      header={<SpaceHeader title={t('common:tabs.chat')} />}
      floatingAction={<AddButton label={t('list.newGroup')} onPress={openNewGroup} />}
    >
      {renderContent()}
    </Screen>
  );
}
