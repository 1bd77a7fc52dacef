import { create } from 'zustand';

import type { Restock } from '@/api';

export const useAlertBannerStore = create<{ restock: Restock | null }>(() => ({ restock: null }));

export function showAlertBanner(restock: Restock): void {
  useAlertBannerStore.setState({ restock });
}

export function hideAlertBanner(): void {
  useAlertBannerStore.setState({ restock: null });
}
