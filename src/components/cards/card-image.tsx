import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors } from '@/constants/theme';
import { useIsOnline } from '@/hooks/use-is-online';
import type { CardIdentity } from '@/services/cards/card-text';
import { resolveApiUrl } from '@/services/http/http-client';

import { CardFace } from './card-face';

const HEIGHT_RATIO = 88 / 63;
const CORNER_RATIO = 0.055;
const MAX_THUMBNAIL_WIDTH = 160;

interface CardImageProps {
  card: CardIdentity;
  width: number;
  style?: StyleProp<ViewStyle>;
}

/** Decorative: the enclosing control or the adjacent text names the card. */
export function CardImage({ card, width, style }: CardImageProps) {
  const isOnline = useIsOnline();
  const [failedAttempts, setFailedAttempts] = useState<string[]>([]);
  // A failure offline says nothing about the same path online.
  const getAttemptKey = (path: string) => `${isOnline} ${path}`;
  // Offline, the thumbnail is usually cached when the large image is not.
  const paths =
    width > MAX_THUMBNAIL_WIDTH ? [card.imagePath, card.thumbnailPath] : [card.thumbnailPath];
  const path = paths.find(
    (candidate) => candidate && !failedAttempts.includes(getAttemptKey(candidate)),
  );
  const shape = { width, height: width * HEIGHT_RATIO, borderRadius: width * CORNER_RATIO };

  return (
    <View aria-hidden style={[styles.frame, shape, style]}>
      {path ? (
        <Image
          source={resolveApiUrl(path)}
          recyclingKey={card.id}
          cachePolicy="memory-disk"
          onError={() => setFailedAttempts((attempts) => [...attempts, getAttemptKey(path)])}
          style={styles.image}
        />
      ) : (
        <CardFace card={card} width={width} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', backgroundColor: colors.surfaceInset },
  image: { flex: 1 },
});
