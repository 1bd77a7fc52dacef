import { selectionAsync } from 'expo-haptics';
import { useTranslation } from 'react-i18next';

import type { StoreDetail } from '@/api';
import { Button } from '@/components/button';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useSubmitWrite } from '@/services/outbox/outbox-hooks';
import { followWrite, useFollowedStoresWithPending } from '@/services/stores/follow-write';
import { showToast } from '@/stores/toast-store';

export function FollowButton({ store }: { store: StoreDetail }) {
  const { t } = useTranslation('stores');
  const getErrorMessage = useErrorMessage();
  const following = useSubmitWrite(followWrite);
  const isFollowed = useFollowedStoresWithPending().some(({ id }) => id === store.id);

  function toggleFollow() {
    void selectionAsync();
    following.mutate(
      { store, isFollowed: !isFollowed },
      {
        onSuccess() {
          if (!isFollowed && store.kind !== 'online') showToast({ message: t('follow.added') });
        },
        onError: (error) => showToast({ tone: 'danger', message: getErrorMessage(error) }),
      },
    );
  }

  if (store.status === 'closed' && !isFollowed) return null;
  return (
    <Button
      grow
      variant="secondary"
      icon={isFollowed ? 'star' : 'star-outline'}
      label={t(isFollowed ? 'follow.following' : 'follow.follow')}
      accessibilityLabel={t(isFollowed ? 'follow.remove' : 'follow.add')}
      onPress={toggleFollow}
    />
  );
}
