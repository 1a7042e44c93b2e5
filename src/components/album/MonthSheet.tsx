import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { padNumber } from '@domain/local-date';
import { useFormat } from '@src/i18n';
import type { MonthCount } from '@src/models/album/albumRows';
import { Card, SectionHeader, Sheet, Text, Touchable } from '@src/ui';

const MONTH_NUMBERS = Array.from({ length: 12 }, (_, index) => index + 1);

interface Props {
  isVisible: boolean;
  /** Newest first. */
  months: MonthCount[];
  onSelect: (month: string) => void;
  onClose: () => void;
}

/** Each year of the album as twelve months, of which those with items can be chosen. */
export function MonthSheet({ months, onSelect, ...sheetProps }: Props) {
  const { t } = useTranslation('album');
  const { formatMonth, formatMonthYear } = useFormat();
  const countByMonth = new Map(months.map(({ month, itemCount }) => [month, itemCount]));
  const years = [...new Set(months.map(({ month }) => month.slice(0, 4)))];

  function renderMonth(year: string, monthNumber: number) {
    const month = `${year}-${padNumber(monthNumber)}`;
    const count = countByMonth.get(month) ?? 0;
    return (
      <View key={month} className="w-1/4 p-1">
        <Touchable
          aria-label={`${formatMonthYear(month)}, ${t('itemCount', { count })}`}
          isDisabled={count === 0}
          onPress={() => {
            sheetProps.onClose();
            onSelect(month);
          }}
          className={`min-h-11 items-center justify-center rounded-tile ${count > 0 ? 'bg-primary-tint' : ''}`}
        >
          <Text
            variant={count > 0 ? 'calloutStrong' : 'callout'}
            tone={count > 0 ? 'primary' : 'muted'}
          >
            {formatMonth(monthNumber, 'short')}
          </Text>
        </Touchable>
      </View>
    );
  }

  return (
    <Sheet {...sheetProps} title={t('jumpToMonth')}>
      {years.map((year) => (
        <View key={year}>
          <SectionHeader title={year} className="pb-2" />
          <Card isPadded={false} className="flex-row flex-wrap p-2">
            {MONTH_NUMBERS.map((monthNumber) => renderMonth(year, monthNumber))}
          </Card>
        </View>
      ))}
    </Sheet>
  );
}
