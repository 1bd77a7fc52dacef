import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Match } from '@/api';
import { Badge } from '@/components/badge';
import { IconButton } from '@/components/icon-button';
import { Panel } from '@/components/panel';
import type { SafetySubject } from '@/components/trades/safety-menu';
import { SwapPreview } from '@/components/trades/swap-preview';
import { useCollectorText } from '@/components/trades/use-collector-text';
import { useTermsText } from '@/components/trades/use-terms-text';
import { sizes, spacing } from '@/constants/theme';
import { memoizeByValue } from '@/lib/memoize-by-value';

import { CollectorHeading } from './collector-heading';

interface MatchCardProps {
  match: Match;
  onOpenMenu: (subject: SafetySubject) => void;
}

export const MatchCard = memoizeByValue(function MatchCard({ match, onOpenMenu }: MatchCardProps) {
  const { t } = useTranslation('trades');
  const { collector } = match;
  const name = collector.displayName;
  const summary = useCollectorText().formatSummary(collector);
  const { formatCopies } = useTermsText(name);

  const sides = (['receive', 'give'] as const)
    .filter((direction) => match[direction].cardCount > 0)
    .map((direction) => ({
      label: t(`matches.${direction}`),
      figure: t('cardCount', { count: match[direction].cardCount }),
      copies: match[direction].preview,
    }));
  const isMutual = sides.length === 2;
  const sideLabels = sides.map(
    (side) => `${side.label} ${side.figure}, ${formatCopies(side.copies)}`,
  );

  return (
    <View>
      <Panel
        tone={isMutual ? 'accent' : undefined}
        accessibilityLabel={[t('matches.open', { name }), summary, ...sideLabels].join('. ')}
        onPress={() => router.push(`/propose/${collector.id}`)}
      >
        <CollectorHeading
          name={name}
          caption={summary}
          badge={
            isMutual && <Badge tone="accent" icon="swap-horizontal" label={t('matches.mutual')} />
          }
          style={styles.heading}
        />
        <SwapPreview kind="match" sides={sides} />
      </Panel>
      <IconButton
        variant="plain"
        icon="ellipsis-vertical"
        accessibilityLabel={t('collector.menu', { name })}
        onPress={() => onOpenMenu({ collector })}
        style={styles.menuButton}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  heading: { marginRight: sizes.touchTarget - spacing.lg },
  // A sibling of the panel, since a control inside another is hidden from screen readers.
  menuButton: { position: 'absolute', top: spacing.xxs, right: 0 },
});
