import Ionicons from '@expo/vector-icons/Ionicons';
import { Fraunces_500Medium } from '@expo-google-fonts/fraunces/500Medium';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';

import { fontFamilies } from './theme';

export const fontAssets = {
  [fontFamilies.serif]: Fraunces_500Medium,
  [fontFamilies.regular]: Inter_400Regular,
  [fontFamilies.semiBold]: Inter_600SemiBold,
  ...Ionicons.font,
};
