import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { STEP_TYPES, type StepType } from '@domain/tree/kin-path';
import { usePeople } from '@src/hooks/tree/usePeople';
import { useTreeEdit } from '@src/hooks/tree/useTreeEdit';
import { listDirectRelatives } from '@src/models/tree/directRelatives';
import type { Relative } from '@src/models/tree/familyDirectory';
import { useAppNavigation } from '@src/navigation/routes';
import { ActionSheet, CardGroup, ListRow } from '@src/ui';

import { PersonListSheet } from '../PersonListSheet';

interface Props {
  person: Relative;
}

/** Adds a new relative of a person, or links them to someone who is already in the tree. */
export function LinkActions({ person }: Props) {
  const { t } = useTranslation('tree');
  const navigation = useAppNavigation();
  const { people, directory } = usePeople();
  const applyTreeEdit = useTreeEdit();
  const [isStepSheetVisible, setIsStepSheetVisible] = useState(false);
  const [step, setStep] = useState<StepType | null>(null);

  const excludedIds = [
    person.id,
    ...listDirectRelatives(directory, person.id).map((relative) => relative.person.id),
  ];
  const candidates = people.filter(({ id }) => !excludedIds.includes(id));

  return (
    <>
      <CardGroup>
        <ListRow
          icon="person-add-outline"
          title={
            person.isViewer
              ? t('addRelative')
              : t('profile.addTheirRelative', { name: person.name || person.term })
          }
          onPress={() => navigation.navigate('NewRelative', { anchorPersonId: person.id })}
        />
        {candidates.length > 0 && (
          <ListRow
            icon="link-outline"
            title={t('profile.link')}
            onPress={() => setIsStepSheetVisible(true)}
          />
        )}
      </CardGroup>
      <ActionSheet
        isVisible={isStepSheetVisible}
        title={t('profile.link')}
        actions={STEP_TYPES.map((option) => ({
          label: t(`profile.linkSteps.${option}`),
          onPress: () => setStep(option),
        }))}
        onClose={() => setIsStepSheetVisible(false)}
      />
      <PersonListSheet
        isVisible={step !== null}
        title={step ? t(`profile.linkSteps.${step}`) : ''}
        people={candidates}
        onSelect={(personId) =>
          step && applyTreeEdit({ type: 'link', personId, link: { step, personId: person.id } })
        }
        onClose={() => setStep(null)}
      />
    </>
  );
}
