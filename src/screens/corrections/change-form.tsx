import { useForm, useStore } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';

import type { CorrectionField, CorrectionTarget } from '@/api';
import { ChipGroup } from '@/components/chip-group';
import { useCorrectionValues } from '@/components/corrections/use-correction-values';
import { Divider } from '@/components/divider';
import { FieldError } from '@/components/field-error';
import { Panel } from '@/components/panel';
import { PriceField } from '@/components/price-field';
import { Text } from '@/components/text';
import { TextField } from '@/components/text-field';
import { convertCentsToDecimal, parseCents } from '@/lib/money';

import { CorrectionLayout } from './correction-layout';
import { INPUT_PROPS, validatePrice, validateRequiredText } from './field-rules';
import { useCorrectionSubmission } from './use-correction-submission';

export interface CorrectableField {
  name: CorrectionField;
  currentValue: string | null;
}

export type CorrectableFields = [CorrectableField, ...CorrectableField[]];

interface ChangeFormProps {
  targetType: CorrectionTarget;
  targetId: string;
  targetName: string;
  fields: CorrectableFields;
}

const FIELD_NAMES_BY_CODE = {
  invalid_correction_value: 'value',
  invalid_link: 'value',
  invalid_ean: 'value',
  correction_unchanged: 'value',
  product_exists: 'value',
};

/** A name or an address usually needs a small edit, so it starts from the current text. */
function getInitialValue({ name, currentValue }: CorrectableField): string {
  return name === 'name' || name === 'address' ? (currentValue ?? '') : '';
}

function convertToProposedValue(field: CorrectionField, text: string): string {
  const cents = field === 'rrp_eur' ? parseCents(text) : null;
  return cents === null ? text.trim() : convertCentsToDecimal(cents);
}

export function ChangeForm({ targetName, fields, ...target }: ChangeFormProps) {
  const { t } = useTranslation(['corrections', 'common']);
  const { listOptions, formatValue } = useCorrectionValues();
  const submission = useCorrectionSubmission(FIELD_NAMES_BY_CODE);
  const form = useForm({
    defaultValues: { field: fields[0].name, value: getInitialValue(fields[0]) },
    listeners: { onChange: () => submission.mutation.reset() },
    onSubmit: ({ value: { field, value } }) =>
      submission.mutation.mutate({
        type: 'change',
        targetName,
        body: { ...target, field, proposedValue: convertToProposedValue(field, value) },
      }),
  });
  const values = useStore(form.store, (state) => state.values);
  const findField = (name: CorrectionField) =>
    fields.find((field) => field.name === name) ?? fields[0];
  const field = findField(values.field);
  // A physical store cannot become an online retailer.
  const options = listOptions(field.name)?.filter(
    ({ value }) => value !== field.currentValue && value !== 'online',
  );

  function validateValue(value: string): string | undefined {
    if (options) return value === '' ? t('form.choiceRequired') : undefined;
    if (field.name === 'rrp_eur') return validatePrice(value, t);
    if (value.trim() === field.currentValue) return t('errors.correction_unchanged');
    return validateRequiredText(value, t);
  }

  function selectField(name: CorrectionField) {
    form.setFieldValue('field', name);
    form.setFieldValue('value', getInitialValue(findField(name)));
  }

  return (
    <CorrectionLayout
      title={t('form.title')}
      overline={targetName}
      submission={submission}
      hasInput={values.value !== getInitialValue(field)}
      onSubmit={() => void form.handleSubmit()}
    >
      <Panel title={t('form.field')}>
        <ChipGroup
          accessibilityLabel={t('form.field')}
          options={fields.map(({ name }) => ({ value: name, label: t(`fields.${name}`) }))}
          value={field.name}
          onChange={selectField}
        />
      </Panel>
      <Panel>
        {field.name !== 'validity' && (
          <>
            <Text variant="captionStrong" color="textSecondary">
              {t('form.current')}
            </Text>
            <Text>{formatValue(field.name, field.currentValue)}</Text>
            <Divider />
          </>
        )}
        <form.Field name="value" validators={{ onSubmit: ({ value }) => validateValue(value) }}>
          {(valueField) => {
            const input = submission.bindField(valueField);
            const label = t(field.name === 'validity' ? 'form.explanation' : 'form.proposed');
            if (options) {
              return (
                <>
                  <ChipGroup
                    showLabel
                    accessibilityLabel={label}
                    options={options}
                    value={input.value}
                    onChange={input.onChangeText}
                  />
                  <FieldError message={input.error} />
                </>
              );
            }
            const Input = field.name === 'rrp_eur' ? PriceField : TextField;
            return <Input key={field.name} {...INPUT_PROPS[field.name]} label={label} {...input} />;
          }}
        </form.Field>
      </Panel>
    </CorrectionLayout>
  );
}
