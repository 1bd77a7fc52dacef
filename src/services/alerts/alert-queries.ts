import { useQuery } from '@tanstack/react-query';

export function useUnreadAlertCount(): number {
  return useQuery<number>({ queryKey: ['alerts', 'unread-count'], enabled: false }).data ?? 0;
}
