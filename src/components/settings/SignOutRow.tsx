import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSignOut } from '@src/hooks/auth/useSignOut';
import { useUnsentChanges } from '@src/hooks/settings/useUnsentChanges';
import { useAppNavigation } from '@src/navigation/routes';
import { Banner, Button, ListRow, Sheet, showConfirmDialog } from '@src/ui';

/** Signs out after a confirmation. With unsent changes, it offers Send now, Stay or Discard. */
export function SignOutRow() {
  const { t } = useTranslation('settings');
  const navigation = useAppNavigation();
  const signOut = useSignOut();
  const { unsentCount, failedCount, sending } = useUnsentChanges();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  async function requestSignOut() {
    if (unsentCount > 0) return setIsSheetVisible(true);
    const isConfirmed = await showConfirmDialog({
      title: t('signOut.confirmTitle'),
      message: t('signOut.confirmMessage'),
      confirmLabel: t('signOut.title'),
    });
    if (isConfirmed) await signOut();
  }

  /** The reset also keeps a send that is still running from signing out when it ends. */
  function closeSheet() {
    setIsSheetVisible(false);
    sending.reset();
  }

  function sendAndSignOut() {
    sending.mutate(undefined, { onSuccess: (isOutboxEmpty) => isOutboxEmpty && signOut() });
  }

  function reviewRefusals() {
    closeSheet();
    navigation.navigate('UnsentChanges');
  }

  return (
    <>
      <ListRow
        icon="log-out-outline"
        title={t('signOut.title')}
        hasChevron={false}
        onPress={requestSignOut}
      />
      <Sheet
        isVisible={isSheetVisible}
        title={t('signOut.unsentTitle', { count: unsentCount })}
        message={t('signOut.unsentMessage')}
        onClose={closeSheet}
      >
        {failedCount > 0 ? (
          <Banner
            message={t('signOut.refused')}
            action={{ label: t('signOut.review'), onPress: reviewRefusals }}
          />
        ) : (
          (sending.isError || sending.data === false) && (
            <Banner variant="danger" message={t('signOut.stillUnsent')} />
          )
        )}
        <Button
          label={t('signOut.sendNow')}
          isLoading={sending.isPending}
          onPress={sendAndSignOut}
        />
        <Button variant="secondary" label={t('signOut.stay')} onPress={closeSheet} />
        <Button variant="dangerPlain" label={t('signOut.discard')} onPress={signOut} />
      </Sheet>
    </>
  );
}
