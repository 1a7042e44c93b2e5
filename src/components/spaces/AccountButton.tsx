import { useTranslation } from 'react-i18next';

import { UserAvatar } from '@src/components/settings/UserAvatar';
import { useUser } from '@src/hooks/auth/useUser';
import { useAppNavigation } from '@src/navigation/routes';
import { Avatar, Touchable } from '@src/ui';

const AVATAR_SIZE = 44;

/** The user's avatar, which opens their account. */
export function AccountButton() {
  const { t } = useTranslation('spaces');
  const navigation = useAppNavigation();
  const user = useUser();
  return (
    <Touchable aria-label={t('list.account')} onPress={() => navigation.navigate('Account')}>
      {user ? (
        <UserAvatar user={user} size={AVATAR_SIZE} />
      ) : (
        <Avatar name="" colorIndex={0} size={AVATAR_SIZE} />
      )}
    </Touchable>
  );
}
