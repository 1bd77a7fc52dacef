import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { FieldError } from '@/components/field-error';
import { HomePicker, type HomeChoice } from '@/components/home/home-picker';
import { HomeSummary } from '@/components/home/home-summary';
import { SheetFooter } from '@/components/sheet-body';
import { Text } from '@/components/text';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useMoveHome } from '@/services/profile/profile-queries';

interface HomeFormProps {
  canUseGeolocation: boolean;
  onSaved: () => void;
}

export function HomeForm({ canUseGeolocation, onSaved }: HomeFormProps) {
  const { t } = useTranslation(['profile', 'common']);
  const getErrorMessage = useErrorMessage();
  const mutation = useMoveHome();
  const [choice, setChoice] = useState<HomeChoice | null>(null);
  return (
    <>
      <Text color="textSecondary">{t('home.message')}</Text>
      <HomePicker canUseGeolocation={canUseGeolocation} value={choice} onChange={setChoice} />
      <SheetFooter>
        <HomeSummary choice={choice} />
        <FieldError message={mutation.error && getErrorMessage(mutation.error)} />
        <Button
          label={t('common:actions.save')}
          disabled={!choice}
          loading={mutation.isPending}
          onPress={() => choice && mutation.mutate(choice.input, { onSuccess: onSaved })}
        />
      </SheetFooter>
    </>
  );
}
