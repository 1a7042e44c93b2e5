import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EMAIL_CODE_LENGTH } from '@domain/accounts';
import { QuestionScreen } from '@src/components/auth/QuestionScreen';
import { useCreateSession } from '@src/hooks/auth/useCreateSession';
import { useSendEmailCode } from '@src/hooks/auth/useSendEmailCode';
import { getErrorMessage } from '@src/lib/api/errorMessage';
import type { AuthScreenProps } from '@src/navigation/authRoutes';
import { Banner, Button, DigitInput } from '@src/ui';

/** Asks for the emailed code, and submits it at its last digit. */
export function EmailCodeScreen({ route }: AuthScreenProps<'EmailCode'>) {
  const { email, displayName } = route.params;
  const { t } = useTranslation(['auth', 'common']);
  const [code, setCode] = useState('');
  const createSession = useCreateSession();
  const sendCode = useSendEmailCode();

  function submitCode(digits: string) {
    sendCode.reset();
    // A successful submission that keeps this screen leads to sign-up, which may return for a new code.
    createSession.mutate(
      { credential: { provider: 'email', email, code: digits }, displayName },
      { onSuccess: () => setCode('') },
    );
  }

  function changeCode(digits: string) {
    if (digits === code || createSession.isPending) return;
    setCode(digits);
    createSession.reset();
    if (digits.length === EMAIL_CODE_LENGTH) submitCode(digits);
  }

  return (
    <QuestionScreen
      title={t('code.title')}
      message={t('code.message', { email })}
      footer={
        <Button
          label={t('common:actions.continue')}
          isDisabled={code.length < EMAIL_CODE_LENGTH}
          isLoading={createSession.isPending}
          onPress={() => submitCode(code)}
        />
      }
    >
      <DigitInput
        label={t('code.label')}
        length={EMAIL_CODE_LENGTH}
        value={code}
        onChangeText={changeCode}
        error={createSession.error && getErrorMessage(createSession.error)}
        autoFocus
        autoComplete="one-time-code"
      />
      {sendCode.isSuccess && <Banner variant="success" message={t('code.resent')} />}
      {sendCode.error && <Banner variant="danger" message={getErrorMessage(sendCode.error)} />}
      <Button
        label={t('code.resend')}
        variant="plain"
        isLoading={sendCode.isPending}
        onPress={() => sendCode.mutate(email, { onSuccess: () => changeCode('') })}
      />
    </QuestionScreen>
  );
}
