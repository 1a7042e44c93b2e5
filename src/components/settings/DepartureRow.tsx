import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PersonAvatar } from '@src/components/tree/PersonAvatar';
import type { SpaceDeparture } from '@src/lib/api/generated';
import { IconTile, ListRow, OptionSheet } from '@src/ui';

const OUTCOME_TILES = {
  delete: { icon: 'trash-outline', tone: 'danger' },
  transfer: { icon: 'key-outline', tone: 'amber' },
  leave: { icon: 'exit-outline', tone: 'blue' },
} as const;

interface Props {
  departure: SpaceDeparture;
  successorId: string | undefined;
  onSelectSuccessor: (userId: string) => void;
}

/** What deleting the account does to one space. A creator chooses their successor here. */
export function DepartureRow({ departure, successorId, onSelectSuccessor }: Props) {
  const { t } = useTranslation('settings');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { name, outcome, candidates } = departure;
  const successor = candidates.find(({ userId }) => userId === successorId);
  return (
    <>
      <ListRow
        leading={<IconTile {...OUTCOME_TILES[outcome]} />}
        title={name}
        subtitle={
          successor
            ? t('deletion.successor', { name: successor.name })
            : t(`deletion.outcomes.${outcome}`)
        }
        onPress={outcome === 'transfer' ? () => setIsSheetVisible(true) : undefined}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        title={t('deletion.successorTitle', { space: name })}
        message={t('deletion.successorMessage')}
        options={candidates.map((candidate) => ({
          value: candidate.userId,
          label: candidate.name,
          leading: <PersonAvatar person={candidate} size={34} />,
        }))}
        value={successorId}
        onSelect={onSelectSuccessor}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
