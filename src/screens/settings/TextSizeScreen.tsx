import { useTranslation } from 'react-i18next';

import { SampleMemoRow } from '@src/components/settings/SampleMemoRow';
import { usePreference } from '@src/hooks/usePreference';
import { updatePreferences } from '@src/store/preferences';
import { TEXT_SIZES } from '@src/theme';
import { BarHeader, CardGroup, Footnote, ListRow, Screen, SectionHeader } from '@src/ui';

/** Enlarges text on top of the system's own scale. */
export function TextSizeScreen() {
  const { t } = useTranslation('settings');
  const selectedSize = usePreference('textSize');
  return (
    <Screen header={<BarHeader title={t('textSize.title')} />}>
      <CardGroup>
        {TEXT_SIZES.map((textSize) => (
          <ListRow
            key={textSize}
            title={t(`textSize.names.${textSize}`)}
            isChecked={textSize === selectedSize}
            onPress={() => updatePreferences({ textSize })}
          />
        ))}
      </CardGroup>
      <Footnote>{t('textSize.hint')}</Footnote>
      <SectionHeader title={t('textSize.preview')} className="-mb-1 mt-1" />
      <SampleMemoRow />
    </Screen>
  );
}
