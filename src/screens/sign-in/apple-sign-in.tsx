import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useAdapters } from '@/adapters/adapters-context';
import { LabeledDivider } from '@/components/labeled-divider';
import { colors, sizes } from '@/constants/theme';
import { useAppleSignIn, type PendingRegistration } from '@/services/auth/auth-mutations';

import { RequestError } from './request-error';

interface AppleSignInProps {
  onResolved: (registration: PendingRegistration | null) => void;
}

/** Renders nothing on a device without Sign in with Apple. */
export function AppleSignIn({ onResolved }: AppleSignInProps) {
  const { t } = useTranslation('signIn');
  const { appleSignIn } = useAdapters();
  const mutation = useAppleSignIn();
  const [isAvailable, setIsAvailable] = useState(false);
  useEffect(() => {
    void appleSignIn.isAvailable().then(setIsAvailable);
  }, [appleSignIn]);
  if (!isAvailable) return null;

  const startSignIn = () => mutation.mutate(undefined, { onSuccess: onResolved });
  return (
    <>
      <LabeledDivider label={t('or')} />
      <RequestError error={mutation.error} onRetry={startSignIn} />
      {mutation.isPending ? (
        <ActivityIndicator color={colors.accent} style={styles.spinner} />
      ) : (
        <appleSignIn.Button onPress={startSignIn} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  spinner: { height: sizes.button },
});
