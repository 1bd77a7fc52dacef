import { Text } from '@/components/text';
import { useFormat } from '@/hooks/use-format';
import { useNow } from '@/hooks/use-now';
import { MINUTE_MS } from '@/lib/date-format';

const FRESH_AGE_MS = 60 * MINUTE_MS;

/** Its own component, so that the minute tick re-renders this text and not the whole card. */
export function RestockAge({ createdAt, isActive }: { createdAt: string; isActive: boolean }) {
  const { formatAge } = useFormat();
  const now = useNow();
  const isFresh = isActive && now - Date.parse(createdAt) < FRESH_AGE_MS;
  return (
    <Text variant="captionStrong" color={isFresh ? 'success' : 'textMuted'}>
      {formatAge(createdAt, now)}
    </Text>
  );
}
