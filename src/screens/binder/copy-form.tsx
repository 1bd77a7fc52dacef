import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CardSummary } from '@/api';
import { Button } from '@/components/button';
import { CopyAttributesEditor } from '@/components/cards/copy-attributes-editor';
import { useCloseConfirmation } from '@/components/sheet';
import { SheetFooter } from '@/components/sheet-body';
import { TextField } from '@/components/text-field';
import type { CopyAttributes } from '@/services/binder/binder';

import { StepperRow } from './stepper-row';

const MAX_GRADE_LENGTH = 40;

interface CopyFormProps {
  card: CardSummary;
  initialAttributes: CopyAttributes;
  countLabel: string;
  /** The number of owned copies when editing; absent when adding. */
  maxCount?: number;
  submitLabel: string;
  onSubmit: (attributes: CopyAttributes, count: number) => void;
}

export function CopyForm({
  card,
  initialAttributes,
  countLabel,
  maxCount,
  submitLabel,
  onSubmit,
}: CopyFormProps) {
  const { t } = useTranslation('binder');
  const [attributes, setAttributes] = useState(initialAttributes);
  const [chosenCount, setChosenCount] = useState(maxCount ?? 1);
  // Another device can remove copies while this form is open.
  const count = Math.min(chosenCount, maxCount ?? Infinity);
  useCloseConfirmation(attributes.grade !== initialAttributes.grade);
  return (
    <>
      <CopyAttributesEditor card={card} value={attributes} onChange={setAttributes} />
      <TextField
        label={t('attributes.grade')}
        placeholder={t('attributes.gradePlaceholder')}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
        maxLength={MAX_GRADE_LENGTH}
        value={attributes.grade}
        onChangeText={(grade) => setAttributes({ ...attributes, grade })}
      />
      {maxCount !== 1 && (
        <StepperRow
          label={countLabel}
          value={count}
          min={1}
          max={maxCount}
          onChange={setChosenCount}
        />
      )}
      <SheetFooter>
        <Button label={submitLabel} onPress={() => onSubmit(attributes, count)} />
      </SheetFooter>
    </>
  );
}
