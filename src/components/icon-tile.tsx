import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, type Tone } from '@/constants/theme';

import { Icon, type IconName } from './icon';

export function IconTile({ icon, tone = 'accent' }: { icon: IconName; tone?: Tone }) {
  return (
    <View style={styles.tile}>
      <Icon name={icon} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: sizes.border,
    borderColor: colors.borderAccent,
    backgroundColor: colors.surface,
  },
});
