import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { useCloseConfirmation } from '@/components/sheet';
import { SheetFooter } from '@/components/sheet-body';
import { TextField } from '@/components/text-field';
import { useErrorMessage } from '@/hooks/use-error-message';
import { isValidDisplayName, MAX_DISPLAY_NAME_LENGTH } from '@/lib/display-name';
import { useUpdateDisplayName } from '@/services/profile/profile-queries';

interface DisplayNameFormProps {
  displayName: string;
  onSaved: () => void;
}

export function DisplayNameForm({ displayName, onSaved }: DisplayNameFormProps) {
  const { t } = useTranslation(['signIn', 'common']);
  const getErrorMessage = useErrorMessage();
  const mutation = useUpdateDisplayName();
  const [text, setText] = useState(displayName);
  const [error, setError] = useState<string | null>(null);
  useCloseConfirmation(text.trim() !== displayName);

  function saveName() {
    if (!isValidDisplayName(text)) return setError(t('name.invalid'));
    mutation.mutate(text.trim(), {
      onSuccess: onSaved,
      onError: (failure) => setError(getErrorMessage(failure)),
    });
  }

  return (
    <>
      <TextField
        label={t('name.label')}
        hint={t('name.hint')}
        autoComplete="nickname"
        autoCorrect={false}
        returnKeyType="done"
        maxLength={MAX_DISPLAY_NAME_LENGTH}
        value={text}
        onChangeText={(value) => {
          setText(value);
          setError(null);
        }}
        onSubmitEditing={saveName}
        error={error}
      />
      <SheetFooter>
        <Button label={t('common:actions.save')} loading={mutation.isPending} onPress={saveName} />
      </SheetFooter>
    </>
  );
}
