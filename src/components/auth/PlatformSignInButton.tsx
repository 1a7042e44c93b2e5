import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from 'expo-apple-authentication';
import { useTranslation } from 'react-i18next';

import type { IdentityProvider } from '@src/lib/api/generated';
import { useTheme } from '@src/theme';
import { Button } from '@src/ui';

/** The height of a large `Button`. */
const APPLE_BUTTON_HEIGHT = 52;

interface Props {
  provider: IdentityProvider;
  isLoading: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

/** Starts a provider's sign-in. Apple's guidelines allow only its own logo, so iOS draws that button. */
export function PlatformSignInButton({ provider, ...buttonProps }: Props) {
  const { t } = useTranslation('auth');
  const { radii } = useTheme();
  const label = t(`welcome.${provider}`);
  if (provider === 'google') {
    return <Button label={label} icon="logo-google" variant="secondary" {...buttonProps} />;
  }

  const { isDisabled, onPress } = buttonProps;
  return (
    <AppleAuthenticationButton
      accessible
      role="button"
      accessibilityLabel={label}
      buttonType={AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={AppleAuthenticationButtonStyle.BLACK}
      cornerRadius={Math.min(radii.button, APPLE_BUTTON_HEIGHT / 2)}
      style={{ height: APPLE_BUTTON_HEIGHT, opacity: isDisabled ? 0.5 : 1 }}
      onPress={() => {
        if (!isDisabled) onPress();
      }}
    />
  );
}
