import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { applyOpacity, colors, opacities, spacing, type Tone } from '@/constants/theme';
import { formatCardNumber, type CardIdentity } from '@/services/cards/card-text';

import { Text } from '../text';

import { useCardText } from './use-card-text';

const TONES: Tone[] = ['accent', 'violet', 'blue', 'success', 'warning'];
const MIN_LABELLED_WIDTH = 80;
const MIN_LARGE_WIDTH = 160;

function getSetTone(setId: string): Tone {
  const hash = [...setId].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return TONES[hash % TONES.length] ?? 'accent';
}

/** The drawn face of a card without an image. A narrow one has room for an initial and a number. */
export function CardFace({ card, width }: { card: CardIdentity; width: number }) {
  const { getName, getSetName } = useCardText();
  const tone = getSetTone(card.setId);
  const color = colors[tone];
  const isLabelled = width >= MIN_LABELLED_WIDTH;
  const isLarge = width >= MIN_LARGE_WIDTH;
  const textProps = { align: 'center', allowFontScaling: false } as const;

  return (
    <View style={[styles.face, { backgroundColor: applyOpacity(tone, opacities.fill) }]}>
      <Svg viewBox="0 0 63 88" width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Rect
          x={2.5}
          y={2.5}
          width={58}
          height={83}
          rx={2.5}
          fill="none"
          stroke={color}
          strokeOpacity={0.55}
          strokeWidth={0.7}
        />
        {isLabelled && (
          <>
            <Circle cx={31.5} cy={44} r={13} fill={color} fillOpacity={0.1} />
            <Circle
              cx={31.5}
              cy={44}
              r={16}
              fill="none"
              stroke={color}
              strokeOpacity={0.3}
              strokeWidth={0.4}
            />
            <Path d="M31.5 35q1.4 7.6 9 9q-7.6 1.4-9 9q-1.4-7.6-9-9q7.6-1.4 9-9z" fill={color} />
          </>
        )}
      </Svg>
      {isLabelled ? (
        <View style={[styles.labels, { padding: width * 0.07 }]}>
          <Text {...textProps} variant={isLarge ? 'sectionTitle' : 'tabLabel'} numberOfLines={2}>
            {getName(card)}
          </Text>
          <View>
            <Text
              {...textProps}
              variant={isLarge ? 'body' : 'tabLabel'}
              color="textSecondary"
              numberOfLines={1}
            >
              {getSetName(card)}
            </Text>
            <Text {...textProps} variant={isLarge ? 'button' : 'tabLabel'} color={tone}>
              {formatCardNumber(card)}
            </Text>
          </View>
        </View>
      ) : (
        <View style={styles.monogram}>
          <Text {...textProps} variant="price" color={tone}>
            {getName(card).charAt(0)}
          </Text>
          <Text {...textProps} variant="tabLabel" color="textSecondary" numberOfLines={1}>
            {card.number}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  face: { flex: 1 },
  labels: { flex: 1, justifyContent: 'space-between' },
  monogram: { flex: 1, justifyContent: 'center', paddingHorizontal: spacing.xxs },
});
