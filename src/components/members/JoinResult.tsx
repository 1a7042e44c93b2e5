import { useTranslation } from 'react-i18next';

import type { JoinOutcome } from '@src/hooks/members/useJoin';
import { useWithdrawJoin } from '@src/hooks/members/useWithdrawJoin';
import type { JoinPreview } from '@src/lib/api/generated';
import { useAppNavigation } from '@src/navigation/routes';
import { openSpace } from '@src/store/navigationRequest';
import { BarHeader, Button, EmptyState, Screen, type IllustrationName } from '@src/ui';

import { JoinCoverLayout } from './JoinCoverLayout';
import { RelationshipCard } from './RelationshipCard';

const ILLUSTRATIONS: Record<JoinOutcome, IllustrationName> = {
  joined: 'tree',
  alreadyMember: 'spaces',
  awaitingApproval: 'waiting',
  rejected: 'sprout',
  EXPIRED: 'waiting',
  ALREADY_USED: 'invitation',
  REVOKED: 'invitation',
  PLAN_FULL: 'spaces',
  INVITATION_NOT_FOUND: 'search',
};

interface Props {
  outcome: JoinOutcome;
  /** Undefined when the lookup itself was refused. */
  preview: JoinPreview | undefined;
  /** Returns to the confirmation. */
  onRetry: () => void;
}

/** How an attempt to join ended, and what to do next. */
export function JoinResult({ outcome, preview, onRetry }: Props) {
  const { t } = useTranslation(['members', 'common']);
  const navigation = useAppNavigation();
  const { withdrawJoin, isPending } = useWithdrawJoin();
  const names = { space: preview?.spaceName, name: preview?.anchor.name };
  const title = t(`results.${outcome}.title`);
  const message = t(`results.${outcome}.message`, names);
  const showSpaceList = () => navigation.popTo('SpaceList');

  async function removeRequest(status: 'awaitingApproval' | 'rejected') {
    const { invitationId: id, spaceName = '' } = preview ?? {};
    if (id && (await withdrawJoin({ id, status, spaceName }))) showSpaceList();
  }

  function renderButtons() {
    switch (outcome) {
      case 'joined':
      case 'alreadyMember':
        return (
          <Button label={t('results.open')} onPress={() => preview && openSpace(preview.spaceId)} />
        );
      case 'awaitingApproval':
      case 'rejected':
        return (
          <>
            <Button label={t('common:actions.done')} onPress={showSpaceList} />
            <Button
              variant="plain"
              label={t(`withdraw.${outcome}.label`)}
              isLoading={isPending}
              onPress={() => void removeRequest(outcome)}
            />
          </>
        );
      case 'PLAN_FULL':
        return (
          <>
            <Button label={t('common:actions.done')} onPress={navigation.goBack} />
            <Button variant="plain" label={t('results.tryAgain')} onPress={onRetry} />
          </>
        );
      default:
        return (
          <Button label={t('results.enterAnother')} onPress={() => navigation.popTo('JoinSpace')} />
        );
    }
  }

  if (preview?.relationship && (outcome === 'joined' || outcome === 'awaitingApproval')) {
    return (
      <JoinCoverLayout preview={preview} title={title} subtitle={message} footer={renderButtons()}>
        <RelationshipCard
          anchor={preview.anchor}
          relationship={preview.relationship}
          icon={outcome === 'joined' ? 'heart' : 'hourglass-outline'}
        />
      </JoinCoverLayout>
    );
  }
  return (
    <Screen header={<BarHeader leading="close" />} footer={renderButtons()}>
      <EmptyState illustration={ILLUSTRATIONS[outcome]} title={title} message={message} />
    </Screen>
  );
}
