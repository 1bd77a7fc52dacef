import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { OfferView } from '@/api';
import { Badge } from '@/components/badge';
import { CountBadge } from '@/components/count-badge';
import { Panel } from '@/components/panel';
import { Row } from '@/components/row';
import { MeetingLine } from '@/components/trades/meeting-line';
import { QueuedWriteStatus } from '@/components/trades/queued-write-status';
import { TermsPreview } from '@/components/trades/terms-preview';
import { useCollectorText } from '@/components/trades/use-collector-text';
import { useOfferStatus } from '@/components/trades/use-offer-status';
import { useTermsText } from '@/components/trades/use-terms-text';
import type { StoredWrite } from '@/database/outbox-table';
import { useFormat } from '@/hooks/use-format';
import { useNow } from '@/hooks/use-now';
import type { NewOfferPayload } from '@/services/trades/trade-writes';

import { CollectorHeading } from './collector-heading';

export function OfferCard({ offer }: { offer: OfferView }) {
  const { t } = useTranslation(['trades', 'common']);
  const { formatTimeAgo } = useFormat();
  const now = useNow();
  const name = useCollectorText().getName(offer.counterpart);
  const summary = useTermsText(name).formatTerms(offer.terms);
  const status = useOfferStatus(offer);
  const { unreadCount: count, allowedActions, meeting } = offer;
  const label = `${t('offers.open', { name })}. ${status.label}. ${summary}`;

  return (
    <Panel
      tone={count > 0 || allowedActions.includes('accept') ? 'accent' : undefined}
      accessibilityLabel={count > 0 ? t('common:unreadLabel', { label, count }) : label}
      onPress={() => router.push(`/offers/${offer.id}`)}
    >
      <Row>
        <CollectorHeading
          name={name}
          caption={formatTimeAgo(offer.updatedAt, now)}
          badge={<Badge {...status} />}
          style={styles.heading}
        />
        <CountBadge count={count} />
      </Row>
      <TermsPreview terms={offer.terms} />
      {offer.status === 'accepted' && meeting && <MeetingLine meeting={meeting} />}
    </Panel>
  );
}

export function QueuedOfferCard({ write }: { write: StoredWrite<NewOfferPayload> }) {
  const { collector, terms } = write.payload;
  const caption = useCollectorText().formatSummary(collector);
  return (
    <Panel tone={write.failure ? 'danger' : 'warning'}>
      <CollectorHeading name={collector.displayName} caption={caption} />
      <TermsPreview terms={terms} />
      <QueuedWriteStatus write={write} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  heading: { flex: 1 },
});
