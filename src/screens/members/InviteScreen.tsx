import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountInviteForm } from '@src/components/members/AccountInviteForm';
import { ConnectionBanner } from '@src/components/members/ConnectionBanner';
import { InviteCodeCard } from '@src/components/members/InviteCodeCard';
import { PlanFullBanner } from '@src/components/members/PlanFullBanner';
import { PersonRow } from '@src/components/tree/PersonRow';
import { RelationshipPicker } from '@src/components/tree/RelationshipPicker';
import { useInvitations } from '@src/hooks/members/useInvitations';
import { useInviteSharing } from '@src/hooks/members/useInviteSharing';
import { useSpace } from '@src/hooks/spaces/useSpace';
import { usePeople } from '@src/hooks/tree/usePeople';
import type { Placement, Relationship } from '@src/lib/api/generated';
import { getRelationshipFromPath } from '@src/models/members/relationshipFromPath';
import type { ScreenProps } from '@src/navigation/routes';
import {
  BarHeader,
  Button,
  CardGroup,
  Footnote,
  IconTile,
  ListRow,
  ListSkeleton,
  Screen,
  Sheet,
  showSnackbar,
} from '@src/ui';

/** The ways to invite one relative: a link, the space's code and QR code, and an account ID. */
export function InviteScreen({ navigation, route }: ScreenProps<'Invite'>) {
  const { t } = useTranslation(['members', 'tree', 'common']);
  const { space, member, isAdmin } = useSpace();
  const { directory, getPerson, isLoading } = usePeople();
  const { requests, unusedInvitations } = useInvitations();
  const [relationship, setRelationship] = useState<Relationship | null>(null);
  const [isRelationshipMissing, setIsRelationshipMissing] = useState(false);
  const [isAccountSheetVisible, setIsAccountSheetVisible] = useState(false);

  const person = getPerson(route.params?.personId);
  const placement: Placement | null = person
    ? { relationship: getRelationshipFromPath(person.kinship?.path), personId: person.id }
    : relationship && { relationship };
  const { codeLink, isCreatingLink, shareLink, shareCode } = useInviteSharing(placement);
  const showMembers = () => navigation.popTo('Members');

  /** The picker may be scrolled out of view, so a snackbar repeats its error. */
  function runWithPlacement(sendInvitation: (chosenPlacement: Placement) => unknown) {
    setIsRelationshipMissing(!placement);
    if (placement) sendInvitation(placement);
    else showSnackbar({ message: t('invite.relationshipFirst') });
  }

  const header = <BarHeader leading="close" title={t('invite.title')} />;
  if (isLoading)
    return (
      <Screen header={header}>
        <ListSkeleton rowCount={2} hasHero />
      </Screen>
    );

  return (
    <Screen header={header}>
      <ConnectionBanner />
      <PlanFullBanner />
      {person ? (
        <CardGroup>
          <PersonRow person={person} subtitle={t('invite.takesOver', { term: person.term })} />
        </CardGroup>
      ) : (
        <RelationshipPicker
          value={relationship}
          onChange={setRelationship}
          anchor={{ directory, personId: member.personId }}
          error={isRelationshipMissing && !placement ? t('tree:relationship.required') : null}
        />
      )}
      <CardGroup>
        <ListRow
          leading={<IconTile icon="link-outline" />}
          title={t('invite.link')}
          subtitle={t('invite.linkHint')}
          trailing={
            <Button
              size="small"
              icon="share-outline"
              label={t('common:actions.share')}
              accessibilityLabel={t('invite.shareLink')}
              isLoading={isCreatingLink}
              onPress={() => runWithPlacement(shareLink)}
            />
          }
        />
      </CardGroup>
      <InviteCodeCard
        code={space.inviteCode}
        link={codeLink}
        onShare={() => runWithPlacement(shareCode)}
      />
      <CardGroup>
        <ListRow
          icon="id-card-outline"
          title={t('account.title')}
          onPress={() => runWithPlacement(() => setIsAccountSheetVisible(true))}
        />
        {requests.length > 0 && (
          <ListRow
            icon="hourglass-outline"
            title={t('list.waiting')}
            value={String(requests.length)}
            onPress={showMembers}
          />
        )}
        {unusedInvitations.length > 0 && (
          <ListRow
            icon="paper-plane-outline"
            title={t('list.unused')}
            value={String(unusedInvitations.length)}
            onPress={showMembers}
          />
        )}
      </CardGroup>
      {!isAdmin && <Footnote>{t('invite.approvalNote')}</Footnote>}
      <Sheet
        isVisible={isAccountSheetVisible}
        title={t('account.title')}
        onClose={() => setIsAccountSheetVisible(false)}
      >
        {placement && (
          <AccountInviteForm placement={placement} onSent={() => setIsAccountSheetVisible(false)} />
        )}
      </Sheet>
    </Screen>
  );
}
