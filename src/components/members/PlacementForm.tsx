import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isSameRelationship } from '@domain/invitations';
import { getRelationshipPath } from '@domain/tree/relationship';
import { listPeopleAtPath } from '@domain/tree/tree-edits';
import { ChipQuestion } from '@src/components/tree/ChipQuestion';
import { RelationshipPicker } from '@src/components/tree/RelationshipPicker';
import { usePeople } from '@src/hooks/tree/usePeople';
import type { Invitation, Placement, Relationship } from '@src/lib/api/generated';
import { Button, Card } from '@src/ui';

interface Props {
  request: Invitation;
  onApprove: (correction: Placement) => void;
}

/** Lets the approver correct an applicant's relationship, and give them a profile already in the tree. */
export function PlacementForm({ request, onApprove }: Props) {
  const { t } = useTranslation(['members', 'tree']);
  const { directory, getPerson } = usePeople();
  const [relationship, setRelationship] = useState(request.relationship);
  const [personId, setPersonId] = useState(request.personId ?? undefined);
  const anchor = getPerson(request.anchorPersonId);
  const candidates = listPeopleAtPath(
    directory.graph,
    request.anchorPersonId,
    getRelationshipPath(relationship),
  ).filter(({ userId, isDeceased, isPlaceholder }) => !userId && !isDeceased && !isPlaceholder);

  function changeRelationship(newRelationship: Relationship) {
    if (!isSameRelationship(relationship, newRelationship)) setPersonId(undefined);
    setRelationship(newRelationship);
  }

  return (
    <>
      <RelationshipPicker
        value={relationship}
        onChange={changeRelationship}
        title={
          anchor?.isViewer
            ? undefined
            : t('tree:relationship.titleFor', { name: anchor?.spokenName })
        }
        anchor={{ directory, personId: request.anchorPersonId }}
      />
      {candidates.length > 0 && (
        <Card>
          <ChipQuestion
            title={t('request.existingPerson')}
            options={[
              ...candidates.map(({ id, name }) => ({ value: id, label: name })),
              { value: undefined, label: t('request.noExistingPerson') },
            ]}
            value={personId}
            onSelect={setPersonId}
          />
        </Card>
      )}
      <Button label={t('request.approve')} onPress={() => onApprove({ relationship, personId })} />
    </>
  );
}
