import { create } from 'zustand';

interface Toast {
  message: string;
  tone?: 'success' | 'warning' | 'danger';
  action?: { label: string; onPress: () => void };
}

interface ToastState {
  toast: Toast | null;
  /** The visible pinned footers, which a toast must not cover. */
  footers: { height: number }[];
}

export const useToastStore = create<ToastState>(() => ({ toast: null, footers: [] }));

/** Returns the function that unregisters the footer. */
export function registerFooter(height: number): () => void {
  const footer = { height };
  useToastStore.setState(({ footers }) => ({ footers: [...footers, footer] }));
  return () =>
    useToastStore.setState(({ footers }) => ({
      footers: footers.filter((other) => other !== footer),
    }));
}

/** Shows `toast` in place of the current one. */
export function showToast(toast: Toast): void {
  useToastStore.setState({ toast });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
