import { useTranslation } from 'react-i18next';

import { useSendEmailCode } from '@src/hooks/auth/useSendEmailCode';
import { hasErrorCode } from '@src/lib/api/apiError';
import { getErrorMessage } from '@src/lib/api/errorMessage';
import { useAuthNavigation, type SignUpDraft } from '@src/navigation/authRoutes';
import { Banner } from '@src/ui';

interface Props {
  error: Error | null;
  draft: SignUpDraft;
}

/** Says why sign-up failed. When the credential has expired meanwhile, it leads to a new one. */
export function SignUpError({ error, draft: { credential, displayName } }: Props) {
  const { t } = useTranslation('auth');
  const navigation = useAuthNavigation();
  const sendCode = useSendEmailCode();
  if (!error) return null;

  function getAction() {
    if (hasErrorCode(error, 'INVALID_ID_TOKEN'))
      return { label: t('backToStart'), onPress: navigation.popToTop };
    if (!hasErrorCode(error, 'CODE_EXPIRED') || credential.provider !== 'email') return undefined;
    const { email } = credential;
    const onSuccess = () => navigation.popTo('EmailCode', { email, displayName });
    return { label: t('code.resend'), onPress: () => sendCode.mutate(email, { onSuccess }) };
  }

  return (
    <Banner
      variant="danger"
      message={getErrorMessage(sendCode.error ?? error)}
      action={getAction()}
    />
  );
}
