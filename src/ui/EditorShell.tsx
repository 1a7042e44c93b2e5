import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BarHeader } from './BarHeader';
import { IconButton } from './IconButton';
import { Screen } from './Screen';
import { useDiscardGuard } from './useDiscardGuard';

interface Props {
  title: string;
  subtitle?: string;
  /** While true, leaving the screen asks whether to discard the input. */
  isDirty: boolean;
  /** Saves and navigates away. Until its promise settles, leaving does not ask. */
  onSave: () => unknown;
  /** Shows a spinner on the save button. While true, leaving does not ask. */
  isSaving?: boolean;
  isSaveDisabled?: boolean;
  /** The save button's screen-reader label; "Save" by default. */
  saveLabel?: string;
  footer?: ReactNode;
  children: ReactNode;
}

/** A full-screen form with close, title and save in its header. */
export function EditorShell({
  title,
  subtitle,
  isDirty,
  onSave,
  isSaving = false,
  isSaveDisabled,
  saveLabel,
  footer,
  children,
}: Props) {
  const { t } = useTranslation();
  const runUnguarded = useDiscardGuard(isDirty && !isSaving);
  const isSavePendingRef = useRef(false);

  function handleSave() {
    // A second tap can arrive before `isSaving` has rendered.
    if (isSavePendingRef.current) return;
    isSavePendingRef.current = true;
    void runUnguarded(onSave).finally(() => {
      isSavePendingRef.current = false;
    });
  }

  const saveButton = (
    <IconButton
      icon="checkmark"
      variant="primary"
      label={saveLabel ?? t('actions.save')}
      onPress={handleSave}
      isLoading={isSaving}
      isDisabled={isSaveDisabled}
    />
  );
  return (
    <Screen
      header={<BarHeader leading="close" title={title} subtitle={subtitle} action={saveButton} />}
      footer={footer}
    >
      {children}
    </Screen>
  );
}
