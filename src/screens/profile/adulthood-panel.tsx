import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { FieldError } from '@/components/field-error';
import { Panel } from '@/components/panel';
import { Text } from '@/components/text';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useAccount } from '@/services/account/account-context';
import { useConfirmAdulthood } from '@/services/profile/profile-queries';

/** For a user who turns 18 this year and has not yet said that the birthday has passed. */
export function AdulthoodPanel() {
  const { t } = useTranslation(['profile', 'common']);
  const getErrorMessage = useErrorMessage();
  const { dialogs } = useAccount().adapters;
  const mutation = useConfirmAdulthood();

  async function confirmBirthday() {
    const isConfirmed = await dialogs.confirm({
      title: t('adulthood.confirmTitle'),
      message: t('adulthood.confirmMessage'),
      confirmLabel: t('common:actions.confirm'),
      cancelLabel: t('adulthood.notYet'),
    });
    if (isConfirmed) mutation.mutate();
  }

  return (
    <Panel tone="accent" title={t('adulthood.title')}>
      <Text color="textSecondary">{t('adulthood.message')}</Text>
      <FieldError message={mutation.error && getErrorMessage(mutation.error)} />
      <Button
        variant="secondary"
        label={t('adulthood.action')}
        loading={mutation.isPending}
        onPress={() => void confirmBirthday()}
      />
    </Panel>
  );
}
