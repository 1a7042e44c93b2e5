import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSession } from '@src/hooks/auth/useSession';
import { useInvitationSentence } from '@src/hooks/members/useInvitationSentence';
import { useOnlineAction } from '@src/hooks/members/useOnlineAction';
import { useSpace } from '@src/hooks/spaces/useSpace';
import { usePeople } from '@src/hooks/tree/usePeople';
import type { Invitation, Placement } from '@src/lib/api/generated';
import { Avatar, Button, Card, IconButton, ListRow, Sheet, Tag, Text } from '@src/ui';

import { PlacementForm } from './PlacementForm';

interface Props {
  request: Invitation;
}

/** Someone who waits to join. An admin can approve, correct their relationship, or reject. */
export function JoinRequestCard({ request }: Props) {
  const { t } = useTranslation('members');
  const { api } = useSession();
  const { space, isAdmin } = useSpace();
  const { getPerson, people } = usePeople();
  const sentence = useInvitationSentence(request);
  const approval = useOnlineAction();
  const rejection = useOnlineAction();
  const [isCorrecting, setIsCorrecting] = useState(false);
  const name = request.inviteeName ?? '';
  const person = getPerson(request.personId);
  const path = { spaceId: space.id, invitationId: request.id };

  function approveRequest(correction?: Placement) {
    setIsCorrecting(false);
    void approval.runAction({
      sendRequest: () => api.sendRequest('approveJoinRequest', { path, body: { correction } }),
      successMessage: t('request.approved', { name }),
    });
  }

  function rejectRequest() {
    void rejection.runAction({
      confirmation: {
        title: t('request.rejectTitle', { name }),
        message: t('request.rejectMessage'),
        confirmLabel: t('request.reject'),
        isDestructive: true,
      },
      sendRequest: () => api.sendRequest('rejectJoinRequest', { path }),
    });
  }

  return (
    <Card isPadded={false}>
      <ListRow
        leading={<Avatar name={name} colorIndex={person?.colorIndex ?? people.length} />}
        title={name}
        subtitle={`${sentence} · ${t(`channels.${request.channel}`)}`}
        trailing={
          isAdmin ? (
            <IconButton
              icon="create-outline"
              variant="plain"
              tone="primary"
              label={t('request.correct', { name })}
              onPress={() => setIsCorrecting(true)}
            />
          ) : (
            <Tag label={t('request.waiting')} tone="amber" />
          )
        }
      />
      {person && (
        <Text variant="secondary" tone="muted" className="px-3.5 pb-2">
          {t('request.takesOver', { name: person.name })}
        </Text>
      )}
      {isAdmin && (
        <View className="flex-row gap-2 px-3.5 pb-2.5">
          <Button
            size="small"
            variant="secondary"
            className="flex-1"
            label={t('request.reject')}
            accessibilityLabel={t('request.rejectNamed', { name })}
            isLoading={rejection.isPending}
            isDisabled={approval.isPending}
            onPress={rejectRequest}
          />
          <Button
            size="small"
            className="flex-1"
            label={t('request.approve')}
            accessibilityLabel={t('request.approveNamed', { name })}
            isLoading={approval.isPending}
            isDisabled={rejection.isPending}
            onPress={() => approveRequest()}
          />
        </View>
      )}
      <Sheet
        isVisible={isCorrecting}
        title={t('request.correctTitle', { name })}
        onClose={() => setIsCorrecting(false)}
      >
        <PlacementForm request={request} onApprove={approveRequest} />
      </Sheet>
    </Card>
  );
}
