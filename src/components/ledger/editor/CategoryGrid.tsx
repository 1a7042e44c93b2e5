import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { LEDGER_CATEGORIES, type LedgerCategory } from '@domain/ledger';
import { CATEGORY_STYLES } from '@src/models/ledger/categories';
import { useFontScale, useTheme } from '@src/theme';
import { Card, Icon, Text, Touchable } from '@src/ui';

interface Props {
  value: LedgerCategory;
  onChange: (category: LedgerCategory) => void;
}

/** The window's width, at the standard text size, that fits four labels on a line. */
const MIN_FOUR_COLUMN_WIDTH = 320;

/** Every category at once, so that choosing one takes a single tap. */
export function CategoryGrid({ value, onChange }: Props) {
  const { t } = useTranslation('ledger');
  const { accents } = useTheme();
  const isNarrow = useWindowDimensions().width / useFontScale() < MIN_FOUR_COLUMN_WIDTH;
  return (
    <Card isPadded={false}>
      <View
        role="radiogroup"
        aria-label={t('columns.category')}
        className="flex-row flex-wrap px-1.5 py-2"
      >
        {LEDGER_CATEGORIES.map((category) => {
          const { icon, tone } = CATEGORY_STYLES[category];
          const isSelected = category === value;
          const label = t(`categories.${category}`);
          return (
            <Touchable
              key={category}
              role="radio"
              aria-label={label}
              aria-checked={isSelected}
              onPress={() => onChange(category)}
              className={`items-center gap-1 py-1.5 ${isNarrow ? 'w-1/3' : 'w-1/4'}`}
            >
              <View
                className="h-10 w-10 items-center justify-center rounded-tile"
                style={{ backgroundColor: accents[tone][isSelected ? 'color' : 'tint'] }}
              >
                <Icon name={icon} tone={isSelected ? 'inverse' : tone} />
              </View>
              <Text
                variant={isSelected ? 'secondaryStrong' : 'secondary'}
                tone={isSelected ? 'default' : 'muted'}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Card>
  );
}
