import { useTranslation } from 'react-i18next';

import { usePeople } from '@src/hooks/tree/usePeople';
import { BarHeader, EmptyState, QueryFallback, Screen } from '@src/ui';

interface Props {
  /** True while the caller is still reading the person. */
  isLoading?: boolean;
}

/** The screen in place of a profile or its editor: loading, failed, or the person is gone. */
export function PersonFallback({ isLoading = false }: Props) {
  const { t } = useTranslation('tree');
  const people = usePeople();

  function renderContent() {
    if (people.isError || people.isLoading || isLoading)
      return <QueryFallback query={people} rowCount={4} hasHero />;
    return (
      <EmptyState
        illustration="tree"
        title={t('profile.missingTitle')}
        message={t('profile.missingMessage')}
      />
    );
  }

  return (
    <Screen header={<BarHeader leading="back" title={t('profile.title')} />}>
      {renderContent()}
    </Screen>
  );
}
