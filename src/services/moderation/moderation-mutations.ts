import {
  useMutation,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
} from '@tanstack/react-query';

import {
  addProduct,
  addRestriction,
  decideQueueItem,
  editProduct,
  editStore,
  removeRestriction,
  type Decision,
  type NewProduct,
  type ProductChanges,
  type QueuePage,
  type Restriction,
  type StoreChanges,
} from '@/api';

import { MODERATION_KEY } from './moderation-queries';

export type QueueItem = QueuePage['items'][number];

interface Callbacks {
  onSuccess?: () => void;
  onError?: (error: Error) => void;
}

/**
 * Actions skip the outbox: a late one would apply to a state that the moderator has not seen.
 * A successful one stays pending until the moderation lists have reloaded.
 */
function useAction<Input>(sendRequest: (input: Input) => Promise<unknown>, callbacks: Callbacks) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: sendRequest,
    ...callbacks,
    onSettled: async (_result, error) => {
      // A refusal usually means that another moderator acted first, so it reloads the lists too.
      const reload = queryClient.invalidateQueries({ queryKey: [MODERATION_KEY] });
      if (error) return;
      void queryClient.invalidateQueries({
        predicate: ({ queryKey }) => queryKey[0] !== MODERATION_KEY,
      });
      await reload;
    },
  });
}

function removeQueueItem(queryClient: QueryClient, { kind, id }: QueueItem): void {
  const filterPage = (page: QueuePage) => ({
    ...page,
    items: page.items.filter((item) => item.kind !== kind || item.id !== id),
  });
  queryClient.setQueriesData<InfiniteData<QueuePage>>(
    { queryKey: [MODERATION_KEY, 'queue'] },
    (data) => data && { ...data, pages: data.pages.map(filterPage) },
  );
}

export function useDecideItem(item: QueueItem, callbacks: Callbacks) {
  const queryClient = useQueryClient();
  return useAction(async (decision: Decision) => {
    await decideQueueItem({
      path: { kind: item.kind, item_id: item.id },
      body: { ...decision, url: 'url' in item ? item.url : null },
    });
    removeQueueItem(queryClient, item);
  }, callbacks);
}

function buildRestrictionPath({ type, targetId }: Restriction) {
  return { restriction_type: type, target_id: targetId };
}

export function useAddRestriction(restriction: Restriction, callbacks: Callbacks) {
  return useAction(
    (reason: string) =>
      addRestriction({ path: buildRestrictionPath(restriction), body: { reason } }),
    callbacks,
  );
}

export function useRemoveRestriction(restriction: Restriction, callbacks: Callbacks) {
  return useAction<void>(
    () => removeRestriction({ path: buildRestrictionPath(restriction) }),
    callbacks,
  );
}

export function useEditStore(storeId: string, callbacks: Callbacks) {
  return useAction(
    (body: StoreChanges) => editStore({ path: { store_id: storeId }, body }),
    callbacks,
  );
}

export function useAddProduct(callbacks: Callbacks) {
  return useAction((body: NewProduct) => addProduct({ body }), callbacks);
}

export function useEditProduct(callbacks: Callbacks) {
  return useAction(
    ({ id, ...body }: ProductChanges & { id: string }) =>
      editProduct({ path: { product_id: id }, body }),
    callbacks,
  );
}
