import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { AbuseReportItem } from '@/api';
import { Banner } from '@/components/banner';
import { RowGroup } from '@/components/row-group';
import { SwitchRow } from '@/components/switch-row';
import { useAccount } from '@/services/account/account-context';
import { useDecideItem, type QueueItem } from '@/services/moderation/moderation-mutations';

import { createSheetCallbacks } from './action-callbacks';
import { ReasonForm } from './reason-form';

const SUGGESTION_GROUPS = {
  correction: 'correction',
  abuse_report: 'dismissal',
  report_link: 'link',
  store_link: 'link',
  meeting_place: 'meetingPlace',
} as const;

interface FormProps<Item> {
  item: Item;
  onDone: () => void;
}

export function RejectionForm({ item, onDone }: FormProps<QueueItem>) {
  const { t } = useTranslation('moderation');
  const mutation = useDecideItem(item, createSheetCallbacks(t('reason.done'), onDone));
  return (
    <ReasonForm
      suggestions={t(`suggestions.${SUGGESTION_GROUPS[item.kind]}`, { returnObjects: true })}
      hint={t(item.kind === 'correction' ? 'reason.shownToAuthor' : 'reason.logged')}
      submitLabel={t(`items.${item.kind}.reject`)}
      mutation={mutation}
      onSubmit={(reason) => mutation.mutate({ approved: false, reason })}
    >
      {item.kind === 'store_link' && item.store.kind === 'online' && (
        <Banner title={t('link.closesRetailer')} />
      )}
    </ReasonForm>
  );
}

export function SanctionForm({ item, onDone }: FormProps<AbuseReportItem>) {
  const { t } = useTranslation(['moderation', 'common']);
  const { dialogs } = useAccount().adapters;
  const mutation = useDecideItem(
    item,
    createSheetCallbacks(t('items.abuse_report.approved'), onDone),
  );
  const [hideContent, setHideContent] = useState(item.targetType !== 'user');
  const [suspendUser, setSuspendUser] = useState(false);
  const name = item.user?.displayName;

  function confirmSuspension() {
    return dialogs.confirm({
      title: t('sanction.confirmTitle', { name }),
      message: t('sanction.suspendEffect'),
      confirmLabel: t('sanction.confirm'),
      cancelLabel: t('common:actions.cancel'),
      isDestructive: true,
    });
  }

  async function applySanction(reason: string) {
    if (suspendUser && !(await confirmSuspension())) return;
    mutation.mutate({ approved: true, hideContent, suspendUser, reason });
  }

  return (
    <ReasonForm
      suggestions={t('suggestions.sanction', { returnObjects: true })}
      hint={t(suspendUser ? 'reason.shownToSuspendedUser' : 'reason.loggedAndExported')}
      submitLabel={t('sanction.submit')}
      disabled={!hideContent && !suspendUser}
      mutation={mutation}
      onSubmit={(reason) => void applySanction(reason)}
    >
      <RowGroup>
        <SwitchRow
          {...t(`sanction.hide.${item.targetType}`, { returnObjects: true })}
          value={hideContent}
          onChange={setHideContent}
        />
        {item.user && (
          <SwitchRow
            title={t('sanction.suspend', { name })}
            subtitle={t('sanction.suspendEffect')}
            value={suspendUser}
            onChange={setSuspendUser}
          />
        )}
      </RowGroup>
    </ReasonForm>
  );
}
