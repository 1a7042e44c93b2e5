import { useTranslation } from 'react-i18next';

import { useTreeEdit } from '@src/hooks/tree/useTreeEdit';
import type { Relative } from '@src/models/tree/familyDirectory';
import { useAppNavigation } from '@src/navigation/routes';
import { ListRow, showConfirmDialog } from '@src/ui';

interface Props {
  person: Relative;
}

/** Removes a relative without an account from the tree, after a confirmation. */
export function RemoveRelativeRow({ person }: Props) {
  const { t } = useTranslation(['tree', 'common']);
  const navigation = useAppNavigation();
  const applyTreeEdit = useTreeEdit();

  async function confirmRemoval() {
    const isConfirmed = await showConfirmDialog({
      title: t('profile.removeTitle', { name: person.name }),
      message: t('profile.removeMessage'),
      confirmLabel: t('common:actions.remove'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    applyTreeEdit({ type: 'remove', personId: person.id });
    navigation.goBack();
  }

  return (
    <ListRow
      icon="trash-outline"
      title={t('profile.remove')}
      isDestructive
      onPress={() => void confirmRemoval()}
    />
  );
}
