import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';

import { useSession } from '@src/hooks/auth/useSession';
import { useEnqueueMutation } from '@src/hooks/sync/useOutbox';
import type { Message } from '@src/lib/api/generated';
import type { NewMutation } from '@src/lib/sync/outbox';

export type MessageDraft = Partial<
  Pick<Message, 'body' | 'media' | 'waveform' | 'replyToId' | 'mentionedUserIds'>
>;

let lastWrittenAtMs = 0;

/** Strictly increasing, since unsent messages are shown in this order. */
function getWrittenAt(): string {
  lastWrittenAtMs = Math.max(Date.now(), lastWrittenAtMs + 1);
  return new Date(lastWrittenAtMs).toISOString();
}

/** Returns the function that queues messages. Each has either `body` or a new attachment. */
export function useSendMessage(chatId: string): (...drafts: MessageDraft[]) => Promise<void> {
  const { t } = useTranslation('chat');
  const { userId } = useSession();
  const enqueueMutation = useEnqueueMutation();

  function createMutation(draft: MessageDraft): NewMutation {
    const { body = null, media = null, waveform = null, replyToId = null } = draft;
    const { mentionedUserIds = [] } = draft;
    const fields = { id: randomUUID(), body, waveform, replyToId, mentionedUserIds };
    const record: Message = {
      ...fields,
      chatId,
      sequence: 0,
      senderId: userId,
      type: media?.kind ?? 'text',
      state: 'sent',
      media,
      nudgedUserId: null,
      sentAt: getWrittenAt(),
    };
    return {
      operation: 'sendMessage',
      path: { chatId },
      body: { ...fields, mediaId: media?.id },
      label: media ? t(`kinds.${media.kind}`) : (body ?? ''),
      attachmentIds: media ? [media.id] : [],
      effects: [{ action: 'put', type: 'message', record }],
    };
  }

  return (...drafts) => enqueueMutation(...drafts.map(createMutation));
}
