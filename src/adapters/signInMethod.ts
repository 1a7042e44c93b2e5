import type { IdentityProvider } from '@src/lib/api/generated';

/** A platform's sign-in sheet. */
export interface SignInMethod {
  provider: IdentityProvider;
  /** Resolves with an ID token whose `nonce` claim is `nonceHash`, or null when the user cancels. */
  requestIdToken(nonceHash: string): Promise<{ idToken: string; displayName?: string } | null>;
}
