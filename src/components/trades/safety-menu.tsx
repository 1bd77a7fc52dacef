import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters/adapters-context';
import type { Collector } from '@/api';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useSubmitWrite } from '@/services/outbox/outbox-hooks';
import { blockWrite } from '@/services/trades/safety';
import { showToast } from '@/stores/toast-store';

import { ActionSheet } from '../action-sheet';

import { AbuseReportSheet, type AbuseTarget } from './abuse-report-sheet';

export interface SafetySubject {
  collector: Collector;
  /** Reports this message instead of its sender. */
  messageId?: string;
}

export type MenuActions = ComponentProps<typeof ActionSheet>['actions'];

interface SafetyMenuProps {
  /** Null closes the menu. */
  subject: SafetySubject | null;
  onClose: () => void;
  leadingActions?: MenuActions;
}

/** Reports or blocks a collector. */
export function SafetyMenu({ subject, onClose, leadingActions = [] }: SafetyMenuProps) {
  const { t } = useTranslation(['trades', 'common']);
  const { dialogs } = useAdapters();
  const getErrorMessage = useErrorMessage();
  const block = useSubmitWrite(blockWrite);
  const [abuseTarget, setAbuseTarget] = useState<AbuseTarget | null>(null);

  async function confirmBlock({ id: userId, displayName: name }: Collector) {
    const isConfirmed = await dialogs.confirm({
      title: t('blocks.confirmTitle', { name }),
      message: t('blocks.confirmMessage'),
      confirmLabel: t('blocks.confirm'),
      cancelLabel: t('common:actions.cancel'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    try {
      const { status } = await block.mutateAsync({ userId, displayName: name });
      const tone = status === 'sent' ? 'success' : 'warning';
      showToast({ message: t(`blocks.${status}`, { name }), tone });
    } catch (error) {
      showToast({ message: getErrorMessage(error), tone: 'danger' });
    }
  }

  function listActions({ collector, messageId }: SafetySubject): MenuActions {
    const target: AbuseTarget = messageId
      ? { type: 'message', id: messageId }
      : { type: 'user', id: collector.id };
    return [
      ...(messageId ? [] : leadingActions),
      {
        icon: 'flag-outline',
        label: t(`abuse.titles.${target.type}`),
        onPress: () => setAbuseTarget(target),
      },
      {
        icon: 'ban-outline',
        label: t('blocks.action', { name: collector.displayName }),
        destructive: true,
        onPress: () => void confirmBlock(collector),
      },
    ];
  }

  const name = subject?.collector.displayName ?? '';
  return (
    <>
      <ActionSheet
        visible={subject !== null}
        title={subject?.messageId ? t('thread.messageMenu') : name}
        actions={subject ? listActions(subject) : []}
        onClose={onClose}
      />
      <AbuseReportSheet target={abuseTarget} onClose={() => setAbuseTarget(null)} />
    </>
  );
}
