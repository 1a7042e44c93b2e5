import { useTranslation } from 'react-i18next';

import type { useChat } from '@src/hooks/chat/useChat';
import { BarHeader, EmptyState, QueryFallback, Screen } from '@src/ui';

interface Props {
  /** A result of `useChat` that has no chat. */
  query: ReturnType<typeof useChat>;
}

/** Stands in for a chat's screen while it loads, after an error, or when the user is not in it. */
export function ChatFallback({ query }: Props) {
  const { t } = useTranslation('chat');

  function renderContent() {
    if (query.isError || query.joinedChat === undefined)
      return <QueryFallback query={query} rowCount={4} />;
    return (
      <EmptyState illustration="chat" title={t('room.goneTitle')} message={t('room.goneMessage')} />
    );
  }

  return <Screen header={<BarHeader />}>{renderContent()}</Screen>;
}
