import type { ReactNode } from 'react';

import { CardGroup } from './CardGroup';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface SheetOption<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
  leading?: ReactNode;
  isDisabled?: boolean;
}

interface Props<Value> {
  isVisible: boolean;
  title: string;
  message?: string;
  options: readonly SheetOption<Value>[];
  /** The value of the checked option. */
  value?: Value | null;
  onSelect: (value: Value) => void;
  /** Also called after `onSelect`. */
  onClose: () => void;
}

/** A sheet for choosing one of a short list of options. */
export function OptionSheet<Value extends string | number | null>({
  options,
  value,
  onSelect,
  ...sheetProps
}: Props<Value>) {
  return (
    <Sheet {...sheetProps}>
      <CardGroup>
        {options.map((option) => (
          <ListRow
            key={String(option.value)}
            title={option.label}
            subtitle={option.description}
            icon={option.icon}
            leading={option.leading}
            isDisabled={option.isDisabled}
            isChecked={option.value === value}
            onPress={() => {
              onSelect(option.value);
              sheetProps.onClose();
            }}
          />
        ))}
      </CardGroup>
    </Sheet>
  );
}
