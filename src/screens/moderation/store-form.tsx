import { useForm, useStore } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';

import type { ModeratedStore } from '@/api';
import { Button } from '@/components/button';
import { FieldError } from '@/components/field-error';
import { useCloseConfirmation } from '@/components/sheet';
import { SheetFooter } from '@/components/sheet-body';
import { TextField } from '@/components/text-field';
import { useErrorMessage } from '@/hooks/use-error-message';
import { INPUT_PROPS } from '@/screens/corrections/field-rules';
import { useEditStore } from '@/services/moderation/moderation-mutations';

import { createSheetCallbacks } from './action-callbacks';
import { bindTextField, selectEditedFields } from './form-fields';
import { parsePosition } from './parse-position';

const COORDINATE_DECIMAL_COUNT = 5;
const LINK_PATTERN = /^(https:\/\/)?[^\s/:@]+\.[^\s/:@]+([/:?#]\S*)?$/i;

export function StoreForm({ store, onDone }: { store: ModeratedStore; onDone: () => void }) {
  const { t } = useTranslation(['moderation', 'corrections', 'common']);
  const getErrorMessage = useErrorMessage();
  const mutation = useEditStore(store.id, createSheetCallbacks(t('saved'), onDone));

  const defaultValues = {
    name: store.name,
    url: store.url ?? '',
    address: store.address,
    position: [store.lat, store.lng]
      .map((value) => value?.toFixed(COORDINATE_DECIMAL_COUNT))
      .join(', '),
  };
  const form = useForm({
    defaultValues,
    onSubmit({ value }) {
      const body = {
        ...value,
        url: value.url.trim() || null,
        position: parsePosition(value.position),
      };
      mutation.mutate(selectEditedFields(body, value, defaultValues));
    },
  });
  useCloseConfirmation(useStore(form.store, (state) => !state.isDefaultValue));

  const requireText = (text: string) => (text.trim() ? undefined : t('corrections:form.required'));
  const validators = {
    name: requireText,
    address: requireText,
    url: (text: string) =>
      !text.trim() || LINK_PATTERN.test(text.trim())
        ? undefined
        : t('corrections:errors.invalid_link'),
    position: (text: string) => (parsePosition(text) ? undefined : t('store.positionInvalid')),
  };

  function renderField(name: keyof typeof defaultValues, label: string, hint?: string) {
    return (
      <form.Field
        name={name}
        validators={{
          onSubmit: ({ value }) =>
            value === defaultValues[name] ? undefined : validators[name](value),
        }}
      >
        {(field) => (
          <TextField
            {...INPUT_PROPS[name === 'position' ? 'address' : name]}
            {...bindTextField(field)}
            label={label}
            hint={hint}
          />
        )}
      </form.Field>
    );
  }

  return (
    <>
      {renderField('name', t('fields.name'))}
      {renderField('url', t('fields.url'), t('store.urlHint'))}
      {store.kind !== 'online' && (
        <>
          {renderField('address', t('fields.address'))}
          {renderField('position', t('store.position'), t('store.positionHint'))}
        </>
      )}
      <SheetFooter>
        <FieldError message={mutation.error && getErrorMessage(mutation.error)} />
        <Button
          label={t('common:actions.save')}
          loading={mutation.isPending}
          onPress={() => void form.handleSubmit()}
        />
      </SheetFooter>
    </>
  );
}
