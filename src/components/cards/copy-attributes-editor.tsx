import { useTranslation } from 'react-i18next';

import type { CardLanguage, CardSummary, Condition } from '@/api';
import { zCardLanguage, zCondition } from '@/api/zod.gen';
import { useFormat } from '@/hooks/use-format';
import type { CopyAttributes } from '@/services/binder/binder';
import { getCardValue } from '@/services/cards/card-values';

import { ChipGroup } from '../chip-group';
import { Text } from '../text';

import { useCardText } from './use-card-text';

interface FieldProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
}

export function useLanguageOptions() {
  const { t } = useTranslation('binder');
  return zCardLanguage.options.map((value) => ({ value, label: t(`languages.${value}`) }));
}

export const CONDITION_OPTIONS = zCondition.options.map((value) => ({ value, label: value }));

export function ConditionField({ value, onChange }: FieldProps<Condition>) {
  const { t } = useTranslation('binder');
  return (
    <>
      <Text variant="overline">{t('attributes.condition')}</Text>
      <ChipGroup
        accessibilityLabel={t('attributes.condition')}
        options={CONDITION_OPTIONS}
        value={value}
        onChange={onChange}
      />
      <Text variant="caption">{`${t(`conditions.${value}`)} · ${t(`conditionHints.${value}`)}`}</Text>
    </>
  );
}

export function LanguageField({ value, onChange }: FieldProps<CardLanguage>) {
  const { t } = useTranslation('binder');
  const options = useLanguageOptions();
  return (
    <>
      <Text variant="overline">{t('attributes.language')}</Text>
      <ChipGroup
        accessibilityLabel={t('attributes.language')}
        options={options}
        value={value}
        onChange={onChange}
      />
    </>
  );
}

/** The variant, condition and language of a copy. The parent supplies the spacing. */
export function CopyAttributesEditor({
  card,
  value,
  onChange,
}: FieldProps<CopyAttributes> & { card: CardSummary }) {
  const { t } = useTranslation('binder');
  const { formatMoney } = useFormat();
  const { getVariantLabel } = useCardText();
  const variantKeys = new Set([...card.variants.map((variant) => variant.key), value.variant]);
  const variantOptions = [...variantKeys].map((key) => {
    const label = getVariantLabel(card, key);
    const variantValue = getCardValue(card, key);
    return {
      value: key,
      label: variantValue ? `${label} · ${formatMoney(variantValue.cents)}` : label,
    };
  });

  return (
    <>
      {variantOptions.length > 1 && (
        <>
          <Text variant="overline">{t('attributes.variant')}</Text>
          <ChipGroup
            accessibilityLabel={t('attributes.variant')}
            options={variantOptions}
            value={value.variant}
            onChange={(variant) => onChange({ ...value, variant })}
          />
        </>
      )}
      <ConditionField
        value={value.condition}
        onChange={(condition) => onChange({ ...value, condition })}
      />
      <LanguageField
        value={value.language}
        onChange={(language) => onChange({ ...value, language })}
      />
    </>
  );
}
