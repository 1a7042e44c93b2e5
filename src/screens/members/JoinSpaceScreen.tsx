import { getStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatAccountId, parseInviteText } from '@domain/invitations';
import { useUser } from '@src/hooks/auth/useUser';
import { useCopyText } from '@src/hooks/useCopyText';
import type { ScreenProps } from '@src/navigation/routes';
import {
  Banner,
  BarHeader,
  Button,
  CardGroup,
  IconButton,
  IconTile,
  Illustration,
  ListRow,
  Screen,
  SectionHeader,
  Text,
  TextField,
} from '@src/ui';

/** Takes a code, a link or a whole share message, and leads to the other two ways in. */
export function JoinSpaceScreen({ navigation, route }: ScreenProps<'JoinSpace'>) {
  const { t } = useTranslation(['members', 'common']);
  const user = useUser();
  const copyText = useCopyText();
  const [text, setText] = useState('');
  const [error, setError] = useState<string | null>(null);

  function submitText(input: string) {
    const joinKey = parseInviteText(input);
    if (joinKey) navigation.navigate('JoinConfirm', { joinKey });
    else if (input.trim() === '') setError(t('join.empty'));
    else setError(t(input.includes('/join') ? 'join.damagedLink' : 'join.malformed'));
  }

  function changeText(newText: string) {
    setText(newText);
    setError(null);
  }

  async function pasteText() {
    const clipboardText = await getStringAsync().catch(() => '');
    if (clipboardText) changeText(clipboardText);
    submitText(clipboardText);
  }

  return (
    <Screen
      header={<BarHeader title={t('join.title')} />}
      footer={<Button label={t('common:actions.continue')} onPress={() => submitText(text)} />}
    >
      {route.params?.isLinkDamaged && <Banner message={t('join.damagedLink')} />}
      <View className="items-center gap-3 px-6 pb-2 pt-2">
        <Illustration name="invitation" size={112} />
        <Text tone="muted" className="text-center">
          {t('join.intro')}
        </Text>
      </View>
      <TextField
        label={t('join.label')}
        placeholder={t('join.placeholder')}
        hint={t('join.hint')}
        icon="key-outline"
        error={error}
        value={text}
        onChangeText={changeText}
        onSubmitEditing={() => submitText(text)}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        trailing={
          text === '' && (
            <Button
              size="small"
              variant="tonal"
              label={t('join.paste')}
              onPress={() => void pasteText()}
            />
          )
        }
      />
      <SectionHeader title={t('join.otherWays')} className="-mb-1 mt-3" />
      <CardGroup>
        <ListRow
          leading={<IconTile icon="scan-outline" />}
          title={t('scan.title')}
          subtitle={t('join.scanHint')}
          onPress={() => navigation.navigate('ScanQrCode')}
        />
        {user && (
          <ListRow
            leading={<IconTile icon="id-card-outline" tone="blue" />}
            title={formatAccountId(user.accountId)}
            subtitle={t('join.accountHint')}
            trailing={
              <IconButton
                icon="copy-outline"
                variant="tonal"
                label={t('join.copyAccountId')}
                onPress={() => void copyText(formatAccountId(user.accountId))}
              />
            }
          />
        )}
      </CardGroup>
    </Screen>
  );
}
