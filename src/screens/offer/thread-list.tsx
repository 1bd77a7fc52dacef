import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import type { OfferView } from '@/api';
import { Button } from '@/components/button';
import { QueryView } from '@/components/query-view';
import { ListSkeleton } from '@/components/skeleton';
import { useCollectorText } from '@/components/trades/use-collector-text';
import { spacing } from '@/constants/theme';
import { useLoadOlderMessages, useThread } from '@/services/trades/thread-queries';

import { ThreadItem, type ThreadHandlers } from './thread-item';
import { buildThreadRows, type QueuedWrite, type ThreadRow } from './thread-rows';
import { useReadReceipt } from './use-read-receipt';

interface ThreadListProps extends ThreadHandlers {
  offer: OfferView;
  queuedWrites: QueuedWrite[];
}

export function ThreadList({ offer, queuedWrites, ...handlers }: ThreadListProps) {
  const { t } = useTranslation('trades');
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
      renderItem={({ item }) => (
        <ThreadItem
          row={item}
          collectorName={collectorName}
          currentMeeting={item.key === latestMeetingId ? activeMeeting : null}
          {...handlers}
        />
      )}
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
});
