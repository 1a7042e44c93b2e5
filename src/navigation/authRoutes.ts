import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { IdentityProvider } from '@src/lib/api/generated';

/** Proof of an identity. The server accepts it again after answering SIGN_UP_REQUIRED. */
export type Credential =
  | { provider: 'email'; email: string; code: string }
  | { provider: IdentityProvider; idToken: string; nonce: string };

export interface SignUpDraft {
  credential: Credential;
  displayName: string;
}

export type AuthRoutes = {
  Welcome: undefined;
  Email: undefined;
  /** `displayName` carries the name over when a code expires during sign-up. */
  EmailCode: { email: string; displayName?: string };
  SignUpName: SignUpDraft;
  BirthYear: SignUpDraft;
  BirthdayQuestion: SignUpDraft & { birthYear: number };
  UnderAge: undefined;
};

export type AuthScreenProps<Name extends keyof AuthRoutes> = NativeStackScreenProps<
  AuthRoutes,
  Name
>;

export function useAuthNavigation() {
  return useNavigation<NativeStackNavigationProp<AuthRoutes>>();
}
