import { FadeIn, FadeInDown, FadeInUp, FadeOut, ZoomIn } from 'react-native-reanimated';

export const durationsMs = { short: 160, medium: 260, long: 600 } as const;

const STAGGER_DELAY_MS = 45;
const MAX_STAGGERED_INDEX = 8;

/** For the `entering` and `exiting` props. Reanimated skips them when the system reduces motion. */
export const transitions = {
  fadeIn: FadeIn.duration(durationsMs.short),
  fadeOut: FadeOut.duration(durationsMs.short),
  riseIn: FadeInDown.duration(durationsMs.medium),
  dropIn: FadeInUp.duration(durationsMs.medium),
  zoomIn: ZoomIn.duration(durationsMs.medium),
  createStaggeredRiseIn: (index: number) =>
    FadeInDown.duration(durationsMs.medium).delay(
      Math.min(index, MAX_STAGGERED_INDEX) * STAGGER_DELAY_MS,
    ),
} as const;
