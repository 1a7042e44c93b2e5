import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { diffMemoInput } from '@domain/memos/memo-edits';
import type { MemoInput, MemoScope } from '@domain/memos/memo-input';
import { isSeries } from '@domain/memos/memo-series';
import { PhotoField } from '@src/components/media/PhotoField';
import { NotificationsDeniedBanner } from '@src/components/reminders/NotificationsDeniedBanner';
import { PersonPicker } from '@src/components/tree/PersonPicker';
import { useMemoForm } from '@src/hooks/memos/useMemoForm';
import type { StoredOccurrence } from '@src/hooks/memos/useOccurrence';
import { useSaveMemo } from '@src/hooks/memos/useSaveMemo';
import { useSpace } from '@src/hooks/spaces/useSpace';
import { useRecords } from '@src/hooks/sync/useRecords';
import { usePeople } from '@src/hooks/tree/usePeople';
import { listEditScopes } from '@src/models/memos/memoDraft';
import { useAppNavigation } from '@src/navigation/routes';
import { CardGroup, EditorShell, InputRow } from '@src/ui';

import { ScopeSheet } from '../ScopeSheet';
import { OptionsCard } from './OptionsCard';
import { ScheduleCard } from './ScheduleCard';
import { TitleCard } from './TitleCard';

interface Props {
  initialInput: MemoInput;
  /** The occurrence as it was when the editor opened, or null for a new memo. */
  original: StoredOccurrence | null;
}

interface ScopeRequest {
  scopes: readonly MemoScope[];
  resolve: (scope: MemoScope | null) => void;
}

/** Every field of a memo in one view. */
export function MemoForm({ initialInput, original }: Props) {
  const { t } = useTranslation('memos');
  const navigation = useAppNavigation();
  const { member } = useSpace();
  const { people, getPerson } = usePeople();
  const saveMemo = useSaveMemo(original);
  const { fieldProps, isDirty, suggestion, submitForm } = useMemoForm(initialInput, !original);
  const { input, onChange, getError } = fieldProps;
  const [scopeRequest, setScopeRequest] = useState<ScopeRequest | null>(null);

  const authorId = original?.memo.authorId ?? member.id;
  const assignee = getPerson(input.assigneePersonId);
  const subscriptions =
    useRecords('memoSubscription', { groupKeys: original ? [original.memo.id] : [] }).data ?? [];
  const subscriberIds = subscriptions
    .filter(({ offsets }) => offsets?.length)
    .map(({ userId }) => userId);
  const defaultRecipientId = (assignee?.isActiveMember && assignee.userId) || authorId;

  async function chooseScope(validInput: MemoInput): Promise<MemoScope | null> {
    if (!original || !isSeries(original.memo)) return 'all';
    const scopes = listEditScopes(initialInput, diffMemoInput(initialInput, validInput));
    return scopes.length === 1
      ? 'all'
      : new Promise((resolve) => setScopeRequest({ scopes, resolve }));
  }

  async function saveAndClose(validInput: MemoInput) {
    const scope = await chooseScope(validInput);
    if (scope && (await saveMemo(validInput, scope))) navigation.goBack();
  }

  return (
    <EditorShell
      title={t(original ? 'editor.editTitle' : 'editor.newTitle')}
      isDirty={isDirty}
      onSave={() => submitForm(saveAndClose)}
    >
      <TitleCard {...fieldProps} suggestion={suggestion} autoFocus={initialInput.title === ''} />
      <ScheduleCard
        {...fieldProps}
        recipientIds={input.private ? [] : [defaultRecipientId, ...subscriberIds]}
      />
      <CardGroup>
        <PersonPicker
          title={t('editor.assignee')}
          value={input.assigneePersonId}
          people={input.private ? people.filter((person) => person.isViewer) : undefined}
          onChange={(assigneePersonId) => onChange({ assigneePersonId })}
        />
      </CardGroup>
      {input.reminderOffsets.length > 0 && defaultRecipientId === member.id && (
        <NotificationsDeniedBanner isAddingReminder />
      )}
      <OptionsCard input={input} onChange={onChange} isAuthor={authorId === member.id} />
      <CardGroup>
        <InputRow
          multiline
          icon="document-text-outline"
          label={t('editor.notes')}
          placeholder={t('editor.notesPlaceholder')}
          value={input.notes ?? ''}
          onChangeText={(notes) => onChange({ notes: notes || null })}
          error={getError('notes')}
        />
        <PhotoField
          value={input.photoId === null ? null : { id: input.photoId }}
          onChange={(photo) => onChange({ photoId: photo?.id ?? null })}
        />
      </CardGroup>
      <ScopeSheet
        isVisible={scopeRequest !== null}
        purpose="edit"
        scopes={scopeRequest?.scopes}
        onClose={(scope) => {
          setScopeRequest(null);
          scopeRequest?.resolve(scope);
        }}
      />
    </EditorShell>
  );
}
