import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { TradeCopy } from '@/api';
import { applyOpacity, iconSizes, opacities, radii, sizes, spacing } from '@/constants/theme';
import { useIsNarrow } from '@/hooks/use-is-narrow';
import { memoizeByValue } from '@/lib/memoize-by-value';
import { getCopyKey } from '@/services/trades/offer-values';

import { CardImage } from '../cards/card-image';
import { useCardText } from '../cards/use-card-text';
import { Icon } from '../icon';
import { Row } from '../row';
import { Text } from '../text';

export interface PreviewSide {
  label: string;
  /** Emphasised after the label: a count, a total or an amount of cash. */
  figure?: string;
  copies: readonly TradeCopy[];
  /** Takes the place of the cards on a side that gives only cash. */
  cashText?: string;
}

interface SwapPreviewProps {
  sides: readonly PreviewSide[];
  /** A match captions each card with its condition and language; an offer shows quantities. */
  kind: 'match' | 'offer';
}

const PANEL_INSET = spacing.gutter + spacing.panelPadding + sizes.border;
const MIN_THUMBNAIL_WIDTH = 43;
const MAX_THUMBNAIL_WIDTH = 58;
const MAX_THUMBNAIL_COUNT = 3;
const MIN_NAME_WIDTH = 76;
const ARROW_COLUMN_WIDTH = iconSizes.md + spacing.xs;

function useThumbnailLayout(centreWidth: number) {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const sideWidth = (windowWidth - 2 * PANEL_INSET - centreWidth) / 2;
  const fittingCount = Math.floor((sideWidth + spacing.xxs) / (MIN_THUMBNAIL_WIDTH + spacing.xxs));
  const count = Math.max(1, Math.min(MAX_THUMBNAIL_COUNT, fittingCount));
  const fittingWidth = Math.floor((sideWidth + spacing.xxs) / count) - spacing.xxs;
  const width = Math.min(fittingWidth, MAX_THUMBNAIL_WIDTH);
  return { count, width, hasRoomForName: sideWidth - width >= MIN_NAME_WIDTH * fontScale };
}

interface SideProps {
  side: PreviewSide;
  kind: SwapPreviewProps['kind'];
  alignsRight?: boolean;
}

/** Fills the side of a single card. */
function CopyName({ copy, align }: { copy: TradeCopy; align?: 'right' }) {
  const { getName, formatAttributes } = useCardText();
  return (
    <View style={styles.name}>
      <Text variant="captionStrong" align={align} numberOfLines={2}>
        {getName(copy.card)}
      </Text>
      <Text variant="tabLabel" color="textMuted" align={align} numberOfLines={1}>
        {formatAttributes(copy)}
      </Text>
    </View>
  );
}

function Side({ side, kind, alignsRight }: SideProps) {
  const { t } = useTranslation('trades');
  const { formatAttributes } = useCardText();
  const { count, width, hasRoomForName } = useThumbnailLayout(
    kind === 'offer' ? ARROW_COLUMN_WIDTH : spacing.lg,
  );
  const hiddenCount = side.copies.slice(count).reduce((total, copy) => total + copy.quantity, 0);
  const isNarrow = useIsNarrow();
  const inlineSeparator = side.figure?.startsWith('+') ? ' ' : ' · ';
  const align = alignsRight ? 'right' : undefined;
  const namedCopy = hasRoomForName && side.copies.length === 1 ? side.copies[0] : undefined;
  const name = namedCopy && <CopyName copy={namedCopy} align={align} />;

  function getOverlayText(copy: TradeCopy, index: number) {
    if (kind === 'match') return null;
    if (index === count - 1 && hiddenCount > 0) return `+${hiddenCount + copy.quantity - 1}`;
    return copy.quantity > 1 ? `×${copy.quantity}` : null;
  }

  return (
    <View style={[styles.side, kind === 'offer' && styles.offerSide]}>
      <Text variant="caption" color="textSecondary" align={align}>
        {side.label}
        {side.figure && (isNarrow ? '\n' : inlineSeparator)}
        <Text variant="captionStrong">{side.figure}</Text>
      </Text>
      <Row gap="xxs" align="flex-start" justify={alignsRight ? 'flex-end' : undefined}>
        {alignsRight && name}
        {side.copies.slice(0, count).map((copy, index) => (
          <View key={getCopyKey(copy)} style={[styles.thumbnail, { width }]}>
            <CardImage card={copy.card} width={width} />
            {kind === 'match' && !name && (
              <Text
                variant="tabLabel"
                color="textMuted"
                align="center"
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {formatAttributes(copy)}
              </Text>
            )}
            {getOverlayText(copy, index) && (
              <Text variant="badge" color="accent" style={styles.overlay}>
                {getOverlayText(copy, index)}
              </Text>
            )}
          </View>
        ))}
        {!alignsRight && name}
        {side.copies.length === 0 && (
          <Text variant={side.cashText ? 'sectionTitle' : 'caption'} style={styles.placeholder}>
            {side.cashText ?? t('noCard')}
          </Text>
        )}
      </Row>
    </View>
  );
}

/** One or two columns of card thumbnails, sized for a full-width panel. */
export const SwapPreview = memoizeByValue(function SwapPreview({
  sides: [first, second],
  kind,
}: SwapPreviewProps) {
  return (
    <Row gap={kind === 'offer' ? 'xxs' : 'lg'} align="stretch">
      {first && <Side side={first} kind={kind} />}
      {kind === 'offer' && (
        <View style={styles.arrow}>
          <Icon name="swap-horizontal-outline" color="accent" />
        </View>
      )}
      {second && <Side side={second} kind={kind} alignsRight={kind === 'offer'} />}
    </Row>
  );
});

const styles = StyleSheet.create({
  side: { flex: 1, gap: spacing.xxs },
  // The thumbnails stay aligned when one label wraps.
  offerSide: { justifyContent: 'space-between' },
  thumbnail: { gap: spacing.xxs },
  name: { flex: 1, alignSelf: 'center', paddingHorizontal: spacing.xxs },
  arrow: { justifyContent: 'center', paddingTop: spacing.lg },
  placeholder: { flexShrink: 1, paddingVertical: spacing.md },
  overlay: {
    position: 'absolute',
    right: sizes.border,
    bottom: sizes.border,
    overflow: 'hidden',
    paddingHorizontal: spacing.xxs,
    borderRadius: radii.thumbnail,
    backgroundColor: applyOpacity('background', 1 - opacities.fill),
  },
});
