import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { createQueryClient } from '@src/lib/sync/queryClient';
import { BirthYearScreen } from '@src/screens/auth/BirthYearScreen';
import { BirthdayQuestionScreen } from '@src/screens/auth/BirthdayQuestionScreen';
import { EmailScreen } from '@src/screens/auth/EmailScreen';
import { EmailCodeScreen } from '@src/screens/auth/EmailCodeScreen';
import { SignUpNameScreen } from '@src/screens/auth/SignUpNameScreen';
import { UnderAgeScreen } from '@src/screens/auth/UnderAgeScreen';
import { WelcomeScreen } from '@src/screens/auth/WelcomeScreen';
import { useNavigationTheme } from '@src/theme';

import type { AuthRoutes } from './authRoutes';

const Stack = createNativeStackNavigator<AuthRoutes>();

/** Sign-in and sign-up. */
export function AuthNavigator() {
  const [queryClient] = useState(createQueryClient);
  useEffect(() => () => queryClient.clear(), [queryClient]);

  return (
    <QueryClientProvider client={queryClient}>
      <NavigationContainer theme={useNavigationTheme()}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Welcome" getComponent={() => WelcomeScreen} />
          <Stack.Screen name="Email" getComponent={() => EmailScreen} />
          <Stack.Screen name="EmailCode" getComponent={() => EmailCodeScreen} />
          <Stack.Screen name="SignUpName" getComponent={() => SignUpNameScreen} />
          <Stack.Screen name="BirthYear" getComponent={() => BirthYearScreen} />
          <Stack.Screen name="BirthdayQuestion" getComponent={() => BirthdayQuestionScreen} />
          <Stack.Screen name="UnderAge" getComponent={() => UnderAgeScreen} />
        </Stack.Navigator>
      </NavigationContainer>
    </QueryClientProvider>
  );
}
