import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { Illustration } from '@/components/artwork/illustration';
import { Text } from '@/components/text';
import { transitions } from '@/constants/motion';
import { spacing } from '@/constants/theme';

const ILLUSTRATION_HEIGHT = 84;

export function CompletionNotice({ text }: { text: string }) {
  const { t } = useTranslation('trades');
  return (
    <View style={styles.notice}>
      <Animated.View entering={transitions.zoomIn}>
        <Illustration name="done" height={ILLUSTRATION_HEIGHT} />
      </Animated.View>
      <Animated.View entering={transitions.riseIn}>
        <Text variant="price" role="heading" align="center">
          {t('thread.completedTitle')}
        </Text>
        <Text variant="caption" align="center">
          {text}
        </Text>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { alignItems: 'center', gap: spacing.xxs, paddingVertical: spacing.xs },
});
