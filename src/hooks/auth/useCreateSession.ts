import { useMutation } from '@tanstack/react-query';

import { DAY_MS } from '@domain/local-date';
import { getLanguage } from '@src/i18n';
import { hasErrorCode } from '@src/lib/api/apiError';
import type { SessionRequest } from '@src/lib/api/generated';
import { useAuthNavigation, type Credential } from '@src/navigation/authRoutes';
import { preferencesStore, updatePreferences } from '@src/store/preferences';

import { getDeviceTimeZone } from '@src/lib/deviceTimeZone';
import { useAuthenticator } from './useAuthenticator';
import { useSignIn } from './useSignIn';

/** After a refusal, trying another year on the same device must not work straight away. */
const SIGN_UP_BLOCK_MS = DAY_MS;

interface SessionInput extends Pick<SessionRequest, 'birthYear' | 'hasHadBirthdayThisYear'> {
  credential: Credential;
  displayName?: string;
}

function isSignUpBlocked(): boolean {
  return Date.now() < (preferencesStore.getState().signUpBlockedUntil ?? 0);
}

/** Returns the function that signs in, or moves on to sign-up or its refusal. It rejects on other errors. */
export function useSubmitCredential(): (input: SessionInput) => Promise<void> {
  const { publicApi } = useAuthenticator();
  const navigation = useAuthNavigation();
  const signIn = useSignIn();

  function showRefusal() {
    // The invitation was for the refused person, and not for whoever signs in here next.
    updatePreferences({ pendingJoinKey: null });
    navigation.reset({ routes: [{ name: 'Welcome' }, { name: 'UnderAge' }] });
  }

  return async ({ credential, displayName, ...age }) => {
    const signUpFields =
      age.birthYear === undefined
        ? {}
        : { displayName, ...age, language: getLanguage(), timeZone: getDeviceTimeZone() };
    try {
      await signIn(
        await publicApi.sendRequest('createSession', { body: { ...credential, ...signUpFields } }),
      );
    } catch (error) {
      if (hasErrorCode(error, 'UNDER_AGE')) {
        updatePreferences({ signUpBlockedUntil: Date.now() + SIGN_UP_BLOCK_MS });
        showRefusal();
      } else if (!hasErrorCode(error, 'SIGN_UP_REQUIRED')) {
        throw error;
      } else if (isSignUpBlocked()) {
        showRefusal();
      } else {
        navigation.navigate('SignUpName', { credential, displayName: displayName ?? '' });
      }
    }
  };
}

export function useCreateSession() {
  return useMutation({ mutationFn: useSubmitCredential() });
}
