import { useFormat } from '@src/i18n';

import { PickerChip, type PickerChipProps } from './PickerChip';

interface Props extends PickerChipProps {
  minimumDate?: string;
  maximumDate?: string;
}

/** Shows and picks a date. Its value and bounds are 'YYYY-MM-DD'. */
export function DateChip(props: Props) {
  const { formatShortDay } = useFormat();
  return <PickerChip mode="date" formattedValue={formatShortDay(props.value)} {...props} />;
}
