import { useLeaveSpace } from '@src/hooks/members/useLeaveSpace';
import { useAppNavigation } from '@src/navigation/routes';
import { ListRow } from '@src/ui';

/** Leaves the open space, or deletes it where the user is its only member. */
export function LeaveSpaceRow() {
  const navigation = useAppNavigation();
  const { label, leaveSpace, isPending } = useLeaveSpace(() => navigation.navigate('Members'));
  return (
    <ListRow
      icon="exit-outline"
      isDestructive
      title={label}
      isDisabled={isPending}
      onPress={() => void leaveSpace()}
    />
  );
}
