import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';

import { showSnackbar } from '@src/ui';

/** Returns a function that puts text on the clipboard and says so. */
export function useCopyText(): (text: string) => Promise<void> {
  const { t } = useTranslation();
  return async (text) => {
    if (await setStringAsync(text)) showSnackbar({ message: t('states.copied') });
  };
}
