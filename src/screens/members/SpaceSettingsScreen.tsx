import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatInviteCode } from '@domain/invitations';
import { CurrencyList } from '@src/components/ledger/editor/CurrencyList';
import { LeaveSpaceRow } from '@src/components/members/LeaveSpaceRow';
import { SpaceCover } from '@src/components/spaces/SpaceCover';
import { SyncBanner } from '@src/components/sync/SyncBanner';
import { useSession } from '@src/hooks/auth/useSession';
import { useOnlineAction } from '@src/hooks/members/useOnlineAction';
import { useSpace } from '@src/hooks/spaces/useSpace';
import { useEnqueueMutation } from '@src/hooks/sync/useOutbox';
import { buildSpaceMutation } from '@src/lib/spaces/spaceMutations';
import type { ScreenProps } from '@src/navigation/routes';
import { BarHeader, Button, Card, CardGroup, Footnote, ListRow, Screen, Sheet } from '@src/ui';

/** The open space's name, cover, currency and code, which admins change, and the way out of it. */
export function SpaceSettingsScreen({ navigation }: ScreenProps<'SpaceSettings'>) {
  const { t } = useTranslation('members');
  const { api } = useSession();
  const { space, isAdmin } = useSpace();
  const enqueueMutation = useEnqueueMutation();
  const codeReplacement = useOnlineAction();
  const [isChoosingCurrency, setIsChoosingCurrency] = useState(false);

  function changeCurrency(currency: string) {
    setIsChoosingCurrency(false);
    if (currency !== space.currency) void enqueueMutation(buildSpaceMutation(space, { currency }));
  }

  function replaceCode() {
    void codeReplacement.runAction({
      confirmation: {
        title: t('settings.replaceCode.title'),
        message: t('settings.replaceCode.message'),
        confirmLabel: t('settings.replaceCode.confirm'),
        isDestructive: true,
      },
      sendRequest: () => api.sendRequest('replaceInviteCode', { path: { spaceId: space.id } }),
      successMessage: t('settings.replaceCode.done'),
    });
  }

  return (
    <Screen
      header={
        <>
          <BarHeader title={t('settings.title')} />
          <SyncBanner />
        </>
      }
    >
      <Card isPadded={false}>
        <SpaceCover space={space} className="h-36" />
        <ListRow
          isStrong
          title={space.name}
          subtitle={space.syncState === 'pending' ? t('settings.saving') : undefined}
          trailing={
            isAdmin && (
              <Button
                size="small"
                variant="tonal"
                icon="create-outline"
                label={t('settings.nameAndCover')}
                onPress={() => navigation.navigate('EditSpace')}
              />
            )
          }
        />
      </Card>
      <CardGroup>
        <ListRow
          icon="cash-outline"
          title={t('settings.currency')}
          value={space.currency}
          onPress={isAdmin ? () => setIsChoosingCurrency(true) : undefined}
        />
        <ListRow
          icon="qr-code-outline"
          title={t('settings.code')}
          value={formatInviteCode(space.inviteCode)}
          onPress={() => navigation.navigate('Invite')}
        />
        {isAdmin && (
          <ListRow
            icon="refresh-outline"
            title={t('settings.replaceCode.label')}
            subtitle={t('settings.replaceCode.hint')}
            hasChevron={false}
            isDisabled={codeReplacement.isPending}
            onPress={replaceCode}
          />
        )}
      </CardGroup>
      {!isAdmin && <Footnote>{t('settings.memberNote')}</Footnote>}
      <CardGroup className="mt-3">
        <LeaveSpaceRow />
      </CardGroup>
      <Sheet
        isVisible={isChoosingCurrency}
        isScrollable={false}
        title={t('settings.currency')}
        message={t('settings.currencyHint')}
        onClose={() => setIsChoosingCurrency(false)}
      >
        <CurrencyList value={space.currency} onSelect={changeCurrency} />
      </Sheet>
    </Screen>
  );
}
