import { Chip, ChipRow } from '@src/ui';

interface Props {
  currencies: readonly string[];
  value: string;
  onChange: (currency: string) => void;
}

/** Chooses among the currencies in use. With only one, nothing is drawn. */
export function CurrencyChips({ currencies, value, onChange }: Props) {
  if (currencies.length < 2) return null;
  return (
    <ChipRow>
      {currencies.map((code) => (
        <Chip
          key={code}
          role="radio"
          label={code}
          isSelected={code === value}
          onPress={() => onChange(code)}
        />
      ))}
    </ChipRow>
  );
}
