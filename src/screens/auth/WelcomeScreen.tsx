import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAdapters } from '@src/adapters/AdaptersContext';
import { PlatformSignInButton } from '@src/components/auth/PlatformSignInButton';
import { WelcomeHero } from '@src/components/auth/WelcomeHero';
import { useAuthState } from '@src/hooks/auth/useAuthenticator';
import { usePlatformSignIn, useSignInMethods } from '@src/hooks/auth/usePlatformSignIn';
import { usePreference } from '@src/hooks/usePreference';
import { getErrorMessage } from '@src/lib/api/errorMessage';
import type { AuthScreenProps } from '@src/navigation/authRoutes';
import { Banner, Button, Icon, Text } from '@src/ui';

const PRIVACY_FACTS = [
  { name: 'invitedOnly', icon: 'people-outline' },
  { name: 'noAds', icon: 'ban-outline' },
  { name: 'noTracking', icon: 'eye-off-outline' },
] as const;

/** The first screen: the ways to sign in or sign up. */
export function WelcomeScreen({ navigation }: AuthScreenProps<'Welcome'>) {
  const { t } = useTranslation(['auth', 'members']);
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { SignInAccessory } = useAdapters();
  const { status } = useAuthState();
  const isInvited = usePreference('pendingJoinKey') !== null;
  const methods = useSignInMethods();
  const platformSignIn = usePlatformSignIn();

  return (
    <ScrollView bounces={false} className="bg-background" contentContainerClassName="grow">
      {isFocused && <StatusBar style="light" />}
      <WelcomeHero />
      <View
        className="-mt-7 gap-3 rounded-t-sheet bg-background px-6 pt-8"
        style={{ paddingBottom: insets.bottom + 24 }}
      >
        {isInvited && (
          <Banner variant="info" icon="mail-open-outline" message={t('members:signInToJoin')} />
        )}
        {status === 'expired' && <Banner variant="info" message={t('welcome.expired')} />}
        {platformSignIn.error && (
          <Banner variant="danger" message={getErrorMessage(platformSignIn.error)} />
        )}
        {methods.map((method) => (
          <PlatformSignInButton
            key={method.provider}
            provider={method.provider}
            isLoading={platformSignIn.isPending && platformSignIn.variables === method}
            isDisabled={platformSignIn.isPending}
            onPress={() => platformSignIn.mutate(method)}
          />
        ))}
        <Button
          label={t('welcome.email')}
          icon="mail-outline"
          variant={methods.length > 0 ? 'secondary' : 'primary'}
          onPress={() => navigation.navigate('Email')}
        />
        <View className="flex-row gap-2 pb-2 pt-6">
          {PRIVACY_FACTS.map(({ name, icon }) => (
            <View key={name} className="flex-1 items-center gap-1.5">
              <Icon name={icon} size={24} tone="primary" />
              <Text variant="secondary" tone="muted" className="text-center">
                {t(`welcome.${name}`)}
              </Text>
            </View>
          ))}
        </View>
        {SignInAccessory && <SignInAccessory />}
      </View>
    </ScrollView>
  );
}
