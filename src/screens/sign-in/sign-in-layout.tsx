import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HeroIllustration } from '@/components/artwork/hero-illustration';
import type { IllustrationName } from '@/components/artwork/illustration';
import { IconButton } from '@/components/icon-button';
import { LanguageButton } from '@/components/language-button';
import { Row } from '@/components/row';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { spacing } from '@/constants/theme';
import { useAndroidBack } from '@/hooks/use-android-back';

interface SignInLayoutProps {
  illustration: IllustrationName;
  title: string;
  message: string;
  children: ReactNode;
  onBack?: () => void;
}

export function SignInLayout({
  illustration,
  title,
  message,
  children,
  onBack,
}: SignInLayoutProps) {
  const { t } = useTranslation(['signIn', 'common']);
  useAndroidBack(onBack !== undefined, () => onBack?.());
  const header = (
    <Row justify={onBack ? 'space-between' : 'flex-end'}>
      {onBack && (
        <IconButton
          icon="chevron-back"
          accessibilityLabel={t('common:actions.back')}
          onPress={onBack}
        />
      )}
      <LanguageButton />
    </Row>
  );
  return (
    <Screen header={header}>
      <HeroIllustration name={illustration} reservedHeight={660} />
      <View style={styles.heading}>
        <Text variant="overline">{t('overline')}</Text>
        <Text variant="screenTitle" role="heading">
          {title}
        </Text>
        <Text color="textSecondary">{message}</Text>
      </View>
      {children}
      <Text variant="caption" align="center" style={styles.footnote}>
        {t('common:nonAffiliation')}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xxs, marginBottom: spacing.xxs },
  footnote: { marginTop: 'auto', marginBottom: -spacing.md, paddingTop: spacing.md },
});
