import { useTranslation } from 'react-i18next';

import { getKindByKey } from '@src/models/memos/memoKinds';
import { useAppNavigation } from '@src/navigation/routes';
import { getAccentName } from '@src/theme';
import { Chip, ChipRow, EmptyState } from '@src/ui';

const STARTER_KIND_KEYS = ['medicine', 'schoolRun', 'familyMeal'] as const;

interface Props {
  isCompact?: boolean;
}

/** Invites the first memo, with three common kinds to start from. */
export function FirstMemoPrompt({ isCompact }: Props) {
  const { t } = useTranslation('memos');
  const navigation = useAppNavigation();
  return (
    <EmptyState
      isCompact={isCompact}
      illustration="memos"
      title={t('empty.all.title')}
      message={t('empty.all.message')}
      action={{ label: t('add'), icon: 'add', onPress: () => navigation.navigate('MemoEditor') }}
    >
      <ChipRow className="justify-center">
        {STARTER_KIND_KEYS.map((key) => {
          const { id, icon, colorIndex } = getKindByKey(key);
          return (
            <Chip
              key={key}
              label={t(`empty.starters.${key}`)}
              icon={icon}
              iconTone={getAccentName(colorIndex)}
              onPress={() => navigation.navigate('MemoEditor', { kind: id })}
            />
          );
        })}
      </ChipRow>
    </EmptyState>
  );
}
