import { useMutation } from '@tanstack/react-query';

import { getLanguage } from '@src/i18n';

import { useAuthenticator } from './useAuthenticator';

export function useSendEmailCode() {
  const { publicApi } = useAuthenticator();
  return useMutation({
    mutationFn: (email: string) =>
      publicApi.sendRequest('sendEmailCode', { body: { email, language: getLanguage() } }),
  });
}
