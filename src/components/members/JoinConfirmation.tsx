import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RelationshipPicker } from '@src/components/tree/RelationshipPicker';
import { useLanguage } from '@src/i18n';
import { getErrorMessage } from '@src/lib/api/errorMessage';
import type { JoinPreview, Relationship } from '@src/lib/api/generated';
import { Banner, Button, Text } from '@src/ui';

import { JoinCoverLayout } from './JoinCoverLayout';
import { RelationshipCard } from './RelationshipCard';

interface Props {
  preview: JoinPreview;
  isConfirming: boolean;
  /** Why the last confirmation failed. */
  error: Error | null;
  onConfirm: (relationship: Relationship) => void;
}

/** Shows the space and the proposed relationship, for the invitee to confirm, correct or state. */
export function JoinConfirmation({ preview, isConfirming, error, onConfirm }: Props) {
  const { t } = useTranslation(['members', 'tree']);
  const { spaceName, anchor, hasInviter, needsApproval } = preview;
  const nameInSentence = useLanguage() === 'en' ? spaceName.replace(/^The /, 'the ') : spaceName;
  const [relationship, setRelationship] = useState(preview.relationship);
  const [isChoosing, setIsChoosing] = useState(!relationship);
  const [wasSubmitted, setWasSubmitted] = useState(false);

  function submitForm() {
    setWasSubmitted(true);
    if (relationship) onConfirm(relationship);
  }

  return (
    <JoinCoverLayout
      preview={preview}
      title={t('confirm.title', { space: nameInSentence })}
      subtitle={t(hasInviter ? 'confirm.invitedBy' : 'confirm.createdBy', { name: anchor.name })}
      footer={
        <>
          {error && <Banner variant="danger" message={getErrorMessage(error)} />}
          <Button
            label={t(needsApproval ? 'confirm.request' : 'confirm.join')}
            isLoading={isConfirming}
            onPress={submitForm}
          />
        </>
      }
    >
      {relationship && !isChoosing ? (
        <RelationshipCard anchor={anchor} relationship={relationship} icon="heart-outline">
          <Button
            size="small"
            variant="secondary"
            icon="create-outline"
            label={t('confirm.correct')}
            onPress={() => setIsChoosing(true)}
          />
        </RelationshipCard>
      ) : (
        <RelationshipPicker
          title={t('confirm.pickerTitle', { name: anchor.name })}
          value={relationship}
          onChange={setRelationship}
          error={wasSubmitted && !relationship ? t('tree:relationship.required') : null}
        />
      )}
      <Text variant="secondary" tone="muted" className="px-4 pt-1 text-center">
        {t(needsApproval ? 'confirm.approvalNote' : 'confirm.sharingNote')}
      </Text>
    </JoinCoverLayout>
  );
}
