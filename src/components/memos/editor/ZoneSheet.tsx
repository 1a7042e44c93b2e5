import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';

import { convertInstantToLocal, isValidTimeZone } from '@domain/time-zone';
import { useTextContext } from '@src/hooks/memos/useTextContext';
import { useRecords } from '@src/hooks/sync/useRecords';
import { useClock } from '@src/hooks/useClock';
import { describeOtherTime } from '@src/models/memos/scheduleText';
import { getZoneCity, getZoneRegion, searchZones } from '@src/models/memos/timeZones';
import {
  CardGroupItem,
  EmptyState,
  getGroupPosition,
  LIST_CONTENT_STYLE,
  ListRow,
  SearchField,
  Sheet,
} from '@src/ui';

interface Props {
  isVisible: boolean;
  selectedZone: string;
  onSelect: (zone: string) => void;
  onClose: () => void;
}

/** A searchable list of cities, each with its current time. The family's come first. */
export function ZoneSheet({ isVisible, selectedZone, onSelect, onClose }: Props) {
  const context = useTextContext();
  const { t, language } = context;
  const { now, nowLocal, zone: deviceZone } = useClock();
  const familyZones = useRecords('member').data?.map((member) => member.timeZone) ?? [];
  const [query, setQuery] = useState('');
  const zones = isVisible ? searchZones(query, [selectedZone, deviceZone, ...familyZones]) : [];

  function closeSheet() {
    setQuery('');
    onClose();
  }

  function renderZone({ item: zone, index }: { item: string; index: number }) {
    // An old phone's zone database can lack a listed zone.
    const isSupported = isValidTimeZone(zone);
    const local = isSupported ? convertInstantToLocal(now, zone) : null;
    const city = getZoneCity(zone, language);
    const region = getZoneRegion(zone, language);
    return (
      <CardGroupItem position={getGroupPosition(index, zones.length)}>
        <ListRow
          title={city}
          subtitle={[
            region !== city && region,
            local && describeOtherTime(local, nowLocal, context),
          ]
            .filter(Boolean)
            .join(' · ')}
          isChecked={zone === selectedZone}
          isDisabled={!isSupported}
          onPress={() => {
            onSelect(zone);
            closeSheet();
          }}
        />
      </CardGroupItem>
    );
  }

  return (
    <Sheet isVisible={isVisible} title={t('editor.zone')} isScrollable={false} onClose={closeSheet}>
      <SearchField
        label={t('zonePicker.search')}
        value={query}
        onChangeText={setQuery}
        className="mx-4 mb-3"
      />
      <FlashList
        data={zones}
        keyExtractor={(zone) => zone}
        renderItem={renderZone}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={LIST_CONTENT_STYLE}
        ListEmptyComponent={
          <EmptyState
            isCompact
            illustration="search"
            title={t('zonePicker.noResultsTitle')}
            message={t('zonePicker.noResultsMessage')}
          />
        }
      />
    </Sheet>
  );
}
