import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Divider } from '@/components/divider';
import { RecyclingList } from '@/components/recycling-list';
import { SectionTitle } from '@/components/section-title';
import { colors, radii, sizes, spacing } from '@/constants/theme';

import type { ListItem, RowItem } from './preview-items';

interface RowListProps {
  items: ListItem[];
  header: ReactElement;
  renderRow: (item: RowItem) => ReactElement;
}

/** Draws each section as one panel, although its rows are separate, recycled cells. */
export function RowList({ items, header, renderRow }: RowListProps) {
  const { t } = useTranslation('imports');

  function renderItem({ item }: { item: ListItem }) {
    if (item.type === 'section') {
      return (
        <View style={styles.section}>
          <SectionTitle
            title={t(`sections.${item.status}`)}
            caption={t('rowCount', { count: item.rowCount })}
          />
        </View>
      );
    }
    return (
      <View style={[styles.row, item.isFirst && styles.firstRow, item.isLast && styles.lastRow]}>
        {!item.isFirst && <Divider />}
        {renderRow(item)}
      </View>
    );
  }

  return (
    <RecyclingList
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => (item.type === 'section' ? item.status : String(item.rowIndex))}
      getItemType={(item) => (item.type === 'section' ? item.type : item.row.status)}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      maintainVisibleContentPosition={{ disabled: true }}
      indicatorStyle="white"
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.panelGap },
  section: { paddingVertical: spacing.panelGap },
  row: {
    paddingHorizontal: spacing.panelPadding,
    borderLeftWidth: sizes.border,
    borderRightWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstRow: {
    paddingTop: spacing.xxs,
    borderTopWidth: sizes.border,
    borderTopLeftRadius: radii.panel,
    borderTopRightRadius: radii.panel,
  },
  lastRow: {
    paddingBottom: spacing.xxs,
    borderBottomWidth: sizes.border,
    borderBottomLeftRadius: radii.panel,
    borderBottomRightRadius: radii.panel,
  },
});
