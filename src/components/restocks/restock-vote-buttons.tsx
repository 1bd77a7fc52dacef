import * as Haptics from 'expo-haptics';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters/adapters-context';
import type { Restock, VoteKind } from '@/api';
import { Button } from '@/components/button';
import { FieldError } from '@/components/field-error';
import { Icon } from '@/components/icon';
import { Row } from '@/components/row';
import { SyncBadge } from '@/components/sync-badge';
import { Text } from '@/components/text';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useQueuedWrites, useSubmitWrite } from '@/services/outbox/outbox-hooks';
import { getChannel } from '@/services/restocks/restock-rules';
import { voteWrite } from '@/services/restocks/restock-writes';

/** For an active restock. A vote replaces its own button, and the opposite one stays available. */
export function RestockVoteButtons({ restock }: { restock: Restock }) {
  const { t } = useTranslation(['restocks', 'common']);
  const { dialogs } = useAdapters();
  const getErrorMessage = useErrorMessage();
  const submission = useSubmitWrite(voteWrite);
  const queuedVote = useQueuedWrites(voteWrite)
    .filter(({ payload }) => payload.reportId === restock.id)
    .pop();
  const pendingKind = queuedVote?.failure ? undefined : queuedVote?.payload.kind;
  const ownVote = pendingKind ?? restock.ownVote;
  const channel = getChannel(restock);

  async function submitVote(kind: VoteKind) {
    // The author's vote alone ends the restock for everyone.
    const isConfirmed =
      !restock.isOwn ||
      (await dialogs.confirm({
        title: t('vote.endTitle'),
        message: t('vote.endMessage'),
        confirmLabel: t(`vote.${channel}.sold_out`),
        cancelLabel: t('common:actions.cancel'),
      }));
    if (!isConfirmed) return;
    void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
    const createdAt = new Date().toISOString();
    submission.mutate({ reportId: restock.id, storeName: restock.store.name, kind, createdAt });
  }

  const canConfirm = !restock.isOwn && ownVote !== 'confirmed';
  return (
    <>
      {ownVote && (
        <Row wrap role="status" aria-live="polite">
          <Icon name="checkmark-circle" size="sm" color="success" />
          <Text variant="caption" color="textSecondary">
            {t(`vote.thanks.${ownVote}`)}
          </Text>
          {pendingKind && !submission.isPending && <SyncBadge status="pending" />}
        </Row>
      )}
      {(canConfirm || ownVote !== 'sold_out') && (
        <Row wrap>
          {canConfirm && (
            <Button
              grow
              variant={ownVote ? 'secondary' : 'primary'}
              icon="checkmark"
              label={t(`vote.${channel}.confirmed`)}
              disabled={submission.isPending}
              onPress={() => void submitVote('confirmed')}
            />
          )}
          {ownVote !== 'sold_out' && (
            <Button
              grow
              variant="secondary"
              label={t(`vote.${channel}.sold_out`)}
              disabled={submission.isPending}
              onPress={() => void submitVote('sold_out')}
            />
          )}
        </Row>
      )}
      <FieldError
        message={
          (submission.error ?? queuedVote?.failure) &&
          getErrorMessage(submission.error ?? queuedVote?.failure)
        }
      />
    </>
  );
}
