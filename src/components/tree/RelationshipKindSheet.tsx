import { useTranslation } from 'react-i18next';

import type { RelationshipKind } from '@domain/tree/relationship';
import { Card, Sheet } from '@src/ui';

import { ChipQuestion } from './ChipQuestion';

const KIND_GROUPS = [
  {
    name: 'elders',
    kinds: [
      'grandmother',
      'grandfather',
      'aunt',
      'uncle',
      'motherInLaw',
      'fatherInLaw',
      'stepmother',
      'stepfather',
    ],
  },
  { name: 'peers', kinds: ['femaleCousin', 'maleCousin', 'sisterInLaw', 'brotherInLaw'] },
  {
    name: 'juniors',
    kinds: [
      'granddaughter',
      'grandson',
      'niece',
      'nephew',
      'daughterInLaw',
      'sonInLaw',
      'stepdaughter',
      'stepson',
    ],
  },
  { name: 'other', kinds: ['relative'] },
] as const;

interface Props {
  isVisible: boolean;
  value: RelationshipKind | undefined;
  onSelect: (kind: RelationshipKind) => void;
  /** Also called after `onSelect`. */
  onClose: () => void;
}

/** The relationships beyond the immediate family, by generation. */
export function RelationshipKindSheet({ isVisible, value, onSelect, onClose }: Props) {
  const { t } = useTranslation('tree');
  return (
    <Sheet isVisible={isVisible} title={t('relationship.moreTitle')} onClose={onClose}>
      {KIND_GROUPS.map(({ name, kinds }) => (
        <Card key={name}>
          <ChipQuestion<RelationshipKind>
            title={t(`relationship.groups.${name}`)}
            options={kinds.map((kind) => ({ value: kind, label: t(`relationship.kinds.${kind}`) }))}
            value={value}
            onSelect={(kind) => {
              onSelect(kind);
              onClose();
            }}
          />
        </Card>
      ))}
    </Sheet>
  );
}
