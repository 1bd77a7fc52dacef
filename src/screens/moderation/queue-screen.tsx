import { router } from 'expo-router';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import type { AbuseReportItem, QueueSection } from '@/api';
import { EmptyState } from '@/components/empty-state';
import { StackHeader } from '@/components/header';
import { IconButton } from '@/components/icon-button';
import { QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { Sheet } from '@/components/sheet';
import type { QueueItem } from '@/services/moderation/moderation-mutations';
import { useQueueCounts, useQueueItems } from '@/services/moderation/moderation-queries';

import { RejectionForm, SanctionForm } from './decision-forms';
import { MoreButton } from './more-button';
import { QueueCard } from './queue-card';
import { SECTIONS, SectionTabs } from './section-tabs';

export function QueueScreen() {
  const { t } = useTranslation('moderation');
  const counts = useQueueCounts();
  const [section, setSection] = useState(SECTIONS.find((name) => counts.data?.[name]) ?? 'abuse');
  const query = useQueueItems(section);
  const [rejectedItem, setRejectedItem] = useState<QueueItem | null>(null);
  const [sanctionedItem, setSanctionedItem] = useState<AbuseReportItem | null>(null);
  const scrollRef = useRef<ScrollView>(null);
  const openCatalogue = () => router.push('/moderation/catalogue');

  function showSection(newSection: QueueSection) {
    setSection(newSection);
    void counts.refetch();
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }

  function closeSheets() {
    setRejectedItem(null);
    setSanctionedItem(null);
  }

  return (
    <Screen
      header={
        <>
          <StackHeader
            overline={t('title')}
            title={t('queue.title')}
            actions={
              <>
                <IconButton
                  icon="search-outline"
                  accessibilityLabel={t('catalogue.title')}
                  onPress={openCatalogue}
                />
                <IconButton
                  icon="time-outline"
                  accessibilityLabel={t('log.title')}
                  onPress={() => router.push('/moderation/log')}
                />
              </>
            }
          />
          <SectionTabs counts={counts.data} value={section} onChange={showSection} />
        </>
      }
      scrollRef={scrollRef}
      onRefresh={() => Promise.all([counts.refetch(), query.refetch()])}
    >
      <QueryView query={query}>
        {(items) =>
          items.length === 0 ? (
            <EmptyState
              illustration="done"
              title={t('queue.emptyTitle')}
              message={t(`queue.empty.${section}`)}
              secondaryAction={{ label: t('queue.emptyAction'), onPress: openCatalogue }}
            />
          ) : (
            items.map((item) => (
              <QueueCard
                key={`${item.kind}-${item.id}`}
                item={item}
                onReject={() => setRejectedItem(item)}
                onSanction={setSanctionedItem}
              />
            ))
          )
        }
      </QueryView>
      <MoreButton query={query} />
      <Sheet
        visible={rejectedItem !== null}
        onClose={closeSheets}
        title={t(`items.${rejectedItem?.kind ?? 'correction'}.rejectTitle`)}
      >
        {rejectedItem && (
          <RejectionForm key={rejectedItem.id} item={rejectedItem} onDone={closeSheets} />
        )}
      </Sheet>
      <Sheet visible={sanctionedItem !== null} onClose={closeSheets} title={t('sanction.title')}>
        {sanctionedItem && (
          <SanctionForm key={sanctionedItem.id} item={sanctionedItem} onDone={closeSheets} />
        )}
      </Sheet>
    </Screen>
  );
}
