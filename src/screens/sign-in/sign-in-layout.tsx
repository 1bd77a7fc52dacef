import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { HeroIllustration } from '@/components/artwork/hero-illustration';
import type { IllustrationName } from '@/components/artwork/illustration';
import { IconButton } from '@/components/icon-button';
import { LanguageButton } from '@/components/language-button';
import { PageIntro } from '@/components/page-intro';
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
  const { t } = useTranslation();
  useAndroidBack(onBack !== undefined, () => onBack?.());
  const header = (
    <Row justify={onBack ? 'space-between' : 'flex-end'}>
      {onBack && (
        <IconButton icon="chevron-back" accessibilityLabel={t('actions.back')} onPress={onBack} />
      )}
      <LanguageButton />
    </Row>
  );
  return (
    <Screen header={header}>
      <HeroIllustration name={illustration} reservedHeight={580} />
      <PageIntro overline={t('appName')} title={title} message={message} />
      {children}
      <Text variant="caption" align="center" style={styles.footnote}>
        {t('nonAffiliation')}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  footnote: { marginTop: 'auto', marginBottom: -spacing.md, paddingTop: spacing.md },
});
