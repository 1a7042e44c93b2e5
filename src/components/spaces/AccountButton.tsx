import { useTranslation } from 'react-i18next';

import { useUser } from '@src/hooks/auth/useUser';
import { useOwnColorIndex } from '@src/hooks/spaces/useOwnColorIndex';
import { useAppNavigation } from '@src/navigation/routes';
import { Avatar, Touchable } from '@src/ui';

/** The user's avatar, which opens their account. */
export function AccountButton() {
  const { t } = useTranslation('spaces');
  const navigation = useAppNavigation();
  const user = useUser();
  const colorIndex = useOwnColorIndex();
  return (
    <Touchable aria-label={t('list.account')} onPress={() => navigation.navigate('Account')}>
      <Avatar name={user?.displayName ?? ''} colorIndex={colorIndex} size={44} />
    </Touchable>
  );
}
