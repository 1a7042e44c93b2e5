import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@src/ui';

interface Props {
  shared: boolean;
  onChange: (shared: boolean) => void;
}

/** Switches between the shared ledger and the user's private one. */
export function ScopeTabs({ shared, onChange }: Props) {
  const { t } = useTranslation('ledger');
  return (
    <View role="tablist" className="grow-[100] flex-row gap-2 pl-3">
      <Chip
        role="tab"
        label={t('scopes.shared')}
        isSelected={shared}
        onPress={() => onChange(true)}
      />
      <Chip
        role="tab"
        label={t('scopes.private')}
        icon="lock-closed-outline"
        isSelected={!shared}
        onPress={() => onChange(false)}
      />
    </View>
  );
}
