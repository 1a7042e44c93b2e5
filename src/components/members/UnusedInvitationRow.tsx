import { useTranslation } from 'react-i18next';

import { useSession } from '@src/hooks/auth/useSession';
import { useInvitationSentence } from '@src/hooks/members/useInvitationSentence';
import { useOnlineAction } from '@src/hooks/members/useOnlineAction';
import { useSpaceId } from '@src/hooks/spaces/useSpaceId';
import { useFormat } from '@src/i18n';
import type { Invitation } from '@src/lib/api/generated';
import { Button, IconTile, ListRow } from '@src/ui';

interface Props {
  invitation: Invitation;
}

/** A link or account-ID invitation that nobody has answered, which can still be revoked. */
export function UnusedInvitationRow({ invitation }: Props) {
  const { t } = useTranslation('members');
  const { formatShortDay } = useFormat();
  const { api } = useSession();
  const path = { spaceId: useSpaceId(), invitationId: invitation.id };
  const sentence = useInvitationSentence(invitation);
  const { runAction, isPending } = useOnlineAction();
  const { inviteeName, channel, expiresAt } = invitation;
  const title = inviteeName ? `${inviteeName} · ${sentence}` : sentence;

  function revokeInvitation() {
    void runAction({
      confirmation: {
        title: t('unused.revokeTitle'),
        message: t('unused.revokeMessage'),
        confirmLabel: t('unused.revoke'),
        isDestructive: true,
      },
      sendRequest: () => api.sendRequest('revokeInvitation', { path }),
    });
  }

  return (
    <ListRow
      leading={<IconTile icon={channel === 'link' ? 'link-outline' : 'id-card-outline'} />}
      title={title}
      subtitle={t('unused.expiry', { day: formatShortDay(expiresAt) })}
      trailing={
        <Button
          size="small"
          variant="secondary"
          label={t('unused.revoke')}
          accessibilityLabel={t('unused.revokeNamed', { title })}
          isLoading={isPending}
          onPress={revokeInvitation}
        />
      }
    />
  );
}
