import { useTranslation } from 'react-i18next';
import Animated from 'react-native-reanimated';

import { Button } from '@/components/button';
import { FieldError } from '@/components/field-error';
import { Panel } from '@/components/panel';
import { Row } from '@/components/row';
import { Text } from '@/components/text';
import { transitions } from '@/constants/motion';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useAnswerBinderUpdate } from '@/services/trades/offer-queries';
import { showToast } from '@/stores/toast-store';

export function BinderUpdatePrompt({ offerId }: { offerId: string }) {
  const { t } = useTranslation('trades');
  const getErrorMessage = useErrorMessage();
  const answer = useAnswerBinderUpdate(offerId);
  const announceUpdate = () => showToast({ message: t('binderUpdate.done') });
  if (answer.isSuccess) return null;

  return (
    <Animated.View entering={transitions.riseIn}>
      <Panel tone="accent">
        <Text variant="price" role="heading">
          {t('binderUpdate.title')}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t('binderUpdate.message')}
        </Text>
        <FieldError message={answer.error && getErrorMessage(answer.error)} />
        <Row wrap>
          <Button
            grow
            variant="secondary"
            label={t('binderUpdate.refuse')}
            disabled={answer.isPending}
            onPress={() => answer.mutate(false)}
          />
          <Button
            grow
            label={t('binderUpdate.accept')}
            disabled={answer.isPending}
            loading={answer.isPending && answer.variables}
            onPress={() => answer.mutate(true, { onSuccess: announceUpdate })}
          />
        </Row>
      </Panel>
    </Animated.View>
  );
}
