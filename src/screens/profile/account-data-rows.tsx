import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Button } from '@/components/button';
import { FieldError } from '@/components/field-error';
import { ListRow } from '@/components/list-row';
import { RowGroup } from '@/components/row-group';
import { Sheet } from '@/components/sheet';
import { SheetFooter } from '@/components/sheet-body';
import { colors } from '@/constants/theme';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useAccount } from '@/services/account/account-context';
import { useDeleteAccount, useExportAccount } from '@/services/profile/account-data';
import { showToast } from '@/stores/toast-store';

const DELETION_EFFECTS = [
  { name: 'erased', icon: 'trash-outline' },
  { name: 'anonymised', icon: 'eye-off-outline' },
  { name: 'cancelled', icon: 'swap-horizontal-outline' },
] as const;

export function ExportAccountRow() {
  const { t } = useTranslation('profile');
  const getErrorMessage = useErrorMessage();
  const mutation = useExportAccount();
  return (
    <ListRow
      icon="download-outline"
      title={t('export.title')}
      subtitle={t('export.summary')}
      disabled={mutation.isPending}
      trailing={mutation.isPending ? <ActivityIndicator color={colors.accent} /> : undefined}
      onPress={() =>
        mutation.mutate(undefined, {
          onError: (error) => showToast({ tone: 'danger', message: getErrorMessage(error) }),
        })
      }
    />
  );
}

function DeletionForm() {
  const { t } = useTranslation(['profile', 'common']);
  const getErrorMessage = useErrorMessage();
  const { dialogs } = useAccount().adapters;
  const mutation = useDeleteAccount(() => showToast({ message: t('deletion.done') }));

  async function confirmDeletion() {
    const isConfirmed = await dialogs.confirm({
      title: t('deletion.confirmTitle'),
      message: t('deletion.confirmMessage'),
      confirmLabel: t('common:actions.delete'),
      cancelLabel: t('common:actions.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) mutation.mutate();
  }

  return (
    <>
      <RowGroup>
        {DELETION_EFFECTS.map(({ name, icon }) => (
          <ListRow key={name} icon={icon} {...t(`deletion.${name}`, { returnObjects: true })} />
        ))}
      </RowGroup>
      <SheetFooter>
        <FieldError message={mutation.error && getErrorMessage(mutation.error)} />
        <Button
          variant="danger"
          label={t('deletion.action')}
          loading={mutation.isPending}
          onPress={() => void confirmDeletion()}
        />
      </SheetFooter>
    </>
  );
}

export function DeleteAccountRow() {
  const { t } = useTranslation('profile');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <ListRow
        destructive
        icon="trash-outline"
        title={t('deletion.title')}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t('deletion.title')}
      >
        <DeletionForm />
      </Sheet>
    </>
  );
}
