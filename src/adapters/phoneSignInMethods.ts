import * as AppleAuthentication from 'expo-apple-authentication';
import { AuthRequest, exchangeCodeAsync, Prompt } from 'expo-auth-session';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type { SignInMethod } from './signInMethod';

const GOOGLE_ENDPOINTS = {
  authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
  tokenEndpoint: 'https://oauth2.googleapis.com/token',
};

const appleMethod: SignInMethod = {
  provider: 'apple',
  async requestIdToken(nonceHash) {
    const { FULL_NAME, EMAIL } = AppleAuthentication.AppleAuthenticationScope;
    try {
      const { identityToken, fullName } = await AppleAuthentication.signInAsync({
        nonce: nonceHash,
        requestedScopes: [FULL_NAME, EMAIL],
      });
      if (!identityToken) throw new Error('The Apple credential has no identityToken');
      return { idToken: identityToken, displayName: fullName?.givenName ?? undefined };
    } catch (error) {
      if ((error as { code?: string }).code === 'ERR_REQUEST_CANCELED') return null;
      throw error;
    }
  },
};

/** The authorization-code flow with PKCE, in the system's browser sheet. */
function createGoogleMethod(clientId: string, applicationId: string): SignInMethod {
  const redirectUri = `${applicationId}:/oauthredirect`;
  return {
    provider: 'google',
    async requestIdToken(nonceHash) {
      const request = new AuthRequest({
        clientId,
        redirectUri,
        scopes: ['openid', 'email'],
        prompt: Prompt.SelectAccount,
        extraParams: { nonce: nonceHash },
      });
      const result = await request.promptAsync(GOOGLE_ENDPOINTS);
      if (result.type === 'error' && result.params.error !== 'access_denied') throw result.error;
      if (result.type !== 'success') return null;

      const { idToken } = await exchangeCodeAsync(
        {
          clientId,
          redirectUri,
          code: result.params.code ?? '',
          extraParams: { code_verifier: request.codeVerifier ?? '' },
        },
        GOOGLE_ENDPOINTS,
      );
      if (!idToken) throw new Error('The Google token response has no id_token');
      return { idToken };
    },
  };
}

/** Lists the methods that this platform and build support. The server must accept them too. */
export function listPhoneSignInMethods(): SignInMethod[] {
  const isIos = Platform.OS === 'ios';
  const googleClientId = isIos
    ? process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID
    : process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID;
  const applicationId = isIos
    ? Constants.expoConfig?.ios?.bundleIdentifier
    : Constants.expoConfig?.android?.package;
  return [
    ...(isIos ? [appleMethod] : []),
    ...(googleClientId && applicationId ? [createGoogleMethod(googleClientId, applicationId)] : []),
  ];
}
