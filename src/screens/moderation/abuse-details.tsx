import { useTranslation } from 'react-i18next';

import type { AbuseReportItem } from '@/api';
import { Badge } from '@/components/badge';
import { Row } from '@/components/row';
import { Text } from '@/components/text';
import { useFormat } from '@/hooks/use-format';

import { CardHeading, Inset, ReportInset } from './card-parts';

export function AbuseDetails({ item }: { item: AbuseReportItem }) {
  const { t } = useTranslation(['moderation', 'trades']);
  const { formatTime } = useFormat();
  const { user, messages, report } = item;
  const userName = user?.displayName ?? t('deletedUser');
  return (
    <>
      <CardHeading
        tone="danger"
        topic={t(`trades:abuse.reasons.${item.reason}`)}
        time={item.queuedAt}
        title={t(`abuse.titles.${item.targetType}`, { name: userName })}
        subtitle={report?.storeName}
      />
      {user && (user.isSuspended || user.actionedReportCount > 0) && (
        <Row wrap>
          {user.isSuspended && <Badge tone="danger" label={t('abuse.suspended')} />}
          {user.actionedReportCount > 0 && (
            <Badge tone="warning" label={t('abuse.history', { count: user.actionedReportCount })} />
          )}
        </Row>
      )}
      {messages.map(({ body, sentAt, isByReportedUser }, index) => {
        const isReported = index === messages.length - 1;
        const labels = [
          isByReportedUser ? userName : t('abuse.otherParty'),
          formatTime(sentAt),
          isReported && t('abuse.reportedMessage'),
        ];
        return (
          <Inset
            key={index}
            tone={isReported ? 'danger' : undefined}
            label={labels.filter(Boolean).join(' · ')}
          >
            {body}
          </Inset>
        );
      })}
      {report && <ReportInset tone="danger" report={report} />}
      {report?.url && <Inset label={t('link.label')}>{report.url}</Inset>}
      {item.comment !== '' && (
        <Text variant="caption" color="textSecondary">
          {t('abuse.comment', { comment: item.comment })}
        </Text>
      )}
    </>
  );
}
