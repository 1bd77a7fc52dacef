import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CardSummary } from '@/api';
import { CardImage } from '@/components/cards/card-image';
import { useCardText } from '@/components/cards/use-card-text';
import { Icon, type IconName } from '@/components/icon';
import { Row } from '@/components/row';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { applyOpacity, opacities, radii, sizes, spacing } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { useCurrentUser } from '@/services/users/current-user';

const PILL_HEIGHT = 22;
const PILL_OPACITY = 0.88;

export function openCard(card: CardSummary): void {
  router.push({ pathname: '/cards/[id]', params: { id: card.id } });
}

function TilePill({ icon, label }: { icon?: IconName; label?: string }) {
  return (
    <View style={styles.pill}>
      {icon && <Icon name={icon} size="xs" color="accent" />}
      {label ? (
        <Text variant="badge" color="accent" numberOfLines={1}>
          {label}
        </Text>
      ) : null}
    </View>
  );
}

interface CardTileProps {
  card: CardSummary;
  width: number;
  caption: string;
  valueCents: number | null;
  /** Shown above the pills, such as a variant or a maximum price. */
  tag?: string;
  quantity?: number;
  isForTrade?: boolean;
  isWanted?: boolean;
  isMissing?: boolean;
  isPending?: boolean;
}

export function CardTile({
  card,
  width,
  caption,
  valueCents,
  tag,
  quantity = 0,
  ...flags
}: CardTileProps) {
  const { t } = useTranslation(['binder', 'common']);
  const { formatMoney, formatInteger } = useFormat();
  const { getName } = useCardText();
  const { isMinor } = useCurrentUser();
  const isForTrade = flags.isForTrade && !isMinor;
  const labelParts = [
    getName(card),
    caption,
    tag,
    quantity > 0 && t('tile.copyCount', { count: quantity }),
    isForTrade && t('filters.forTrade'),
    flags.isMissing && t('tile.missing'),
    flags.isWanted && t('tile.wanted'),
    valueCents !== null && formatMoney(valueCents),
    flags.isPending && t('common:states.pending'),
  ];

  return (
    <Touchable
      accessibilityLabel={labelParts.filter(Boolean).join(', ')}
      onPress={() => openCard(card)}
    >
      <View style={styles.picture}>
        <CardImage card={card} width={width} style={flags.isMissing && styles.dimmed} />
        <View style={styles.overlay}>
          {tag ? <TilePill label={tag} /> : null}
          <Row gap="xxs" justify="space-between" style={styles.pillRow}>
            <Row gap="xxs">
              {isForTrade && <TilePill icon="swap-horizontal" />}
              {flags.isWanted && <TilePill icon="heart" />}
            </Row>
            {quantity > 1 && <TilePill label={`×${formatInteger(quantity)}`} />}
          </Row>
        </View>
      </View>
      <Row gap="xxs">
        {flags.isPending && <Icon name="time-outline" size="xs" color="warning" />}
        <Text
          variant="captionStrong"
          color={flags.isMissing ? 'textMuted' : undefined}
          numberOfLines={1}
          style={styles.name}
        >
          {getName(card)}
        </Text>
      </Row>
      <View style={styles.captionRow}>
        <Text variant="caption" numberOfLines={1}>
          {caption}
        </Text>
        <Text variant="caption" color="accent">
          {formatMoney(valueCents)}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  picture: { marginBottom: spacing.xxs },
  dimmed: { opacity: opacities.panelBorder },
  overlay: {
    position: 'absolute',
    inset: spacing.xxs,
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
    gap: spacing.xxs,
  },
  pillRow: { alignSelf: 'stretch' },
  pill: {
    maxWidth: '100%',
    minHeight: PILL_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs - sizes.border,
    borderRadius: radii.pill,
    borderWidth: sizes.border,
    borderColor: applyOpacity('accent', opacities.badgeBorder),
    backgroundColor: applyOpacity('background', PILL_OPACITY),
  },
  name: { flex: 1 },
  captionRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.xxs,
  },
});
