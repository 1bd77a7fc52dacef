import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { OfferView } from '@/api';
import { Badge } from '@/components/badge';
import { Panel } from '@/components/panel';
import { MeetingLine } from '@/components/trades/meeting-line';
import { QueuedWriteStatus } from '@/components/trades/queued-write-status';
import { TermsPreview } from '@/components/trades/terms-preview';
import { useCollectorText } from '@/components/trades/use-collector-text';
import { useOfferStatus } from '@/components/trades/use-offer-status';
import { useTermsText } from '@/components/trades/use-terms-text';
import type { StoredWrite } from '@/database/outbox-table';
import { useFormat } from '@/hooks/use-format';
import { useNowSelector } from '@/hooks/use-now';
import { memoizeByValue } from '@/lib/memoize-by-value';
import type { NewOfferPayload } from '@/services/trades/trade-writes';

import { CollectorHeading } from './collector-heading';

export const OfferCard = memoizeByValue(function OfferCard({ offer }: { offer: OfferView }) {
  const { t } = useTranslation(['trades', 'common']);
  const { formatTimeAgo } = useFormat();
  const age = useNowSelector((now) => formatTimeAgo(offer.updatedAt, now));
  const name = useCollectorText().getName(offer.counterpart);
  const summary = useTermsText(name).formatTerms(offer.terms);
  const status = useOfferStatus(offer);
  const { unreadCount: count, meeting } = offer;
  const label = `${t('offers.open', { name })}. ${status.label}. ${summary}`;

  return (
    <Panel
      tone={count > 0 || status.tone === 'accent' ? 'accent' : undefined}
      accessibilityLabel={count > 0 ? t('common:unreadLabel', { label, count }) : label}
      onPress={() => router.push(`/offers/${offer.id}`)}
    >
      <CollectorHeading
        name={name}
        caption={age}
        badge={<Badge {...status} />}
        unreadCount={count}
      />
      <TermsPreview terms={offer.terms} />
      {offer.status === 'accepted' && meeting && <MeetingLine meeting={meeting} />}
    </Panel>
  );
});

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
