import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { COVER_PRESET_COUNT } from '@domain/spaces';
import { CoverArt, Touchable } from '@src/ui';

interface Props {
  /** Null while a photo is the cover. */
  value: number | null;
  onChange: (preset: number) => void;
}

/** The drawn covers, three to a row. */
export function CoverPicker({ value, onChange }: Props) {
  const { t } = useTranslation('spaces');
  return (
    <View role="radiogroup" aria-label={t('create.cover')} className="-m-0.5 flex-row flex-wrap">
      {Array.from({ length: COVER_PRESET_COUNT }, (_, preset) => (
        <Touchable
          key={preset}
          role="radio"
          aria-checked={preset === value}
          aria-label={t('create.coverOption', { number: preset + 1 })}
          onPress={() => onChange(preset)}
          className="w-1/3 p-0.5"
        >
          <View
            className={`rounded-button border-2 p-0.5 ${preset === value ? 'border-primary' : 'border-transparent'}`}
          >
            <CoverArt preset={preset} className="h-16 rounded-tile" />
          </View>
        </Touchable>
      ))}
    </View>
  );
}
