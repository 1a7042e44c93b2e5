import { useFormat } from '@src/i18n';

import { PickerChip, type PickerChipProps } from './PickerChip';

/** Shows and picks a time of day. Its value is 'HH:mm'. */
export function TimeChip(props: PickerChipProps) {
  const { formatTime } = useFormat();
  return <PickerChip mode="time" formattedValue={formatTime(props.value)} {...props} />;
}
