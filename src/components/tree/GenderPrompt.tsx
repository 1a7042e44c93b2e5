import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSession } from '@src/hooks/auth/useSession';
import { useSetting } from '@src/hooks/sync/useSetting';
import type { Relative } from '@src/models/tree/familyDirectory';
import { useAppNavigation } from '@src/navigation/routes';
import { writeSetting } from '@src/store/settingTable';
import { Banner } from '@src/ui';

interface Props {
  viewer: Relative;
}

/** Asks once for the viewer's gender, without which relatives see only neutral terms. */
export function GenderPrompt({ viewer }: Props) {
  const { t } = useTranslation('tree');
  const navigation = useAppNavigation();
  const { database } = useSession();
  const settingKey = `tree.isGenderAsked.${viewer.id}`;
  const isAsked = useSetting<boolean>(settingKey).data;
  if (viewer.gender !== 'unknown' || isAsked !== null) return null;

  function openEditor() {
    navigation.navigate('PersonEditor', { personId: viewer.id });
    void writeSetting(database, settingKey, true);
  }

  return (
    <View className="px-4 pb-2">
      <Banner
        variant="info"
        message={t('genderPrompt.message')}
        action={{ label: t('genderPrompt.action'), onPress: openEditor }}
      />
    </View>
  );
}
