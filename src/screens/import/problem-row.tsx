import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ImportRow, RowReason } from '@/api';
import { Icon, type IconName } from '@/components/icon';
import { IconTile } from '@/components/icon-tile';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { spacing } from '@/constants/theme';

const REASON_ICONS: Record<RowReason, IconName> = {
  unknown_set: 'albums-outline',
  unknown_card: 'help-outline',
  name_mismatch: 'swap-horizontal-outline',
  missing_number: 'help-outline',
  number_is_date: 'calendar-outline',
  ambiguous: 'copy-outline',
  asian_card: 'language-outline',
  sealed_product: 'cube-outline',
  other_game: 'dice-outline',
  invalid_quantity: 'calculator-outline',
  not_owned: 'remove-outline',
  other_list: 'list-outline',
  repeated_header: 'remove-outline',
};

/** A row that is not imported: what the file says, and why. */
export function ProblemRow({ row, onPress }: { row: ImportRow; onPress?: () => void }) {
  const { t } = useTranslation('imports');
  const reason = row.reason ?? 'unknown_card';
  const tone = row.status === 'skipped' ? 'textMuted' : 'warning';
  const line = t('row.line', { line: row.lineNumber });
  const name = row.name || t('row.unnamed');
  const content = (
    <>
      <IconTile icon={REASON_ICONS[reason]} tone={tone} />
      <View style={styles.text}>
        <Text variant="rowTitle" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="caption" numberOfLines={2}>
          {[line, row.setName, row.number].filter(Boolean).join(' · ')}
        </Text>
        <Text variant="captionStrong" color={tone}>
          {t(`reasons.${reason}`)}
        </Text>
      </View>
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      accessibilityLabel={[t('row.fix', { name }), line, t(`reasons.${reason}`)].join(', ')}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
      <Icon name="chevron-forward" size="sm" color="textMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.panelGap,
  },
  text: { flex: 1 },
});
