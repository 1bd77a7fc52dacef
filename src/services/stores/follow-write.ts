import i18next from 'i18next';

import { followStore, unfollowStore, type NearbyStore } from '@/api';
import { useQueuedWrites } from '@/services/outbox/outbox-hooks';
import type { WriteDefinition } from '@/services/outbox/write-definition';
import { restockKeys } from '@/services/restocks/restock-keys';

import { followedStoresQuery, useFollowedStores } from './store-queries';

interface FollowPayload {
  store: NearbyStore;
  isFollowed: boolean;
}

function applyFollow(stores: NearbyStore[], { store, isFollowed }: FollowPayload): NearbyStore[] {
  const otherStores = stores.filter(({ id }) => id !== store.id);
  return isFollowed ? [...otherStores, store] : otherStores;
}

export const followWrite: WriteDefinition<FollowPayload, void> = {
  kind: 'stores.follow',
  async send({ store, isFollowed }, options) {
    await (isFollowed ? followStore : unfollowStore)({ path: { store_id: store.id }, ...options });
  },
  describe: ({ store, isFollowed }) => ({
    title: store.name,
    detail: i18next.t(isFollowed ? 'stores:follow.add' : 'stores:follow.remove'),
  }),
  onSent(queryClient, _result, payload) {
    const { queryKey } = followedStoresQuery;
    queryClient.setQueryData(queryKey, (stores) => stores && applyFollow(stores, payload));
    void queryClient.invalidateQueries({ queryKey });
    // The feed includes the followed stores beyond the radius.
    void queryClient.invalidateQueries({ queryKey: restockKeys.all });
  },
};

/** The followed stores as they will be once the pending changes are sent. */
export function useFollowedStoresWithPending(): NearbyStore[] {
  const { data = [] } = useFollowedStores();
  return useQueuedWrites(followWrite)
    .filter(({ failure }) => failure === null)
    .reduce((stores, { payload }) => applyFollow(stores, payload), data);
}
