import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MAX_NAME_LENGTH } from '@domain/accounts';
import { groupInputSchema, userIdsSchema, type GroupInput } from '@domain/chat';
import type { ChatMember } from '@src/hooks/chat/useChat';
import { getTextIssueMessage } from '@src/i18n';
import { EditorShell, FieldError, Footnote, SectionHeader, TextField } from '@src/ui';

import { MemberChecklist } from './MemberChecklist';

interface Props {
  /** The name of the group that is edited, or null for a new group. */
  currentName: string | null;
  /** The members who can be added. */
  candidates: ChatMember[];
  /** Saves and leaves the screen. `memberIds` are the added members. */
  onSave: (input: GroupInput) => Promise<void>;
}

/** Names a group and adds people to it. */
export function GroupForm({ currentName, candidates, onSave }: Props) {
  const { t } = useTranslation('chat');
  const isNew = currentName === null;
  const schema = isNew ? groupInputSchema : groupInputSchema.extend({ memberIds: userIdsSchema });
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { name: currentName ?? '', memberIds: [] },
  });

  return (
    <EditorShell
      title={t(isNew ? 'list.newGroup' : 'details.edit')}
      saveLabel={isNew ? t('group.create') : undefined}
      isDirty={formState.isDirty}
      isSaving={formState.isSubmitting}
      onSave={handleSubmit(onSave)}
    >
      <Controller
        control={control}
        name="name"
        render={({ field, fieldState }) => (
          <TextField
            label={t('group.name')}
            placeholder={t('group.namePlaceholder')}
            value={field.value}
            onChangeText={field.onChange}
            error={getTextIssueMessage(
              fieldState.error?.message,
              MAX_NAME_LENGTH,
              t('group.nameRequired'),
            )}
          />
        )}
      />
      <SectionHeader
        title={t(isNew ? 'group.people' : 'details.addPeople')}
        className="-mb-1 mt-1"
      />
      <FieldError
        message={formState.errors.memberIds && t('group.peopleRequired')}
        className="px-1"
      />
      <Controller
        control={control}
        name="memberIds"
        render={({ field }) => (
          <MemberChecklist
            members={candidates}
            selectedIds={field.value}
            onChange={field.onChange}
          />
        )}
      />
      {candidates.length > 0 && (
        <Footnote>{t(isNew ? 'group.privacyHint' : 'details.addPeopleHint')}</Footnote>
      )}
    </EditorShell>
  );
}
