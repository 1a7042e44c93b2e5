import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { formatInviteCode } from '@domain/invitations';
import { useCopyText } from '@src/hooks/useCopyText';
import { useTheme } from '@src/theme';
import { Button, Card, Text } from '@src/ui';

const QR_CODE_SIZE = 176;

interface Props {
  code: string;
  /** What the QR code holds. */
  link: string;
  onShare: () => void;
}

/** The space's code, to scan, read out, copy or share. */
export function InviteCodeCard({ code, link, onShare }: Props) {
  const { t } = useTranslation('members');
  const { colors } = useTheme();
  const copyText = useCopyText();

  return (
    <Card className="items-center gap-1.5">
      <View accessible role="img" aria-label={t('invite.qrLabel')} className="p-2">
        <QRCode
          value={link}
          size={QR_CODE_SIZE}
          ecl="L"
          color={colors.primary}
          backgroundColor={colors.surface}
        />
      </View>
      <Text
        selectable
        variant="title"
        accessibilityLabel={[...code].join(' ')}
        className="text-center"
        style={{ letterSpacing: 3 }}
      >
        {formatInviteCode(code)}
      </Text>
      <Text variant="secondary" tone="muted" className="text-center">
        {t('invite.codeHint')}
      </Text>
      <View className="flex-row flex-wrap justify-center gap-x-2">
        <Button
          size="small"
          variant="tonal"
          icon="copy-outline"
          label={t('invite.copyCode')}
          onPress={() => void copyText(formatInviteCode(code))}
        />
        <Button
          size="small"
          variant="tonal"
          icon="share-outline"
          label={t('invite.shareCode')}
          onPress={onShare}
        />
      </View>
    </Card>
  );
}
