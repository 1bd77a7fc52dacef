import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { Text } from './text';

interface PageIntroProps {
  overline: string;
  title: string;
  message?: string;
}

/** The heading of a page that opens with an illustration instead of a header. */
export function PageIntro({ overline, title, message }: PageIntroProps) {
  return (
    <View style={styles.intro}>
      <Text variant="overline">{overline}</Text>
      <Text variant="screenTitle" role="heading">
        {title}
      </Text>
      {message ? <Text color="textSecondary">{message}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: spacing.xxs, marginVertical: spacing.xs },
});
