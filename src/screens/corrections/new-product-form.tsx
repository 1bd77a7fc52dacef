import { useForm, useStore } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';

import type { ProductType } from '@/api';
import { ChipGroup } from '@/components/chip-group';
import { Panel } from '@/components/panel';
import { PriceField } from '@/components/price-field';
import { useRestockOptions } from '@/components/restocks/use-restock-options';
import { TextField } from '@/components/text-field';
import { convertCentsToDecimal, parseCents } from '@/lib/money';

import { CorrectionLayout } from './correction-layout';
import { INPUT_PROPS, validatePrice, validateRequiredText } from './field-rules';
import { useCorrectionSubmission } from './use-correction-submission';

const FIELD_NAMES_BY_CODE = { product_exists: 'name', invalid_ean: 'ean' };

export function NewProductForm({ initialName }: { initialName: string }) {
  const { t } = useTranslation(['corrections', 'common']);
  const options = useRestockOptions();
  const submission = useCorrectionSubmission(FIELD_NAMES_BY_CODE);
  const { bindField } = submission;
  const form = useForm({
    defaultValues: { name: initialName, type: 'box' as ProductType, setName: '', rrp: '', ean: '' },
    listeners: { onChange: () => submission.mutation.reset() },
    onSubmit({ value: { name, type, setName, rrp, ean } }) {
      const rrpCents = parseCents(rrp);
      const rrpEur = rrpCents === null ? null : convertCentsToDecimal(rrpCents);
      submission.mutation.mutate({
        type: 'product',
        body: { name, type, rrpEur, setName: setName.trim() || null, ean: ean.trim() || null },
      });
    },
  });
  const isDefaultValue = useStore(form.store, (state) => state.isDefaultValue);
  const isFieldsValid = useStore(form.store, (state) => state.isFieldsValid);

  return (
    <CorrectionLayout
      title={t('newProduct.title')}
      submission={submission}
      hasInput={!isDefaultValue}
      isInvalid={!isFieldsValid || submission.hasFieldError}
      onSubmit={() => void form.handleSubmit()}
    >
      <Panel title={t('newProduct.identity')}>
        <form.Field
          name="name"
          validators={{ onSubmit: ({ value }) => validateRequiredText(value, t) }}
        >
          {(field) => (
            <TextField {...INPUT_PROPS.name} {...bindField(field)} label={t('fields.name')} />
          )}
        </form.Field>
        <form.Field name="type">
          {({ state, handleChange }) => (
            <ChipGroup
              showLabel
              accessibilityLabel={t('fields.type')}
              options={options.productTypes}
              value={state.value}
              onChange={(value) => handleChange(value)}
            />
          )}
        </form.Field>
      </Panel>
      <Panel title={t('newProduct.details')}>
        <form.Field name="setName">
          {(field) => (
            <TextField {...INPUT_PROPS.name} {...bindField(field)} label={t('newProduct.set')} />
          )}
        </form.Field>
        <form.Field
          name="rrp"
          validators={{
            onSubmit: ({ value }) => (value.trim() ? validatePrice(value, t) : undefined),
          }}
        >
          {(field) => <PriceField {...bindField(field)} label={t('fields.rrp_eur')} />}
        </form.Field>
        <form.Field name="ean">
          {(field) => (
            <TextField
              {...INPUT_PROPS.ean}
              {...bindField(field)}
              label={t('fields.ean')}
              hint={t('newProduct.eanHint')}
            />
          )}
        </form.Field>
      </Panel>
    </CorrectionLayout>
  );
}
