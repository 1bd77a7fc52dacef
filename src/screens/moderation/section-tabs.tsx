import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { QueueCounts, QueueSection } from '@/api';
import { zQueueSection } from '@/api/zod.gen';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { colors, radii, sizes, spacing } from '@/constants/theme';

export const SECTIONS = zQueueSection.options;

interface SectionTabsProps {
  counts: QueueCounts | undefined;
  value: QueueSection;
  onChange: (section: QueueSection) => void;
}

export function SectionTabs({ counts, value, onChange }: SectionTabsProps) {
  const { t } = useTranslation('moderation');
  return (
    <View role="tablist" aria-label={t('queue.title')} style={styles.tabs}>
      {SECTIONS.map((section) => {
        const label = t(`queue.sections.${section}`);
        const count = counts?.[section];
        const isSelected = section === value;
        const countColor = count ? 'textPrimary' : 'textMuted';
        return (
          <Touchable
            key={section}
            role="tab"
            accessibilityLabel={count ? `${label}, ${t('queue.itemCount', { count })}` : label}
            aria-selected={isSelected}
            onPress={() => onChange(section)}
            style={[styles.tab, isSelected && styles.selectedTab]}
          >
            <Text variant="sectionTitle" color={isSelected ? 'accent' : countColor}>
              {count ?? '—'}
            </Text>
            <Text variant="tabLabel" color={isSelected ? 'accent' : 'textMuted'}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: {
    flexDirection: 'row',
    padding: spacing.xxs,
    borderRadius: radii.panel,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.xxs,
    borderRadius: radii.panel - spacing.xxs,
  },
  selectedTab: { backgroundColor: colors.surfaceRaised },
});
