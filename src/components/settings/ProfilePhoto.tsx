import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PhotoSourceSheet } from '@src/components/media/PhotoSourceSheet';
import { useProfilePhoto } from '@src/hooks/settings/useProfilePhoto';
import type { User } from '@src/lib/api/generated';
import { Button, type SheetAction } from '@src/ui';

import { UserAvatar } from './UserAvatar';

interface Props {
  user: User;
}

/** The user's large avatar, with the button that changes its photo. */
export function ProfilePhoto({ user }: Props) {
  const { t } = useTranslation('settings');
  const { mutate: savePhoto, isPending } = useProfilePhoto();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const removeAction: SheetAction = {
    label: t('account.removePhoto'),
    icon: 'trash-outline',
    isDestructive: true,
    onPress: () => savePhoto(null),
  };
  return (
    <View className="items-center gap-2">
      <UserAvatar user={user} size={96} />
      <Button
        size="small"
        variant="tonal"
        icon="camera-outline"
        label={t(user.photoId ? 'account.changePhoto' : 'account.addPhoto')}
        isLoading={isPending}
        onPress={() => setIsSheetVisible(true)}
      />
      <PhotoSourceSheet
        isVisible={isSheetVisible}
        title={t('account.photo')}
        extraActions={user.photoId ? [removeAction] : []}
        onPick={(photo) => savePhoto(photo.id)}
        onClose={() => setIsSheetVisible(false)}
      />
    </View>
  );
}
