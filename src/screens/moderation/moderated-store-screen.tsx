import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { StackHeader } from '@/components/header';
import { IconButton } from '@/components/icon-button';
import { QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { Sheet } from '@/components/sheet';
import { useStoreContent } from '@/services/moderation/moderation-queries';

import { StoreContentLists } from './store-content-lists';
import { StoreForm } from './store-form';
import { StoreVerification } from './store-verification';

export function ModeratedStoreScreen() {
  const { t } = useTranslation('moderation');
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useStoreContent(id);
  const store = query.data?.store;
  const [isEditing, setIsEditing] = useState(false);
  const closeSheet = () => setIsEditing(false);
  return (
    <Screen
      header={
        <StackHeader
          overline={t('title')}
          title={store?.name ?? t('subjects.store')}
          actions={
            store && (
              <IconButton
                icon="create-outline"
                accessibilityLabel={t('store.edit')}
                onPress={() => setIsEditing(true)}
              />
            )
          }
        />
      }
      onRefresh={query.refetch}
    >
      <QueryView query={query}>
        {(content) => (
          <>
            <StoreVerification store={content.store} />
            <StoreContentLists content={content} />
          </>
        )}
      </QueryView>
      <Sheet visible={isEditing} onClose={closeSheet} title={t('store.edit')}>
        {store && <StoreForm store={store} onDone={closeSheet} />}
      </Sheet>
    </Screen>
  );
}
