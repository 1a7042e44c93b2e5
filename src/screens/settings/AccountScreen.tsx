import { useTranslation } from 'react-i18next';

import { formatAccountId } from '@domain/invitations';
import { DataRows } from '@src/components/settings/DataRows';
import { PreferenceRows } from '@src/components/settings/PreferenceRows';
import { ProfilePhoto } from '@src/components/settings/ProfilePhoto';
import { useUser } from '@src/hooks/auth/useUser';
import { useCopyText } from '@src/hooks/useCopyText';
import type { ScreenProps } from '@src/navigation/routes';
import { BarHeader, Button, CardGroup, Footnote, ListRow, ListSkeleton, Screen } from '@src/ui';

/** The profile, and every setting that needs no open space. */
export function AccountScreen({ navigation }: ScreenProps<'Account'>) {
  const { t } = useTranslation(['settings', 'common']);
  const user = useUser();
  const copyText = useCopyText();

  return (
    <Screen header={<BarHeader title={t('account.title')} />}>
      {user ? (
        <>
          <ProfilePhoto user={user} />
          <CardGroup>
            <ListRow
              icon="person-outline"
              title={t('account.name')}
              value={user.displayName}
              onPress={() => navigation.navigate('NameEditor', { name: user.displayName })}
            />
            <ListRow icon="mail-outline" title={t('account.email')} subtitle={user.email} />
            <ListRow
              icon="id-card-outline"
              title={t('account.id')}
              subtitle={formatAccountId(user.accountId)}
              trailing={
                <Button
                  size="small"
                  variant="tonal"
                  label={t('common:actions.copy')}
                  accessibilityLabel={t('account.copyId')}
                  onPress={() => copyText(formatAccountId(user.accountId))}
                />
              }
            />
          </CardGroup>
          <Footnote>{t('account.idHint')}</Footnote>
        </>
      ) : (
        <ListSkeleton rowCount={3} />
      )}
      <PreferenceRows />
      <DataRows />
    </Screen>
  );
}
