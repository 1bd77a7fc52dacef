import { useTranslation } from 'react-i18next';

import type { AbuseReportItem } from '@/api';
import { Button } from '@/components/button';
import { Panel } from '@/components/panel';
import { Row } from '@/components/row';
import { useDecideItem, type QueueItem } from '@/services/moderation/moderation-mutations';

import { AbuseDetails } from './abuse-details';
import { useToastCallbacks } from './action-callbacks';
import { CorrectionDetails } from './correction-details';
import { LinkDetails, MeetingPlaceDetails } from './store-details';

interface QueueCardProps {
  item: QueueItem;
  onReject: () => void;
  onSanction: (item: AbuseReportItem) => void;
}

function ItemDetails({ item }: { item: QueueItem }) {
  switch (item.kind) {
    case 'correction':
      return <CorrectionDetails item={item} />;
    case 'abuse_report':
      return <AbuseDetails item={item} />;
    case 'meeting_place':
      return <MeetingPlaceDetails item={item} />;
    default:
      return <LinkDetails item={item} />;
  }
}

export function QueueCard({ item, onReject, onSanction }: QueueCardProps) {
  const { t } = useTranslation('moderation');
  const approval = useDecideItem(item, useToastCallbacks(t(`items.${item.kind}.approved`)));
  return (
    <Panel testID="queue-card">
      <ItemDetails item={item} />
      <Row wrap>
        <Button
          grow
          variant="secondary"
          label={t(`items.${item.kind}.reject`)}
          disabled={approval.isPending}
          onPress={onReject}
        />
        <Button
          grow
          label={t(`items.${item.kind}.approve`)}
          loading={approval.isPending}
          onPress={() =>
            item.kind === 'abuse_report' ? onSanction(item) : approval.mutate({ approved: true })
          }
        />
      </Row>
    </Panel>
  );
}
