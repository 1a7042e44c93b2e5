import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '@src/navigation/routes';
import { CardGroup, ListRow } from '@src/ui';

import { SignOutRow } from './SignOutRow';

/** The cards that end More and Account: privacy, export, sign-out and account deletion. */
export function DataRows() {
  const { t } = useTranslation('settings');
  const navigation = useAppNavigation();
  return (
    <>
      <CardGroup>
        <ListRow
          icon="shield-checkmark-outline"
          title={t('privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <ListRow
          icon="download-outline"
          title={t('export.title')}
          onPress={() => navigation.navigate('Export')}
        />
      </CardGroup>
      <CardGroup>
        <SignOutRow />
        <ListRow
          isDestructive
          icon="trash-outline"
          title={t('deletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </CardGroup>
    </>
  );
}
