import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { QuestionScreen } from '@src/components/auth/QuestionScreen';
import { SignUpError } from '@src/components/auth/SignUpError';
import { useCreateSession } from '@src/hooks/auth/useCreateSession';
import type { AuthScreenProps } from '@src/navigation/authRoutes';
import { Button, Illustration } from '@src/ui';

/** Asked only in the year of the thirteenth birthday. Both answers look alike, so neither is suggested. */
export function BirthdayQuestionScreen({ route }: AuthScreenProps<'BirthdayQuestion'>) {
  const { t } = useTranslation('auth');
  const createSession = useCreateSession();
  const answerButtons = [true, false].map((hasHadBirthdayThisYear) => (
    <Button
      key={String(hasHadBirthdayThisYear)}
      label={t(hasHadBirthdayThisYear ? 'birthday.yes' : 'birthday.no')}
      variant="secondary"
      isDisabled={createSession.isPending}
      isLoading={
        createSession.isPending &&
        createSession.variables.hasHadBirthdayThisYear === hasHadBirthdayThisYear
      }
      onPress={() => createSession.mutate({ ...route.params, hasHadBirthdayThisYear })}
    />
  ));

  return (
    <QuestionScreen
      stepNumber={2}
      title={t('birthday.title')}
      message={t('birthday.message')}
      footer={answerButtons}
    >
      <View className="items-center py-2">
        <Illustration name="calendar" />
      </View>
      <SignUpError error={createSession.error} draft={route.params} />
    </QuestionScreen>
  );
}
