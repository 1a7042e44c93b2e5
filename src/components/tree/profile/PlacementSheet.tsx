import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Relationship } from '@domain/tree/relationship';
import { useSpace } from '@src/hooks/spaces/useSpace';
import { usePeople } from '@src/hooks/tree/usePeople';
import { useTreeActions } from '@src/hooks/tree/useTreeActions';
import { getErrorMessage } from '@src/lib/api/errorMessage';
import type { Relative } from '@src/models/tree/familyDirectory';
import { Button, Sheet } from '@src/ui';

import { RelationshipPicker } from '../RelationshipPicker';

interface Props {
  isVisible: boolean;
  person: Relative;
  onClose: () => void;
}

/** Links a person who is not yet connected to the viewer, by their relationship to the viewer. */
export function PlacementSheet({ isVisible, person, onClose }: Props) {
  const { t } = useTranslation(['tree', 'common']);
  const { directory } = usePeople();
  const anchorPersonId = useSpace().member.personId;
  const { editTree } = useTreeActions();
  const [relationship, setRelationship] = useState<Relationship | null>(null);
  const [error, setError] = useState<string | null>(null);

  function placePerson() {
    if (!relationship) return setError(t('relationship.required'));
    editTree({ type: 'place', personId: person.id, anchorPersonId, relationship }).then(
      onClose,
      (reason: unknown) => setError(getErrorMessage(reason)),
    );
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={person.name}
      footer={<Button label={t('common:actions.save')} onPress={placePerson} />}
      onClose={onClose}
    >
      <RelationshipPicker
        anchor={{ directory, personId: anchorPersonId }}
        value={relationship}
        error={error}
        onChange={(nextRelationship) => {
          setRelationship(nextRelationship);
          setError(null);
        }}
      />
    </Sheet>
  );
}
