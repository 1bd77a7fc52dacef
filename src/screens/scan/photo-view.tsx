import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Photo } from '@/adapters/photos';
import type { PhotoPoint } from '@/api';
import { radii } from '@/constants/theme';

import { getEnclosingRegion } from './photo-region';

interface PhotoViewProps {
  photo: Photo;
  height: number;
  /** The view zooms in on these points. */
  focusPoints?: PhotoPoint[];
  /** Draws over the whole photo, given its size on screen. */
  renderOverlay?: (size: { width: number; height: number }) => ReactNode;
}

export function PhotoView({ photo, height, focusPoints = [], renderOverlay }: PhotoViewProps) {
  const [availableWidth, setAvailableWidth] = useState(0);
  const region = getEnclosingRegion(focusPoints);
  const scale = Math.min(
    availableWidth / (region.width * photo.width),
    height / (region.height * photo.height),
  );
  const size = { width: photo.width * scale, height: photo.height * scale };
  const viewport = { width: region.width * size.width, height: region.height * size.height };
  const offset = { left: -region.left * size.width, top: -region.top * size.height };

  return (
    <View
      onLayout={(event) => setAvailableWidth(event.nativeEvent.layout.width)}
      style={[styles.container, { height }]}
    >
      <View style={[styles.viewport, viewport]}>
        <View style={[styles.photo, size, offset]}>
          <Image aria-hidden source={photo.uri} cachePolicy="memory" style={size} />
          {renderOverlay?.(size)}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
  viewport: { overflow: 'hidden', borderRadius: radii.thumbnail },
  photo: { position: 'absolute' },
});
