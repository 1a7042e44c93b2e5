import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useWithdrawJoin } from '@src/hooks/members/useWithdrawJoin';
import type { OwnInvitation } from '@src/lib/api/generated';
import { useAppNavigation } from '@src/navigation/routes';
import { Button, Card, IconTile, ListRow } from '@src/ui';

const TILES = {
  pending: { icon: 'mail-open-outline', tone: 'primary' },
  awaitingApproval: { icon: 'hourglass-outline', tone: 'amber' },
  rejected: { icon: 'close-circle-outline', tone: 'muted' },
} as const;

interface Props {
  invitation: OwnInvitation;
}

/** On the Space list: an invitation to the user, or their request to join. */
export function OwnInvitationCard({ invitation }: Props) {
  const { t } = useTranslation('members');
  const navigation = useAppNavigation();
  const { withdrawJoin, isPending } = useWithdrawJoin();
  const { id, status, spaceName, inviterName } = invitation;
  const openInvitation = () =>
    navigation.navigate('JoinConfirm', { joinKey: { invitationId: id } });

  return (
    <Card isPadded={false}>
      <ListRow
        leading={<IconTile {...TILES[status]} />}
        title={spaceName}
        subtitle={t(`own.${status}`, { name: inviterName })}
        onPress={status === 'pending' ? undefined : openInvitation}
      />
      {status === 'pending' && (
        <View className="flex-row gap-2 px-3.5 pb-2.5">
          <Button
            size="small"
            variant="secondary"
            className="flex-1"
            label={t('withdraw.pending.label')}
            isLoading={isPending}
            onPress={() => void withdrawJoin(invitation)}
          />
          <Button
            size="small"
            className="flex-1"
            label={t('own.accept')}
            onPress={openInvitation}
          />
        </View>
      )}
    </Card>
  );
}
