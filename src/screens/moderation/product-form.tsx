import { useForm, useStore } from '@tanstack/react-form';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CatalogueProduct } from '@/api';
import { zProductType } from '@/api/zod.gen';
import { Button } from '@/components/button';
import { ChipGroup } from '@/components/chip-group';
import { FieldError } from '@/components/field-error';
import { PriceField } from '@/components/price-field';
import { RowGroup } from '@/components/row-group';
import { useCloseConfirmation } from '@/components/sheet';
import { SheetFooter } from '@/components/sheet-body';
import { SwitchRow } from '@/components/switch-row';
import { TextField } from '@/components/text-field';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useFormat } from '@/hooks/use-format';
import { convertCentsToDecimal, convertDecimalToCents, parseCents } from '@/lib/money';
import {
  INPUT_PROPS,
  validatePrice,
  validateRequiredText,
} from '@/screens/corrections/field-rules';
import { useAddProduct, useEditProduct } from '@/services/moderation/moderation-mutations';

import { createSheetCallbacks } from './action-callbacks';
import { bindTextField, selectEditedFields } from './form-fields';

interface ProductFormProps {
  /** Absent for a new product. */
  product?: CatalogueProduct;
  onDone: () => void;
}

export function ProductForm({ product, onDone }: ProductFormProps) {
  const { t } = useTranslation(['corrections', 'common']);
  const { t: tModeration } = useTranslation('moderation');
  const getErrorMessage = useErrorMessage();
  const { formatMoneyInput } = useFormat();
  const callbacks = createSheetCallbacks(tModeration('saved'), onDone);
  const creation = useAddProduct(callbacks);
  const update = useEditProduct(callbacks);
  const { isPending, error } = product ? update : creation;
  const [isRrpConfirmed, setIsRrpConfirmed] = useState(false);

  const defaultValues = {
    name: product?.name ?? '',
    type: product?.type ?? 'box',
    setName: product?.setName ?? '',
    rrpEur: product?.rrpEur ? formatMoneyInput(convertDecimalToCents(product.rrpEur)) : '',
  };
  const form = useForm({
    defaultValues,
    onSubmit({ value }) {
      const rrpCents = parseCents(value.rrpEur);
      const body = {
        ...value,
        setName: value.setName.trim() || null,
        rrpEur: rrpCents === null ? null : convertCentsToDecimal(rrpCents),
      };
      if (!product) return creation.mutate(body);
      update.mutate({
        id: product.id,
        ...selectEditedFields(body, value, defaultValues),
        ...(isRrpConfirmed && { rrpEur: body.rrpEur }),
      });
    },
  });
  useCloseConfirmation(useStore(form.store, (state) => !state.isDefaultValue));

  return (
    <>
      <form.Field
        name="name"
        validators={{ onSubmit: ({ value }) => validateRequiredText(value, t) }}
      >
        {(field) => (
          <TextField {...INPUT_PROPS.name} {...bindTextField(field)} label={t('fields.name')} />
        )}
      </form.Field>
      <form.Field name="type">
        {(field) => (
          <ChipGroup
            showLabel
            accessibilityLabel={t('fields.type')}
            options={zProductType.options.map((type) => ({
              value: type,
              label: t(`common:productTypes.${type}`),
            }))}
            value={field.state.value}
            onChange={(type) => field.handleChange(type)}
          />
        )}
      </form.Field>
      <form.Field name="setName">
        {(field) => (
          <TextField {...INPUT_PROPS.name} {...bindTextField(field)} label={t('newProduct.set')} />
        )}
      </form.Field>
      <form.Field
        name="rrpEur"
        validators={{
          onSubmit: ({ value }) => (value.trim() ? validatePrice(value, t) : undefined),
        }}
      >
        {(field) => (
          <PriceField
            {...bindTextField(field)}
            label={t('fields.rrp_eur')}
            hint={tModeration(product?.rrpEstimated ? 'product.estimated' : 'product.rrpHint')}
          />
        )}
      </form.Field>
      {product?.rrpEstimated && (
        <RowGroup>
          <SwitchRow
            title={tModeration('product.confirmRrp')}
            value={isRrpConfirmed}
            onChange={setIsRrpConfirmed}
          />
        </RowGroup>
      )}
      <SheetFooter>
        <FieldError message={error && getErrorMessage(error)} />
        <Button
          label={t('common:actions.save')}
          loading={isPending}
          onPress={() => void form.handleSubmit()}
        />
      </SheetFooter>
    </>
  );
}
