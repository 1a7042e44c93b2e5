import type { DatePicker, DatePickerDialogProps } from '@src/adapters/datePicker';
import { spacing, useTheme } from '@src/theme';
import { PickerSheet } from '@src/ui/PickerSheet';

function BrowserDialog(props: DatePickerDialogProps) {
  const { colors, radii, typography } = useTheme();
  return (
    <PickerSheet
      {...props}
      renderPicker={(draft, setDraft) => (
        <input
          type={props.mode}
          aria-label={props.title}
          value={draft}
          min={props.minimumDate}
          max={props.maximumDate}
          onChange={(event) => setDraft(event.target.value)}
          style={{
            padding: spacing.lg,
            border: `1px solid ${colors.border}`,
            borderRadius: radii.button,
            background: colors.surface,
            color: colors.text,
            fontFamily: typography.body.fontFamily,
            fontSize: typography.barTitle.fontSize,
          }}
        />
      )}
    />
  );
}

/** The browser's own date or time input, in a sheet. */
export const previewDatePicker: DatePicker = { Dialog: BrowserDialog };
