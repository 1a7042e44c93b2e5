import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PersonRow } from '@src/components/tree/PersonRow';
import { useMemberActions } from '@src/hooks/members/useMemberActions';
import { useSpace } from '@src/hooks/spaces/useSpace';
import type { Member } from '@src/lib/api/generated';
import type { Relative } from '@src/models/tree/familyDirectory';
import { useAppNavigation } from '@src/navigation/routes';
import { ActionSheet, IconButton, Tag, type SheetAction } from '@src/ui';

interface Props {
  member: Member;
  person: Relative;
}

/** A member and their role. It opens their profile, and for an admin has a menu to manage them. */
export function MemberRow({ member, person }: Props) {
  const { t } = useTranslation('members');
  const navigation = useAppNavigation();
  const { member: viewer, isAdmin } = useSpace();
  const actions = useMemberActions(member.id, person.name);
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const canManage = isAdmin && member.role !== 'creator' && !person.isViewer;

  const menuActions: SheetAction[] = [
    member.role === 'admin'
      ? { ...actions.demoteAdmin, icon: 'shield-outline' }
      : { ...actions.appointAdmin, icon: 'shield-checkmark-outline' },
    ...(viewer.role === 'creator'
      ? [{ ...actions.transferCreatorRole, icon: 'key-outline' } as const]
      : []),
    { ...actions.removeMember, icon: 'person-remove-outline', isDestructive: true },
  ];
  const roleTag = member.role !== 'member' && (
    <Tag label={t(`roles.${member.role}`)} tone={member.role === 'creator' ? 'amber' : 'primary'} />
  );
  const menuButton = canManage && (
    <IconButton
      icon="ellipsis-horizontal"
      variant="plain"
      tone="muted"
      className="-mr-2"
      label={t('manage.menu', { name: person.name })}
      isLoading={actions.isPending}
      onPress={() => setIsMenuVisible(true)}
    />
  );

  return (
    <>
      <PersonRow
        person={person}
        hasChevron={false}
        onPress={() => navigation.navigate('Profile', { personId: person.id })}
        trailing={
          (roleTag || menuButton) && (
            <>
              {roleTag}
              {menuButton}
            </>
          )
        }
      />
      <ActionSheet
        isVisible={isMenuVisible}
        title={person.label}
        actions={menuActions}
        onClose={() => setIsMenuVisible(false)}
      />
    </>
  );
}
