import { useTranslation } from 'react-i18next';

import { formatInviteCode, formatInviteLink } from '@domain/invitations';
import { useAdapters } from '@src/adapters/AdaptersContext';
import { useSession } from '@src/hooks/auth/useSession';
import { useSpace } from '@src/hooks/spaces/useSpace';
import { usePeople } from '@src/hooks/tree/usePeople';
import type { Placement } from '@src/lib/api/generated';

import { useOnlineAction } from './useOnlineAction';

/** The open space's link and code, as text for the share sheet. */
export function useInviteSharing(placement: Placement | null) {
  const { t } = useTranslation('members');
  const { sharing } = useAdapters();
  const { api, userId } = useSession();
  const { space } = useSpace();
  const { viewer } = usePeople();
  const { runAction, isPending } = useOnlineAction();

  const names = { name: viewer?.name, space: space.name };
  const codeLink = formatInviteLink(api.apiUrl, {
    code: space.inviteCode,
    inviterId: userId,
    relationship: placement?.relationship,
    personId: placement?.personId ?? undefined,
  });

  async function shareNewLink(body: Placement) {
    const path = { spaceId: space.id };
    const { token } = await api.sendRequest('createInvitationLink', { path, body });
    const url = formatInviteLink(api.apiUrl, { token });
    await sharing.shareText(t('invite.linkMessage', { ...names, url }));
  }

  return {
    /** The code with the inviter and relationship, which the QR code holds. */
    codeLink,
    isCreatingLink: isPending,
    /** Each call makes a new link, since a link serves one person. */
    shareLink: (body: Placement) => runAction({ sendRequest: () => shareNewLink(body) }),
    shareCode: () =>
      sharing.shareText(
        t('invite.codeMessage', {
          ...names,
          code: formatInviteCode(space.inviteCode),
          url: codeLink,
        }),
      ),
  };
}
