import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/row';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';

import { useOpenLink } from './use-open-link';

const SOURCES = [
  { name: 'openStreetMap', url: 'https://www.openstreetmap.org/copyright' },
  { name: 'geoNames', url: 'https://www.geonames.org/' },
] as const;

/** The attribution that the licences of the store and postcode data require. */
export function DataCredits() {
  const { t } = useTranslation('stores');
  const openLink = useOpenLink();
  return (
    <Row wrap justify="center" style={styles.credits}>
      {SOURCES.map(({ name, url }) => (
        <Touchable
          key={name}
          role="link"
          accessibilityLabel={t(`credits.${name}`)}
          onPress={() => openLink(url)}
          style={styles.link}
        >
          <Text variant="caption" align="center" style={styles.label}>
            {t(`credits.${name}`)}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  credits: { rowGap: 0 },
  link: { maxWidth: '100%', justifyContent: 'center' },
  label: { textDecorationLine: 'underline' },
});
