import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { EmptyState } from './EmptyState';
import type { LabelledAction } from './labelledAction';

interface Props {
  title: string;
  /** What the permission is for. */
  message: string;
  /** Defaults to opening the app's page in the system's settings. */
  onOpenSettings?: () => void;
  /** A way to continue without the permission. */
  secondaryAction?: LabelledAction;
  isCompact?: boolean;
}

/** Replaces a feature whose system permission was refused. */
export function PermissionDeniedState({
  onOpenSettings = () => void Linking.openSettings(),
  ...stateProps
}: Props) {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration="permission"
      action={{
        label: t('actions.openSettings'),
        icon: 'settings-outline',
        onPress: onOpenSettings,
      }}
      {...stateProps}
    />
  );
}
