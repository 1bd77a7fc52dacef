import { useTranslation } from 'react-i18next';

import { Badge } from './badge';

const APPEARANCES = {
  pending: { tone: 'warning', icon: 'time-outline' },
  failed: { tone: 'danger', icon: 'alert-circle-outline' },
} as const;

/** The state of a write that is still in the outbox. */
export function SyncBadge({ status }: { status: keyof typeof APPEARANCES }) {
  const { t } = useTranslation();
  return <Badge label={t(`states.${status}`)} {...APPEARANCES[status]} />;
}
