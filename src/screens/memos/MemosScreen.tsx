import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CalendarView } from '@src/components/memos/calendar/CalendarView';
import { AgendaView } from '@src/components/memos/list/AgendaView';
import { SpaceHeader } from '@src/components/spaces/SpaceHeader';
import { useAppNavigation } from '@src/navigation/routes';
import { IconButton } from '@src/ui';

/** The Memos tab, as a list or as a calendar. */
export function MemosScreen() {
  const { t } = useTranslation('memos');
  const navigation = useAppNavigation();
  const [isCalendar, setIsCalendar] = useState(false);

  const header = (
    <SpaceHeader
      title={t(isCalendar ? 'calendar.title' : 'title')}
      actions={
        <>
          <IconButton
            icon="search-outline"
            label={t('search.title')}
            onPress={() => navigation.navigate('MemoSearch')}
          />
          <IconButton
            icon={isCalendar ? 'list-outline' : 'calendar-outline'}
            label={t(isCalendar ? 'showList' : 'showCalendar')}
            onPress={() => setIsCalendar(!isCalendar)}
          />
        </>
      }
    />
  );
  return isCalendar ? <CalendarView header={header} /> : <AgendaView header={header} />;
}
