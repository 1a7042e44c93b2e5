import { useTranslation } from 'react-i18next';

import { ConnectionBanner } from '@src/components/members/ConnectionBanner';
import { JoinRequestCard } from '@src/components/members/JoinRequestCard';
import { MemberRow } from '@src/components/members/MemberRow';
import { PlanFullBanner } from '@src/components/members/PlanFullBanner';
import { UnusedInvitationRow } from '@src/components/members/UnusedInvitationRow';
import { useInvitations } from '@src/hooks/members/useInvitations';
import { useMembers } from '@src/hooks/members/useMembers';
import { usePeople } from '@src/hooks/tree/usePeople';
import type { ScreenProps } from '@src/navigation/routes';
import {
  BarHeader,
  Button,
  CardGroup,
  Footnote,
  QueryFallback,
  Screen,
  SectionHeader,
} from '@src/ui';

const SECTION_CLASS_NAME = '-mb-1 mt-1';

/** Who waits to join, who is in and with what role, and the invitations that are still out. */
export function MembersScreen({ navigation }: ScreenProps<'Members'>) {
  const { t } = useTranslation('members');
  const { members, memberLimit } = useMembers();
  const people = usePeople();
  const { requests, unusedInvitations } = useInvitations();

  function renderContent() {
    if (people.isError || people.isLoading) return <QueryFallback query={people} rowCount={4} />;
    return (
      <>
        {requests.length > 0 && (
          <SectionHeader title={t('list.waiting')} className={SECTION_CLASS_NAME} />
        )}
        {requests.map((request) => (
          <JoinRequestCard key={request.id} request={request} />
        ))}
        <SectionHeader
          title={t('list.family')}
          detail={t('list.capacity', { memberCount: members.length, limit: memberLimit })}
          className={SECTION_CLASS_NAME}
        />
        <CardGroup>
          {members.map((member) => {
            const person = people.getPerson(member.personId);
            return person && <MemberRow key={member.id} member={member} person={person} />;
          })}
        </CardGroup>
        {unusedInvitations.length > 0 && (
          <SectionHeader title={t('list.unused')} className={SECTION_CLASS_NAME} />
        )}
        <CardGroup>
          {unusedInvitations.map((invitation) => (
            <UnusedInvitationRow key={invitation.id} invitation={invitation} />
          ))}
        </CardGroup>
        <Footnote>{t('list.note')}</Footnote>
      </>
    );
  }

  return (
    <Screen
      header={<BarHeader title={t('list.title')} />}
      footer={
        <Button
          icon="person-add-outline"
          label={t('invite.title')}
          onPress={() => navigation.navigate('Invite')}
        />
      }
    >
      <ConnectionBanner />
      <PlanFullBanner />
      {renderContent()}
    </Screen>
  );
}
