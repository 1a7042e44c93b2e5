import { useImperativeHandle, useRef, useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_MESSAGE_LENGTH, messageBodySchema } from '@domain/chat';
import type { JoinedChat } from '@src/hooks/chat/useChat';
import { useDraft } from '@src/hooks/chat/useDraft';
import { useSendMessage, type MessageDraft } from '@src/hooks/chat/useSendMessage';
import { useVoiceRecording } from '@src/hooks/chat/useVoiceRecording';
import { usePickMedia } from '@src/hooks/media/usePickMedia';
import { showErrorSnackbar } from '@src/hooks/showErrorSnackbar';
import { useRecord } from '@src/hooks/sync/useRecords';
import { useFormat } from '@src/i18n';
import {
  findMentionQuery,
  insertMention,
  listMentionedUserIds,
} from '@src/models/chat/messageText';
import { useAppNavigation } from '@src/navigation/routes';
import { FieldError, IconButton, useDiscardGuard } from '@src/ui';

import { MentionPicker } from './MentionPicker';
import { MessageInput } from './MessageInput';
import { RecordButton } from './RecordButton';
import { RecordingBar } from './RecordingBar';
import { ReplyBar } from './ReplyBar';

const SELECTION_LIMIT = 9;

export interface ComposerHandle {
  startReply(messageId: string): void;
  mentionPerson(name: string): void;
}

interface Props {
  ref: Ref<ComposerHandle>;
  joinedChat: JoinedChat;
}

/** Writes text, and sends voice, photos and videos. */
export function Composer({ ref, joinedChat: { chat, members } }: Props) {
  const { t } = useTranslation('chat');
  const { formatNumber } = useFormat();
  const insets = useSafeAreaInsets();
  const navigation = useAppNavigation();
  const sendMessage = useSendMessage(chat.id);
  const { attachFile, isPreparing, pickFromLibrary } = usePickMedia();
  const inputRef = useRef<TextInput>(null);
  const [text, setText] = useDraft(chat.id);
  const [reportedCursorIndex, setCursorIndex] = useState(Infinity);
  const [replyToId, setReplyToId] = useState<string | null>(null);
  const original = useRecord('message', replyToId).data;
  const voice = useVoiceRecording(async (file, waveform) => {
    const [media] = await attachFile(file);
    if (media) await sendDrafts([{ media, waveform }]);
  });
  useDiscardGuard(voice.progress !== null);

  const cursorIndex = Math.min(reportedCursorIndex, text.length);
  const mentionQuery = findMentionQuery(text, cursorIndex);
  const body = messageBodySchema.safeParse(text);
  const bodyErrors: Record<string, string> = {
    tooLong: t('composer.tooLong', { limit: formatNumber(MAX_MESSAGE_LENGTH) }),
    invalidCharacter: t('composer.invalidCharacter'),
  };

  function mentionPerson(name: string) {
    setText(insertMention(text, cursorIndex, name));
    setCursorIndex(Infinity);
    inputRef.current?.focus();
  }

  useImperativeHandle(ref, () => ({
    mentionPerson,
    startReply(messageId) {
      setReplyToId(messageId);
      inputRef.current?.focus();
    },
  }));

  /** Only the first of several drafts carries the quote. */
  async function sendDrafts([firstDraft, ...otherDrafts]: MessageDraft[]) {
    if (!firstDraft) return;
    setReplyToId(null);
    await sendMessage({ ...firstDraft, replyToId }, ...otherDrafts);
  }

  function sendText() {
    if (!body.success) return;
    setText('');
    const mentionedUserIds = listMentionedUserIds(body.data, members);
    sendDrafts([{ body: body.data, mentionedUserIds }]).catch((error: unknown) => {
      setText(text);
      showErrorSnackbar(error);
    });
  }

  async function sendFromLibrary() {
    const files = await pickFromLibrary({ allowsVideos: true, selectionLimit: SELECTION_LIMIT });
    await sendDrafts(files.map((media) => ({ media })));
  }

  // The negative margin extends the surface over the screen's bottom padding.
  const insetStyle = { marginBottom: -insets.bottom, paddingBottom: insets.bottom };
  return (
    <View className="border-t border-border bg-surface" style={insetStyle}>
      {mentionQuery !== null && (
        <MentionPicker members={members} query={mentionQuery} onSelect={mentionPerson} />
      )}
      {original && <ReplyBar original={original} onCancel={() => setReplyToId(null)} />}
      <FieldError
        message={bodyErrors[body.error?.issues[0]?.message ?? '']}
        className="px-4 pt-2"
      />
      {voice.progress ? (
        <RecordingBar
          progress={voice.progress}
          onDiscard={() => void voice.endRecording(false)}
          onSend={() => void voice.endRecording(true)}
        />
      ) : (
        <View className="flex-row items-end gap-2 py-2.5 pl-1.5 pr-4">
          <RecordButton onPress={() => void voice.startRecording()} />
          <MessageInput
            ref={inputRef}
            value={text}
            onChangeText={setText}
            onCursorChange={setCursorIndex}
          />
          {text.trim() ? (
            <IconButton
              icon="arrow-up"
              variant="primary"
              label={t('composer.send')}
              isDisabled={!body.success}
              onPress={sendText}
            />
          ) : (
            <>
              <IconButton
                icon="image-outline"
                variant="plain"
                label={t('composer.pickMedia')}
                isLoading={isPreparing}
                onPress={sendFromLibrary}
              />
              <IconButton
                icon="camera"
                variant="primary"
                label={t('composer.camera')}
                onPress={() => navigation.navigate('ChatCamera', { chatId: chat.id })}
              />
            </>
          )}
        </View>
      )}
    </View>
  );
}
