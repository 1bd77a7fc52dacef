import { create } from 'zustand';

interface Toast {
  message: string;
  tone?: 'success' | 'warning' | 'danger';
  action?: { label: string; onPress: () => void };
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Shows `toast` in place of the current one. */
export function showToast(toast: Toast): void {
  useToastStore.setState({ toast });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
