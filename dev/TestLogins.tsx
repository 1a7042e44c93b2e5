import axios from 'axios';
import { View } from 'react-native';

import { useAdapters } from '@src/adapters/AdaptersContext';
import { useSignIn } from '@src/hooks/auth/useSignIn';
import { showErrorSnackbar } from '@src/hooks/showErrorSnackbar';
import type { Tokens } from '@src/lib/api/generated';
import { Chip, Text } from '@src/ui';

const DEMO_MEMBERS = ['Mei', 'Wei', 'Xiulan', 'Anna'];

/** One-tap sign-in as a member of the demo family. */
export function TestLogins() {
  const { network } = useAdapters();
  const signIn = useSignIn();

  async function signInAs(name: string) {
    try {
      const response = await axios.post<Tokens>(`${network.apiUrl}/dev/logins`, {
        email: `${name}@lin.example`,
      });
      await signIn(response.data);
    } catch (error) {
      showErrorSnackbar(error);
    }
  }

  return (
    <View className="items-center gap-2">
      <Text variant="overline" tone="muted">
        Test logins
      </Text>
      <View className="flex-row flex-wrap justify-center gap-2">
        {DEMO_MEMBERS.map((name) => (
          <Chip key={name} label={name} onPress={() => void signInAs(name)} />
        ))}
      </View>
    </View>
  );
}
