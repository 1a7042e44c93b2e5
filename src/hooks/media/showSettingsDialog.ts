import { Linking } from 'react-native';

import { i18n } from '@src/i18n';
import { showConfirmDialog } from '@src/ui';

/** Explains a denied permission, with a button that opens the system's settings. */
export async function showSettingsDialog(
  reason: 'cameraDenied' | 'libraryDenied' | 'microphoneDenied',
): Promise<void> {
  const isConfirmed = await showConfirmDialog({
    title: i18n.t(`media:${reason}.title`),
    message: i18n.t(`media:${reason}.message`),
    confirmLabel: i18n.t('common:actions.openSettings'),
  });
  if (isConfirmed) await Linking.openSettings();
}
