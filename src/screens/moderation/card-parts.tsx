import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ModeratedReport } from '@/api';
import { Row } from '@/components/row';
import { Text } from '@/components/text';
import { applyOpacity, colors, opacities, radii, sizes, spacing } from '@/constants/theme';
import type { Tone } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { useNow, useNowSelector } from '@/hooks/use-now';

interface CardHeadingProps {
  topic: string;
  tone?: Tone;
  time: string;
  title: string;
  subtitle?: string | null;
}

export function CardHeading({ topic, tone, time, title, subtitle }: CardHeadingProps) {
  const { formatAge } = useFormat();
  const age = useNowSelector((now) => formatAge(time, now));
  return (
    <View style={styles.heading}>
      <Row align="baseline">
        <Text variant="overline" color={tone} style={styles.topic}>
          {topic}
        </Text>
        <Text variant="caption">{age}</Text>
      </Row>
      <Text variant="rowTitle" role="heading">
        {title}
      </Text>
      {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
    </View>
  );
}

interface InsetProps {
  label: string;
  /** Marks the thing that the moderator is deciding on. */
  tone?: Tone;
  children: ReactNode;
}

/** Quotes a value. It is plain text, so a link inside it cannot be tapped. */
export function Inset({ label, tone, children }: InsetProps) {
  const toneStyle = tone && { borderColor: applyOpacity(tone, opacities.badgeBorder) };
  return (
    <View style={[styles.inset, toneStyle]}>
      <Text variant="badge" color={tone ?? 'textMuted'}>
        {label}
      </Text>
      <Text color={tone ? 'textPrimary' : 'textSecondary'}>{children}</Text>
    </View>
  );
}

export function useReportDetails() {
  const { t } = useTranslation(['moderation', 'common']);
  const { formatTimeAgo } = useFormat();
  const now = useNow();
  return ({ purchaseMode, level, confirmationCount, createdAt }: ModeratedReport) =>
    [
      formatTimeAgo(createdAt, now),
      purchaseMode ? t(`common:purchaseModes.${purchaseMode}`) : t(`common:levels.${level}`),
      confirmationCount > 0 && t('confirmations', { count: confirmationCount }),
    ]
      .filter(Boolean)
      .join(' · ');
}

export function ReportInset({ report, tone }: { report: ModeratedReport; tone?: Tone }) {
  const { t } = useTranslation('moderation');
  const getReportDetails = useReportDetails();
  return (
    <Inset label={`${t('subjects.restock_report')} · ${getReportDetails(report)}`} tone={tone}>
      {report.productNames.join(', ')}
    </Inset>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xxs / 2 },
  topic: { flex: 1 },
  inset: {
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.control,
    borderWidth: sizes.border,
    borderColor: colors.surfaceInset,
    backgroundColor: colors.surfaceInset,
  },
});
