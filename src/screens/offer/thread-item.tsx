import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Meeting, Terms } from '@/api';
import { LabeledDivider } from '@/components/labeled-divider';
import { Text } from '@/components/text';
import { QueuedWriteStatus } from '@/components/trades/queued-write-status';
import { spacing } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { useNowSelector } from '@/hooks/use-now';
import { memoizeByValue } from '@/lib/memoize-by-value';

import { MessageBubble } from './message-bubble';
import { OfferChange } from './offer-change';
import type { ThreadRow } from './thread-rows';

export interface ThreadHandlers {
  onShowTerms: (terms: Terms) => void;
  onOpenMessageMenu: (subject: { messageId: string }) => void;
}

interface ThreadItemProps extends ThreadHandlers {
  row: ThreadRow;
  collectorName: string;
  /** Set on the entry of the meeting that still applies. */
  currentMeeting: Meeting | null;
}

function DayDivider({ date }: { date: string }) {
  const { formatDay } = useFormat();
  return <LabeledDivider label={useNowSelector((now) => formatDay(date, now))} />;
}

export const ThreadItem = memoizeByValue(function ThreadItem(props: ThreadItemProps) {
  const { row, onOpenMessageMenu, ...changeProps } = props;
  const { t } = useTranslation('trades');
  const { formatTime } = useFormat();

  if (row.type === 'day') return <DayDivider date={row.date} />;
  if (row.type === 'queued') {
    const { payload } = row.write;
    const body = 'body' in payload ? payload.body : t(`writes.${payload.action}`);
    return <MessageBubble isMine body={body} footer={<QueuedWriteStatus write={row.write} />} />;
  }
  const { message, showsTime } = row;
  if (message.body === null) return <OfferChange message={message} {...changeProps} />;

  const time = (
    <Text variant="tabLabel" color="textMuted" style={styles.time}>
      {formatTime(message.sentAt)}
    </Text>
  );
  return (
    <MessageBubble
      body={message.body}
      isMine={message.isMine}
      footer={showsTime && time}
      onOpenMenu={message.isMine ? undefined : () => onOpenMessageMenu({ messageId: message.id })}
    />
  );
});

const styles = StyleSheet.create({
  time: { paddingHorizontal: spacing.xxs },
});
