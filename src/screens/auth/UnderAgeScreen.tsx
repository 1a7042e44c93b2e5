import { useTranslation } from 'react-i18next';

import { getErrorCodeMessage } from '@src/lib/api/errorMessage';
import type { AuthScreenProps } from '@src/navigation/authRoutes';
import { Button, Card, EmptyState, IconTile, Screen, Text } from '@src/ui';

/** The refusal of a sign-up under 13. */
export function UnderAgeScreen({ navigation }: AuthScreenProps<'UnderAge'>) {
  const { t } = useTranslation('auth');
  return (
    <Screen
      footer={
        <Button
          label={t('backToStart')}
          variant="secondary"
          onPress={() => navigation.popToTop()}
        />
      }
    >
      <EmptyState
        illustration="sprout"
        title={t('underAge.title')}
        message={getErrorCodeMessage('UNDER_AGE')}
      >
        <Card className="mt-4 flex-row items-center gap-3 self-stretch">
          <IconTile icon="git-network-outline" tone="teal" />
          <Text variant="callout" className="flex-1">
            {t('underAge.alternative')}
          </Text>
        </Card>
      </EmptyState>
    </Screen>
  );
}
