import { RowContent, type RowContentProps } from './RowContent';
import { Switch, type SwitchProps } from './Switch';

type Props = Omit<RowContentProps, 'value'> &
  Pick<SwitchProps, 'value' | 'onValueChange' | 'isDisabled'>;

/** A card row that is a switch as a whole, named by its title. */
export function SwitchRow({ value, onValueChange, isDisabled, ...contentProps }: Props) {
  return (
    <Switch
      label={contentProps.title}
      value={value}
      onValueChange={onValueChange}
      isDisabled={isDisabled}
      className="min-h-[50px] px-3.5 py-2.5"
    >
      <RowContent {...contentProps} />
    </Switch>
  );
}
