import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { FieldError } from '@/components/field-error';
import { Panel } from '@/components/panel';
import { Row } from '@/components/row';
import { Text } from '@/components/text';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useAnswerBinderUpdate } from '@/services/trades/offer-queries';
import { showToast } from '@/stores/toast-store';

export function BinderUpdatePrompt({ offerId }: { offerId: string }) {
  const { t } = useTranslation('trades');
  const getErrorMessage = useErrorMessage();
  const answer = useAnswerBinderUpdate(offerId);
  const announceUpdate = () => showToast({ message: t('binderUpdate.done') });

  return (
    <Panel tone="accent">
      <Text variant="price" role="heading">
        {t('binderUpdate.title')}
      </Text>
      <Text variant="caption" color="textSecondary">
        {t('binderUpdate.message')}
      </Text>
      <FieldError message={answer.error && getErrorMessage(answer.error)} />
      <Row>
        <Button
          variant="secondary"
          label={t('binderUpdate.refuse')}
          disabled={answer.isPending}
          onPress={() => answer.mutate(false)}
        />
        <Button
          grow
          label={t('binderUpdate.accept')}
          loading={answer.isPending}
          onPress={() => answer.mutate(true, { onSuccess: announceUpdate })}
        />
      </Row>
    </Panel>
  );
}
