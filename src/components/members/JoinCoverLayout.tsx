import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { JoinPreview } from '@src/lib/api/generated';
import { useAppNavigation } from '@src/navigation/routes';
import { spacing } from '@src/theme';
import { CoverArt, IconButton, Text } from '@src/ui';

/** The cover's share of the window's height. */
const COVER_FRACTION = 0.3;

interface Props {
  preview: Pick<JoinPreview, 'coverPreset' | 'coverImageUri'>;
  title: string;
  subtitle: string;
  children?: ReactNode;
  /** Buttons that stay at the bottom. */
  footer: ReactNode;
}

/** A page under a space's cover, for someone on their way in. */
export function JoinCoverLayout({ preview, title, subtitle, children, footer }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();

  return (
    <View className="flex-1 bg-background">
      <ScrollView bounces={false}>
        <View style={{ height: height * COVER_FRACTION + insets.top / 2 }}>
          <CoverArt preset={preview.coverPreset} />
          {preview.coverImageUri && (
            <Image
              source={preview.coverImageUri}
              accessibilityLabel=""
              style={StyleSheet.absoluteFill}
            />
          )}
          <View className="items-start px-4" style={{ paddingTop: insets.top + spacing.sm }}>
            <IconButton icon="close" label={t('actions.close')} onPress={navigation.goBack} />
          </View>
        </View>
        <View className="-mt-7 gap-3 rounded-t-sheet bg-background px-4 pb-4 pt-7">
          <View className="gap-1.5 px-2 pb-2">
            <Text role="heading" variant="title" className="text-center">
              {title}
            </Text>
            <Text tone="muted" className="text-center">
              {subtitle}
            </Text>
          </View>
          {children}
        </View>
      </ScrollView>
      <View className="gap-2.5 px-4 pt-3" style={{ paddingBottom: insets.bottom + spacing.md }}>
        {footer}
      </View>
    </View>
  );
}
