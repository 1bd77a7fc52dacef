import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { Illustration, type IllustrationName } from './artwork/illustration';
import { Button } from './button';
import type { IconName } from './icon';
import type { Action } from './notice';
import { Text } from './text';

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message?: string;
  action?: Action & { icon?: IconName };
  secondaryAction?: Action & { icon?: IconName };
  /** A smaller illustration, for a sheet or a section of a page. */
  compact?: boolean;
}

// A page that does not scroll must fit the message and its buttons first.
const MIN_HEIGHT_FOR_ILLUSTRATION = 520;
const MIN_HEIGHT_FOR_LARGE_ILLUSTRATION = 700;

export function EmptyState({
  illustration,
  title,
  message,
  action,
  secondaryAction,
  compact = false,
}: EmptyStateProps) {
  const { height, fontScale } = useWindowDimensions();
  const scaledHeight = height / fontScale;
  const isLarge = !compact && scaledHeight >= MIN_HEIGHT_FOR_LARGE_ILLUSTRATION;
  return (
    <View style={styles.container}>
      {scaledHeight >= MIN_HEIGHT_FOR_ILLUSTRATION && (
        <Illustration name={illustration} height={isLarge ? 172 : 108} />
      )}
      <Text variant={compact ? 'price' : 'sectionTitle'} role="heading" align="center">
        {title}
      </Text>
      {message ? (
        <Text color="textSecondary" align="center" style={styles.message}>
          {message}
        </Text>
      ) : null}
      {(action ?? secondaryAction) && (
        <View style={styles.actions}>
          {action && <Button {...action} />}
          {secondaryAction && <Button variant="secondary" {...secondaryAction} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
  },
  message: { maxWidth: 310 },
  actions: { minWidth: 232, maxWidth: '100%', gap: spacing.xs, marginTop: spacing.sm },
});
