import { useTranslation } from 'react-i18next';

import { addDays, parseDateParts, toEpochDay } from '@domain/local-date';
import { useBirthdays } from '@src/hooks/tree/useBirthdays';
import { useBirthdayText } from '@src/hooks/tree/useBirthdayText';
import { useToday } from '@src/hooks/useClock';
import { useFormat, useLanguage } from '@src/i18n';
import { getBirthday, MAX_DAYS_BETWEEN_BIRTHDAYS } from '@src/models/tree/birthdays';
import { ADD_BUTTON_CLEARANCE, Card, IconTile, ListRow } from '@src/ui';

interface Props {
  onPersonPress: (personId: string) => void;
}

/** The family's next birthday, beside the add button. Without any birthday it draws nothing. */
export function NextBirthdayCard({ onPersonPress }: Props) {
  const { t } = useTranslation('tree');
  const language = useLanguage();
  const { formatMonthDay, getRelativeDayName } = useFormat();
  const { formatBirthday } = useBirthdayText();
  const today = useToday();
  const [next] = useBirthdays(today, addDays(today, MAX_DAYS_BETWEEN_BIRTHDAYS));
  if (!next) return null;

  const { month, day } = parseDateParts(next.date);
  const birthday = getBirthday(next.person);
  const dateText =
    birthday?.isLunar && language !== 'en' ? formatBirthday(birthday) : formatMonthDay(month, day);
  const countdown =
    getRelativeDayName(next.date) ??
    t('birthday.countdown', { count: toEpochDay(next.date) - toEpochDay(today) });

  return (
    <Card
      isPadded={false}
      className="absolute bottom-3.5 left-4"
      style={{ right: ADD_BUTTON_CLEARANCE }}
    >
      <ListRow
        leading={<IconTile icon="gift-outline" tone="amber" />}
        title={next.title}
        titleLineCount={2}
        subtitle={`${countdown} · ${dateText}`}
        hasChevron={false}
        onPress={() => onPersonPress(next.person.id)}
      />
    </Card>
  );
}
