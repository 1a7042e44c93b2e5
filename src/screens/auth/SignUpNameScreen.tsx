import { useTranslation } from 'react-i18next';

import { QuestionScreen } from '@src/components/auth/QuestionScreen';
import { useNameField } from '@src/hooks/auth/useNameField';
import type { AuthScreenProps } from '@src/navigation/authRoutes';
import { Button, TextField } from '@src/ui';

/** The first step of sign-up: the name that relatives see. */
export function SignUpNameScreen({ navigation, route }: AuthScreenProps<'SignUpName'>) {
  const { t } = useTranslation(['auth', 'common']);
  const { inputProps, submitName } = useNameField(route.params.displayName);
  const continueSignUp = () =>
    submitName((displayName) => navigation.navigate('BirthYear', { ...route.params, displayName }));

  return (
    <QuestionScreen
      stepNumber={1}
      title={t('name.title')}
      message={t('name.message')}
      footer={<Button label={t('common:actions.continue')} onPress={continueSignUp} />}
    >
      <TextField
        {...inputProps}
        label={t('name.label')}
        icon="person-outline"
        onSubmitEditing={continueSignUp}
        autoFocus
        autoCapitalize="words"
        autoComplete="given-name"
        enterKeyHint="next"
      />
    </QuestionScreen>
  );
}
