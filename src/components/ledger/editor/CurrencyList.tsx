import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CURRENCY_CODES } from '@domain/currency';
import { useFormat } from '@src/i18n';
import { getCurrencyName } from '@src/models/ledger/formatMoney';
import { normalizeSearchText } from '@src/models/searchText';
import {
  CardGroupItem,
  EmptyState,
  getGroupPosition,
  LIST_CONTENT_STYLE,
  ListRow,
  SearchField,
} from '@src/ui';

const COMMON_CODES = ['CNY', 'USD', 'EUR', 'GBP', 'HKD', 'TWD', 'CAD', 'AUD', 'SGD', 'MYR', 'JPY'];

interface Props {
  value: string;
  onSelect: (currency: string) => void;
}

/** Every currency, searchable, with the selected and the common ones first. It fills a tall `Sheet`. */
export function CurrencyList({ value, onSelect }: Props) {
  const { t } = useTranslation('ledger');
  const { locale } = useFormat();
  const [query, setQuery] = useState('');
  const currencies = useMemo(
    () =>
      [...new Set([value, ...COMMON_CODES, ...CURRENCY_CODES])].map((code) => ({
        code,
        name: getCurrencyName(code, locale),
      })),
    [value, locale],
  );
  const searchText = normalizeSearchText(query).trim();
  const matches = currencies.filter(({ code, name }) =>
    normalizeSearchText(`${code} ${name}`).includes(searchText),
  );

  return (
    <>
      <View className="px-4 pb-3">
        <SearchField value={query} onChangeText={setQuery} placeholder={t('currency.search')} />
      </View>
      <FlashList
        data={matches}
        keyExtractor={({ code }) => code}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={LIST_CONTENT_STYLE}
        ListEmptyComponent={
          <EmptyState isCompact illustration="search" title={t('currency.noResults')} />
        }
        renderItem={({ item: { code, name }, index }) => (
          <CardGroupItem position={getGroupPosition(index, matches.length)}>
            <ListRow
              title={name}
              value={code}
              isChecked={code === value}
              onPress={() => onSelect(code)}
            />
          </CardGroupItem>
        )}
      />
    </>
  );
}
