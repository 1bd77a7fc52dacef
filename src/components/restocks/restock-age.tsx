import { Text } from '@/components/text';
import { useFormat } from '@/hooks/use-format';
import { useNowSelector } from '@/hooks/use-now';
import { MINUTE_MS } from '@/lib/date-format';

const FRESH_AGE_MS = 60 * MINUTE_MS;

/** Its own component, so that the minute tick re-renders this text and not the whole card. */
export function RestockAge({ createdAt, isActive }: { createdAt: string; isActive: boolean }) {
  const { formatAge } = useFormat();
  const age = useNowSelector((now) => formatAge(createdAt, now));
  const isFresh = useNowSelector((now) => now - Date.parse(createdAt) < FRESH_AGE_MS);
  return (
    <Text variant="captionStrong" color={isActive && isFresh ? 'success' : 'textMuted'}>
      {age}
    </Text>
  );
}
