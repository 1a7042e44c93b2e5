import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { emailSchema } from '@domain/accounts';
import { QuestionScreen } from '@src/components/auth/QuestionScreen';
import { useSendEmailCode } from '@src/hooks/auth/useSendEmailCode';
import { getErrorMessage } from '@src/lib/api/errorMessage';
import type { AuthScreenProps } from '@src/navigation/authRoutes';
import { Banner, Button, TextField } from '@src/ui';

const resolver = zodResolver(z.object({ email: emailSchema }));

/** Asks for the address to which a sign-in code is sent. */
export function EmailScreen({ navigation }: AuthScreenProps<'Email'>) {
  const { t } = useTranslation('auth');
  const { control, handleSubmit } = useForm({ resolver, defaultValues: { email: '' } });
  const { field, fieldState } = useController({ control, name: 'email' });
  const sendCode = useSendEmailCode();
  const submitEmail = handleSubmit(({ email }) => {
    if (!sendCode.isPending)
      sendCode.mutate(email, { onSuccess: () => navigation.navigate('EmailCode', { email }) });
  });

  return (
    <QuestionScreen
      title={t('email.title')}
      message={t('email.message')}
      footer={
        <Button label={t('email.send')} isLoading={sendCode.isPending} onPress={submitEmail} />
      }
    >
      <TextField
        label={t('email.label')}
        icon="mail-outline"
        value={field.value}
        onChangeText={field.onChange}
        onSubmitEditing={() => submitEmail()}
        error={fieldState.error && t('email.invalid')}
        autoFocus
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        enterKeyHint="send"
      />
      {sendCode.error && <Banner variant="danger" message={getErrorMessage(sendCode.error)} />}
    </QuestionScreen>
  );
}
