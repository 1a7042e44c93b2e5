import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@src/ui';

export type StepDirection = 'previous' | 'next';

interface Props {
  direction: StepDirection;
  onPress: () => void;
}

/** The visible alternative to swiping, at one side of the viewer. */
export function StepButton({ direction, onPress }: Props) {
  const { t } = useTranslation('media');
  const isNext = direction === 'next';
  return (
    <View
      className={`absolute top-1/2 -mt-[22px] rounded-full bg-scrim ${isNext ? 'right-2' : 'left-2'}`}
    >
      <IconButton
        icon={isNext ? 'chevron-forward' : 'chevron-back'}
        variant="plain"
        tone="inverse"
        label={t(`viewer.${direction}`)}
        onPress={onPress}
      />
    </View>
  );
}
