import { useTranslation } from 'react-i18next';

import { usePeople } from '@src/hooks/tree/usePeople';
import { useTreeEdit } from '@src/hooks/tree/useTreeEdit';
import type { AgeComparison } from '@src/models/tree/kinshipSearch';
import { Card, Text } from '@src/ui';

import { ChipQuestion } from '../ChipQuestion';

interface Props {
  comparison: AgeComparison;
}

/** Asks who of two people is older, which decides a Chinese term. The answer can be changed. */
export function AgeOrderCard({ comparison: { subjectId, referenceId, age } }: Props) {
  const { t } = useTranslation('tree');
  const { getPerson } = usePeople();
  const applyTreeEdit = useTreeEdit();
  const reference = getPerson(referenceId);
  const subject = getPerson(subjectId);
  const olderIdByAge = { older: subjectId, younger: referenceId };

  return (
    <Card className={age ? '' : 'gap-1 border border-primary'}>
      <ChipQuestion
        title={t('profile.ageQuestion')}
        options={[
          { value: subjectId, label: subject?.name || (subject?.term ?? '') },
          { value: referenceId, label: reference?.shortLabel ?? '' },
        ]}
        value={age && olderIdByAge[age]}
        onSelect={(olderPersonId) =>
          applyTreeEdit({
            type: 'orderByAge',
            olderPersonId,
            youngerPersonId: olderPersonId === subjectId ? referenceId : subjectId,
          })
        }
      />
      {!age && (
        <Text variant="secondary" tone="muted">
          {t('profile.ageHint')}
        </Text>
      )}
    </Card>
  );
}
