import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { usePreference } from '@src/hooks/usePreference';
import { Banner, BarHeader, Screen, Text } from '@src/ui';

const STEP_COUNT = 2;

interface Props {
  title: string;
  message: string;
  /** From 1 to `STEP_COUNT`, on the sign-up screens. */
  stepNumber?: number;
  footer: ReactNode;
  children?: ReactNode;
}

/** A screen that asks one thing. */
export function QuestionScreen({ title, message, stepNumber, footer, children }: Props) {
  const { t } = useTranslation('auth');
  const isInvited = usePreference('pendingJoinKey') !== null;
  const stepIndicator = stepNumber !== undefined && (
    <View
      accessible
      role="img"
      aria-label={t('step', { number: stepNumber, total: STEP_COUNT })}
      className="flex-row justify-center gap-1.5"
    >
      {Array.from({ length: STEP_COUNT }, (_, index) => (
        <View
          key={index}
          className={`h-1.5 w-8 rounded-full ${index < stepNumber ? 'bg-primary' : 'bg-border'}`}
        />
      ))}
    </View>
  );

  return (
    <Screen header={<BarHeader>{stepIndicator}</BarHeader>} footer={footer}>
      <View className="gap-2 px-1.5 pb-5 pt-4">
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text tone="muted">{message}</Text>
      </View>
      {children}
      {isInvited && stepNumber === 1 && (
        <Banner variant="info" icon="mail-open-outline" message={t('invitationFollows')} />
      )}
    </Screen>
  );
}
