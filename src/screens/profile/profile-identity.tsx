import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Profile } from '@/api';
import { Avatar } from '@/components/avatar';
import { Chip } from '@/components/chip';
import { Icon } from '@/components/icon';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { spacing } from '@/constants/theme';

import { AvatarRings } from './avatar-rings';
import { DisplayNameForm } from './display-name-form';
import { HomeForm } from './home-form';

export function ProfileIdentity({ user }: { user: Profile }) {
  const { t } = useTranslation('profile');
  const [editedField, setEditedField] = useState<'name' | 'home' | null>(null);
  const closeSheet = () => setEditedField(null);
  return (
    <View style={styles.identity}>
      <View style={styles.portrait}>
        <AvatarRings />
        <Avatar large name={user.displayName} />
      </View>
      <Touchable
        accessibilityLabel={t('name.edit', { name: user.displayName })}
        onPress={() => setEditedField('name')}
        style={styles.nameButton}
      >
        <Text variant="screenTitle" align="center" style={styles.name}>
          {user.displayName}
        </Text>
        <Icon name="create-outline" size="sm" color="accent" />
      </Touchable>
      <Chip
        selected
        icon="location-outline"
        label={t('home.pill', { name: user.home.name })}
        accessibilityLabel={t('home.edit', { name: user.home.name })}
        onPress={() => setEditedField('home')}
      />
      <Sheet visible={editedField === 'name'} onClose={closeSheet} title={t('name.title')}>
        <DisplayNameForm displayName={user.displayName} onSaved={closeSheet} />
      </Sheet>
      <Sheet visible={editedField === 'home'} onClose={closeSheet} title={t('home.title')}>
        <HomeForm canUseGeolocation={user.canUseGeolocation} onSaved={closeSheet} />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', paddingTop: spacing.sm },
  portrait: { alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
  nameButton: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginTop: spacing.xs,
    // Balances the icon, so that the name is centred under the avatar.
    paddingLeft: spacing.xl,
  },
  name: { flexShrink: 1 },
});
