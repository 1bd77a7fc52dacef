import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MeetingCandidate } from '@/api';
import { Badge } from '@/components/badge';
import { Button } from '@/components/button';
import { Divider } from '@/components/divider';
import { FieldError } from '@/components/field-error';
import { QueryView } from '@/components/query-view';
import { Row } from '@/components/row';
import { SearchField } from '@/components/search-field';
import { StoreRow } from '@/components/stores/store-row';
import { Text } from '@/components/text';
import { sizes } from '@/constants/theme';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useIsNarrow } from '@/hooks/use-is-narrow';
import { useMeetingCandidates, useRequestMeetingPlace } from '@/services/trades/meeting-queries';

function CandidateRow({ store }: { store: MeetingCandidate }) {
  const { t } = useTranslation('trades');
  const getErrorMessage = useErrorMessage();
  const isNarrow = useIsNarrow();
  const request = useRequestMeetingPlace(store.id);
  const control =
    store.isRequested || request.isSuccess ? (
      <Badge tone="blue" icon="hourglass-outline" label={t('meetingRequest.requested')} />
    ) : (
      <Button
        variant="text"
        label={t('meetingRequest.request')}
        accessibilityLabel={t('meetingRequest.requestLabel', {
          name: store.name,
          address: store.address,
        })}
        loading={request.isPending}
        onPress={request.mutate}
      />
    );
  return (
    <>
      <StoreRow store={store} trailing={!isNarrow && control} />
      {isNarrow && (
        <Row justify="flex-end" style={styles.controlRow}>
          {control}
        </Row>
      )}
      <FieldError message={request.error && getErrorMessage(request.error)} />
      <Divider />
    </>
  );
}

/** Nearby stores that a user can ask the moderators to verify as meeting places. */
export function MeetingCandidates({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('trades');
  const [searchText, setSearchText] = useState('');
  const query = useMeetingCandidates(useDebouncedValue(searchText.trim()));

  function suggestStore() {
    onClose();
    router.push('/corrections/new?targetType=store');
  }

  return (
    <>
      <Text color="textSecondary">{t('meetingRequest.message')}</Text>
      <SearchField
        label={t('meetingRequest.search')}
        value={searchText}
        onChangeText={setSearchText}
      />
      <QueryView compact query={query}>
        {(stores) => (
          <View>
            {stores.map((store) => (
              <CandidateRow key={store.id} store={store} />
            ))}
            {stores.length === 0 && <Text variant="caption">{t('meetingRequest.noResult')}</Text>}
          </View>
        )}
      </QueryView>
      <Button
        variant="secondary"
        icon="add"
        label={t('meetingRequest.suggestStore')}
        onPress={suggestStore}
      />
    </>
  );
}

const styles = StyleSheet.create({
  controlRow: { minHeight: sizes.touchTarget },
});
