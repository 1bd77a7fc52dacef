import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { applyOpacity, colors, opacities, radii, sizes, spacing } from '@/constants/theme';

interface MessageBubbleProps {
  body: string;
  isMine: boolean;
  /** The time, or the state of an unsent message. */
  footer?: ReactNode;
  /** Opens the report menu of a received message. */
  onOpenMenu?: () => void;
}

/** The body is plain text: a link in it is never detected, so it cannot be tapped. */
export function MessageBubble({ body, isMine, footer, onOpenMenu }: MessageBubbleProps) {
  const { t } = useTranslation('trades');
  const bubbleStyle = [styles.bubble, isMine ? styles.myBubble : styles.theirBubble];
  return (
    <View style={[styles.message, isMine && styles.myMessage]}>
      {onOpenMenu ? (
        <Touchable
          accessibilityLabel={body}
          accessibilityHint={t('abuse.titles.message')}
          onPress={onOpenMenu}
          onLongPress={onOpenMenu}
          style={bubbleStyle}
        >
          <Text>{body}</Text>
        </Touchable>
      ) : (
        <View style={bubbleStyle}>
          <Text>{body}</Text>
        </View>
      )}
      {footer}
    </View>
  );
}

const styles = StyleSheet.create({
  message: { alignItems: 'flex-start', gap: spacing.xxs },
  myMessage: { alignItems: 'flex-end' },
  bubble: {
    maxWidth: '80%',
    justifyContent: 'center',
    paddingHorizontal: spacing.panelPadding,
    paddingVertical: spacing.panelGap,
    borderRadius: radii.panel,
    borderWidth: sizes.border,
  },
  myBubble: {
    borderBottomRightRadius: radii.thumbnail,
    borderColor: applyOpacity('accent', opacities.panelBorder),
    backgroundColor: applyOpacity('accent', opacities.fill),
  },
  theirBubble: {
    borderBottomLeftRadius: radii.thumbnail,
    borderColor: colors.surfaceRaised,
    backgroundColor: colors.surfaceRaised,
  },
});
