import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { radii, sizes, spacing, type Tone } from '@/constants/theme';
import { useScaledWidth } from '@/hooks/use-is-narrow';

import { Button } from './button';
import { Icon, type IconName } from './icon';

export interface Action {
  label: string;
  onPress: () => void;
}

interface NoticeProps extends ViewProps {
  icon: IconName;
  tone: Tone;
  action?: Action;
  children: ReactNode;
}

const MIN_TRAILING_ACTION_WIDTH = 300;

/** The layout that a banner and a toast share. With large text, the action moves under the text. */
export function Notice({ icon, tone, action, children, style, ...props }: NoticeProps) {
  const isStacked = useScaledWidth() < MIN_TRAILING_ACTION_WIDTH;
  const button = action && (
    <Button
      variant="text"
      {...action}
      style={[styles.action, isStacked ? styles.stackedAction : styles.trailingAction]}
    />
  );
  return (
    <View style={[styles.notice, style]} {...props}>
      <Icon name={icon} color={tone} />
      <View style={styles.text}>
        {children}
        {isStacked && button}
      </View>
      {!isStacked && button}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.panelGap,
    paddingHorizontal: spacing.panelPadding,
    borderRadius: radii.panel,
    borderWidth: sizes.border,
  },
  text: { flex: 1, paddingVertical: spacing.sm },
  action: { paddingHorizontal: 0 },
  trailingAction: { maxWidth: '40%' },
  stackedAction: {
    alignSelf: 'flex-start',
    justifyContent: 'flex-start',
    marginBottom: -spacing.xs,
  },
});
