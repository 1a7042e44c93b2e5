import { useMutation, useQuery } from '@tanstack/react-query';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

import { useAdapters } from '@src/adapters/AdaptersContext';
import type { SignInMethod } from '@src/adapters/signInMethod';

import { useAuthenticator } from './useAuthenticator';
import { useSubmitCredential } from './useCreateSession';

const PROVIDER_RETRY_INTERVAL_MS = 5000;

/** Lists the platform sign-in methods that both this build and the server are configured for. */
export function useSignInMethods(): SignInMethod[] {
  const { signInMethods } = useAdapters();
  const { publicApi } = useAuthenticator();
  const { data } = useQuery({
    queryKey: ['identityProviders'],
    queryFn: () => publicApi.sendRequest('listIdentityProviders'),
    enabled: signInMethods.length > 0,
    refetchInterval: (query) => (query.state.data ? false : PROVIDER_RETRY_INTERVAL_MS),
  });
  return signInMethods.filter(({ provider }) => data?.providers.includes(provider));
}

export function usePlatformSignIn() {
  const submitCredential = useSubmitCredential();
  return useMutation({
    async mutationFn({ provider, requestIdToken }: SignInMethod) {
      const nonce = randomUUID();
      const result = await requestIdToken(
        await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce),
      );
      if (!result) return;
      await submitCredential({
        credential: { provider, idToken: result.idToken, nonce },
        displayName: result.displayName,
      });
    },
  });
}
