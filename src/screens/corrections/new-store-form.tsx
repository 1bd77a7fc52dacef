import { useForm, useStore } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters/adapters-context';
import type { Country, StoreKind } from '@/api';
import { zCountry, zStoreKind } from '@/api/zod.gen';
import { ChipGroup } from '@/components/chip-group';
import { Panel } from '@/components/panel';
import { TextField, type TextFieldProps } from '@/components/text-field';
import type { Position } from '@/lib/geo';
import { useCurrentUser } from '@/services/users/current-user';

import { CorrectionLayout } from './correction-layout';
import { INPUT_PROPS, validateRequiredText } from './field-rules';
import { PositionField } from './position-field';
import { useCorrectionSubmission } from './use-correction-submission';

type TextFieldName = 'name' | 'street' | 'postcode' | 'url';

const FIELD_NAMES_BY_CODE = { postcode_not_found: 'postcode', invalid_link: 'url' };
const MAX_POSTCODE_LENGTH = 5;

export function NewStoreForm({ initialName }: { initialName: string }) {
  const { t } = useTranslation(['corrections', 'common']);
  const { home } = useCurrentUser();
  const { map } = useAdapters();
  const submission = useCorrectionSubmission(FIELD_NAMES_BY_CODE);
  const form = useForm({
    defaultValues: {
      name: initialName,
      kind: 'specialist' as StoreKind,
      country: home.country,
      street: '',
      postcode: '',
      position: null as Position | null,
      url: '',
    },
    listeners: {
      onChange({ formApi, fieldApi }) {
        submission.mutation.reset();
        if (fieldApi.name === 'postcode') formApi.setFieldValue('position', null);
      },
    },
    onSubmit({ value: { street, postcode, position, url, ...store } }) {
      const address = store.kind === 'online' ? {} : { street, postcode, position };
      submission.mutation.mutate({
        type: 'store',
        body: { ...store, ...address, url: url.trim() || null },
      });
    },
  });
  const { kind, country, street, postcode, position } = useStore(
    form.store,
    (state) => state.values,
  );
  const isDefaultValue = useStore(form.store, (state) => state.isDefaultValue);
  const isFieldsValid = useStore(form.store, (state) => state.isFieldsValid);
  const isOnline = kind === 'online';

  function renderTextField(name: TextFieldName, props: TextFieldProps, isRequired = true) {
    return (
      <form.Field
        name={name}
        validators={{
          onSubmit: ({ value }) => (isRequired ? validateRequiredText(value, t) : undefined),
        }}
      >
        {(field) => <TextField {...props} {...submission.bindField(field)} />}
      </form.Field>
    );
  }

  // Neither `position` nor `country` has a `form.Field`, so their changes reach no listener.
  function changePosition(nextPosition: Position | null) {
    form.setFieldValue('position', nextPosition);
    submission.mutation.reset();
  }

  function selectCountry(nextCountry: Country) {
    if (nextCountry !== country) changePosition(null);
    form.setFieldValue('country', nextCountry);
  }

  function selectKind(nextKind: StoreKind) {
    form.setFieldValue('kind', nextKind);
    // The kind decides which fields are required, so their earlier errors no longer apply.
    for (const name of ['street', 'postcode', 'url'] as const) {
      form.setFieldMeta(name, (meta) => ({ ...meta, errorMap: {} }));
    }
  }

  return (
    <CorrectionLayout
      title={t('newStore.title')}
      submission={submission}
      hasInput={!isDefaultValue}
      isInvalid={!isFieldsValid || submission.hasFieldError}
      onSubmit={() => void form.handleSubmit()}
    >
      <Panel title={t('newStore.identity')}>
        {renderTextField('name', { ...INPUT_PROPS.name, label: t('fields.name') })}
        <ChipGroup
          showLabel
          accessibilityLabel={t('fields.kind')}
          options={zStoreKind.options.map((value) => ({
            value,
            label: t(`common:storeKinds.${value}`),
          }))}
          value={kind}
          onChange={selectKind}
        />
      </Panel>
      <Panel title={t('newStore.location')}>
        <ChipGroup
          accessibilityLabel={t('newStore.country')}
          options={zCountry.options.map((value) => ({
            value,
            label: t(`common:countries.${value}`),
          }))}
          value={country}
          onChange={selectCountry}
        />
        {!isOnline &&
          renderTextField('street', { ...INPUT_PROPS.address, label: t('newStore.street') })}
        {!isOnline &&
          renderTextField('postcode', {
            label: t('newStore.postcode'),
            inputMode: 'numeric',
            maxLength: MAX_POSTCODE_LENGTH,
          })}
        {!isOnline && map.isAvailable && (
          <PositionField
            // The error of a lookup applies to one postcode.
            key={`${country}:${postcode}`}
            country={country}
            street={street}
            postcode={postcode}
            value={position}
            onChange={changePosition}
            onPostcodeMissing={() => void form.validateField('postcode', 'submit')}
          />
        )}
        {renderTextField(
          'url',
          { ...INPUT_PROPS.url, label: t(isOnline ? 'newStore.site' : 'newStore.optionalSite') },
          isOnline,
        )}
      </Panel>
    </CorrectionLayout>
  );
}
