import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { spacing } from '@/constants/theme';

export type LegalDocument = 'privacy' | 'terms';

interface LegalSheetProps {
  /** Null closes the sheet. */
  document: LegalDocument | null;
  onClose: () => void;
}

export function LegalSheet({ document, onClose }: LegalSheetProps) {
  const { t } = useTranslation('onboarding');
  const { title, sections } = t(`legal.${document ?? 'privacy'}`, { returnObjects: true });
  return (
    <Sheet fullHeight visible={document !== null} onClose={onClose} title={title}>
      {Object.values(sections).map(({ heading, body }) => (
        <View key={heading} style={styles.section}>
          <Text variant="overline" role="heading">
            {heading}
          </Text>
          <Text color="textSecondary">{body}</Text>
        </View>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xxs, marginBottom: spacing.xs },
});
