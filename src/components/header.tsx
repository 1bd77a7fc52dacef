import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { IconButton } from './icon-button';
import { Row } from './row';
import { Text } from './text';

interface HeaderProps {
  title: string;
  overline?: string;
  /** `IconButton`s at the trailing edge. */
  actions?: ReactNode;
}

/** Goes back, or to the first tab when a link or a notification opened this screen directly. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

function HeaderTitle({
  title,
  overline,
  variant,
}: HeaderProps & { variant: 'screenTitle' | 'sectionTitle' }) {
  // A tab's title is one word, which must shrink instead of breaking.
  const isTabTitle = variant === 'screenTitle';
  return (
    <View style={styles.title}>
      {overline ? (
        <Text variant="overline" numberOfLines={1}>
          {overline}
        </Text>
      ) : null}
      <Text
        variant={variant}
        role="heading"
        numberOfLines={isTabTitle ? 1 : 3}
        adjustsFontSizeToFit={isTabTitle}
      >
        {title}
      </Text>
    </View>
  );
}

export function TabHeader({ actions, ...titleProps }: HeaderProps) {
  return (
    <Row gap="panelGap" style={styles.header}>
      <HeaderTitle variant="screenTitle" {...titleProps} />
      {actions}
    </Row>
  );
}

export function StackHeader({
  actions,
  onBack = navigateBack,
  ...titleProps
}: HeaderProps & { onBack?: () => void }) {
  const { t } = useTranslation();
  return (
    <Row gap="panelGap" style={styles.header}>
      <IconButton icon="chevron-back" accessibilityLabel={t('actions.back')} onPress={onBack} />
      <HeaderTitle variant="sectionTitle" {...titleProps} />
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.xxs },
  title: { flex: 1 },
});
