import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import type { OfferView, Terms } from '@/api';
import { Button } from '@/components/button';
import { LabeledDivider } from '@/components/labeled-divider';
import { QueryView } from '@/components/query-view';
import { ListSkeleton } from '@/components/skeleton';
import { Text } from '@/components/text';
import { QueuedWriteStatus } from '@/components/trades/queued-write-status';
import { useCollectorText } from '@/components/trades/use-collector-text';
import { spacing } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { useNow } from '@/hooks/use-now';
import { useLoadOlderMessages, useThread } from '@/services/trades/thread-queries';

import { MessageBubble } from './message-bubble';
import { OfferChange } from './offer-change';
import { buildThreadRows, type QueuedWrite, type ThreadRow } from './thread-rows';
import { useReadReceipt } from './use-read-receipt';

interface ThreadListProps {
  offer: OfferView;
  queuedWrites: QueuedWrite[];
  onShowTerms: (terms: Terms) => void;
  onOpenMessageMenu: (messageId: string) => void;
}

export function ThreadList({ offer, queuedWrites, ...props }: ThreadListProps) {
  const { t } = useTranslation('trades');
  const { formatDay, formatTime } = useFormat();
  const now = useNow();
  const collectorName = useCollectorText().getName(offer.counterpart);
  const query = useThread(offer.id);
  const olderMessages = useLoadOlderMessages(offer.id);
  const listRef = useRef<FlatList<ThreadRow>>(null);
  useReadReceipt(offer.id, query.data?.syncedSequence);

  const lastWriteId = queuedWrites.at(-1)?.id;
  useEffect(() => {
    if (lastWriteId) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [lastWriteId]);

  if (!query.data && queuedWrites.length === 0) {
    return (
      <QueryView compact query={query} skeleton={<ListSkeleton rowCount={1} />}>
        {() => null}
      </QueryView>
    );
  }

  const messages = query.data?.messages ?? [];
  const latestMeetingId = messages.filter(({ kind }) => kind === 'meeting').at(-1)?.id;
  const activeMeeting = offer.status === 'accepted' ? offer.meeting : null;

  function loadOlderMessages() {
    if (query.data?.hasOlder && !olderMessages.isPending) olderMessages.mutate();
  }

  function renderRow(row: ThreadRow) {
    if (row.type === 'day') return <LabeledDivider label={formatDay(row.date, now)} />;
    if (row.type === 'queued') {
      const { payload } = row.write;
      const body = 'body' in payload ? payload.body : t(`writes.${payload.action}`);
      return <MessageBubble isMine body={body} footer={<QueuedWriteStatus write={row.write} />} />;
    }
    const { message, showsTime } = row;
    if (message.body === null) {
      return (
        <OfferChange
          message={message}
          collectorName={collectorName}
          currentMeeting={message.id === latestMeetingId ? activeMeeting : null}
          onShowTerms={props.onShowTerms}
        />
      );
    }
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
        onOpenMenu={message.isMine ? undefined : () => props.onOpenMessageMenu(message.id)}
      />
    );
  }

  const olderButton = (
    <Button
      variant="text"
      label={t('thread.loadOlder')}
      loading={olderMessages.isPending}
      onPress={loadOlderMessages}
    />
  );

  // An inverted list keeps the latest message in view when the keyboard opens or history loads.
  return (
    <FlatList
      ref={listRef}
      inverted
      data={buildThreadRows(messages, queuedWrites).reverse()}
      renderItem={({ item }) => renderRow(item)}
      initialNumToRender={20}
      onEndReached={olderMessages.isError ? undefined : loadOlderMessages}
      ListFooterComponent={query.data?.hasOlder ? olderButton : null}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'flex-end', gap: spacing.xs },
  time: { paddingHorizontal: spacing.xxs },
});
