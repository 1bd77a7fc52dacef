import { colors } from '@/constants/theme';

export const STACK_OPTIONS = {
  headerShown: false,
  // From iOS 26 the back gesture covers the whole screen by default, and competes with sliders.
  fullScreenGestureEnabled: false,
  contentStyle: { backgroundColor: colors.background },
};
