import * as AppleAuthentication from 'expo-apple-authentication';
import type { ComponentType } from 'react';
import { StyleSheet } from 'react-native';

import { radii, sizes } from '@/constants/theme';

export interface AppleCredential {
  identityToken: string;
  authorizationCode: string;
  givenName: string | null;
}

export interface AppleSignInAdapter {
  isAvailable(): Promise<boolean>;
  Button: ComponentType<{ onPress: () => void }>;
  /** Resolves to null when the user cancels. */
  signIn(nonce: string): Promise<AppleCredential | null>;
}

function AppleButton({ onPress }: { onPress: () => void }) {
  return (
    <AppleAuthentication.AppleAuthenticationButton
      buttonType={AppleAuthentication.AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={AppleAuthentication.AppleAuthenticationButtonStyle.WHITE}
      cornerRadius={radii.control}
      style={styles.button}
      onPress={onPress}
    />
  );
}

function isCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_REQUEST_CANCELED';
}

async function signIn(nonce: string): Promise<AppleCredential | null> {
  try {
    const { identityToken, authorizationCode, fullName } = await AppleAuthentication.signInAsync({
      nonce,
      requestedScopes: [
        AppleAuthentication.AppleAuthenticationScope.FULL_NAME,
        AppleAuthentication.AppleAuthenticationScope.EMAIL,
      ],
    });
    if (!identityToken || !authorizationCode) {
      throw new Error('The Apple credential has no identityToken or no authorizationCode.');
    }
    return { identityToken, authorizationCode, givenName: fullName?.givenName ?? null };
  } catch (error) {
    if (isCancellation(error)) return null;
    throw error;
  }
}

export const nativeAppleSignIn: AppleSignInAdapter = {
  isAvailable: () => AppleAuthentication.isAvailableAsync(),
  Button: AppleButton,
  signIn,
};

const styles = StyleSheet.create({ button: { height: sizes.button } });
