import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Restock } from '@/api';
import { Panel } from '@/components/panel';
import { Row } from '@/components/row';
import { Text } from '@/components/text';
import { useFormat } from '@/hooks/use-format';
import { useNow } from '@/hooks/use-now';
import { getRestockStatus } from '@/services/restocks/restock-rules';

import { RestockVoteButtons } from './restock-vote-buttons';
import { useAvailability } from './use-availability';

/** The status and age of a restock above `children`, with the vote buttons while it is active. */
export function RestockStatusPanel({
  restock,
  children,
}: {
  restock: Restock;
  children: ReactNode;
}) {
  const { t } = useTranslation('restocks');
  const { formatTimeAgo } = useFormat();
  const now = useNow();
  const status = getRestockStatus(restock, now);
  const availability = useAvailability(restock, status);
  const isActive = status === 'active';
  const age = formatTimeAgo(restock.createdAt, now);
  const label = isActive && !restock.purchaseMode ? t('status.onShelf') : availability.label;

  return (
    <Panel testID="restock-panel" tone={isActive ? 'success' : undefined}>
      <Row wrap gap="xxs" align="baseline" justify="space-between">
        <Text variant="overline" color={isActive ? 'success' : availability.tone}>
          {label} · {isActive ? age : t('status.arrived', { age })}
        </Text>
        {isActive && restock.confirmationCount > 0 && (
          <Text variant="caption">
            {t('confirmationCount', { count: restock.confirmationCount })}
          </Text>
        )}
      </Row>
      {children}
      {isActive && <RestockVoteButtons restock={restock} />}
    </Panel>
  );
}
