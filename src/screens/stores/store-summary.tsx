import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { StoreDetail } from '@/api';
import { Badge } from '@/components/badge';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { Icon } from '@/components/icon';
import { Panel } from '@/components/panel';
import { Row } from '@/components/row';
import { useOpenDirections } from '@/components/stores/use-open-directions';
import { useOpenLink } from '@/components/stores/use-open-link';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { spacing } from '@/constants/theme';
import { getDomainName } from '@/lib/domain-name';

import { FollowButton } from './follow-button';

export function StoreSummary({ store }: { store: StoreDetail }) {
  const { t } = useTranslation(['stores', 'common']);
  const openDirections = useOpenDirections();
  const openLink = useOpenLink();
  const { url } = store;
  const isOnline = store.kind === 'online';
  const isOpen = store.status === 'active';
  const location = [
    isOnline && url ? getDomainName(url) : store.address,
    t(`common:countries.${store.country}`),
  ];

  return (
    <>
      {!isOpen && <Banner title={t('store.closed')} message={t('store.closedMessage')} />}
      <Panel tone="accent">
        <Text selectable>{location.filter(Boolean).join(isOnline ? ' · ' : ', ')}</Text>
        {(store.urlVerified || store.verifiedPublic) && (
          <Row wrap>
            {store.urlVerified && (
              <Badge tone="success" icon="checkmark-circle" label={t('store.verifiedLink')} />
            )}
            {store.verifiedPublic && isOpen && (
              <Badge tone="accent" icon="shield-checkmark" label={t('store.meetingPlace')} />
            )}
          </Row>
        )}
        {url && !isOnline && (
          <Touchable
            role="link"
            accessibilityLabel={t('store.openSiteLabel', { domain: getDomainName(url) })}
            onPress={() => openLink(url)}
            style={styles.link}
          >
            <Text variant="chip" color="accent" numberOfLines={1} style={styles.domain}>
              {getDomainName(url)}
            </Text>
            <Icon name="open-outline" size="sm" color="accent" />
          </Touchable>
        )}
        <Row>
          <FollowButton store={store} />
          {!isOnline && (
            <Button
              grow
              variant="secondary"
              icon="navigate-outline"
              label={t('store.directions')}
              onPress={() => openDirections(store)}
            />
          )}
          {isOnline && url && (
            <Button
              grow
              variant="secondary"
              icon="open-outline"
              label={t('store.openSite')}
              onPress={() => openLink(url)}
            />
          )}
        </Row>
      </Panel>
    </>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    marginVertical: -spacing.panelGap,
  },
  domain: { flexShrink: 1 },
});
