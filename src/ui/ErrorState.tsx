import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';

interface Props {
  onRetry: () => void;
  title?: string;
  /** The cause in the user's words; a general sentence by default. */
  message?: string;
  isCompact?: boolean;
}

/** Replaces content that failed to load. */
export function ErrorState({ onRetry, title, message, isCompact }: Props) {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration="error"
      title={title ?? t('states.errorTitle')}
      message={message ?? t('states.errorMessage')}
      action={{ label: t('actions.retry'), icon: 'refresh', onPress: () => onRetry() }}
      isCompact={isCompact}
    />
  );
}
