import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CardSummary, Want } from '@/api';
import { Button } from '@/components/button';
import { useLanguageOptions } from '@/components/cards/copy-attributes-editor';
import { ChipGroup } from '@/components/chip-group';
import { ListRow } from '@/components/list-row';
import { PriceField } from '@/components/price-field';
import { RowGroup } from '@/components/row-group';
import { Sheet, useCloseConfirmation } from '@/components/sheet';
import { SheetFooter } from '@/components/sheet-body';
import { SwitchRow } from '@/components/switch-row';
import { Text } from '@/components/text';
import { useFormat } from '@/hooks/use-format';
import { convertCentsToDecimal, convertDecimalToCents, parseCents } from '@/lib/money';
import type { WantTerms } from '@/services/binder/binder';
import { buildWantEdit } from '@/services/binder/binder-edits';
import { useEditBinder } from '@/services/binder/binder-hooks';

import { useBinderActions } from './use-binder-actions';

const PRICE_RANGE = { minCents: 1, maxCents: 100_000_000 };

function WantForm({ want, onSubmit }: { want: Want; onSubmit: (terms: WantTerms) => void }) {
  const { t } = useTranslation(['binder', 'common']);
  const { formatMoneyInput } = useFormat();
  const languageOptions = useLanguageOptions();
  const [language, setLanguage] = useState(want.language);
  const savedPriceText = want.maxPriceEur
    ? formatMoneyInput(convertDecimalToCents(want.maxPriceEur))
    : '';
  const [priceText, setPriceText] = useState(savedPriceText);
  const [priceError, setPriceError] = useState<string | null>(null);
  useCloseConfirmation(priceText !== savedPriceText);

  function submitForm() {
    if (priceText.trim() === '') return onSubmit({ language, maxPriceEur: null });
    const cents = parseCents(priceText);
    if (cents === null) return setPriceError(t('common:priceField.invalid'));
    if (cents < PRICE_RANGE.minCents || cents > PRICE_RANGE.maxCents) {
      return setPriceError(t('common:priceField.outOfRange', PRICE_RANGE));
    }
    onSubmit({ language, maxPriceEur: convertCentsToDecimal(cents) });
  }

  return (
    <>
      <PriceField
        label={t('want.maxPrice')}
        value={priceText}
        error={priceError}
        onChangeText={(text) => {
          setPriceText(text);
          setPriceError(null);
        }}
        onSubmitEditing={submitForm}
      />
      <Text variant="overline">{t('attributes.language')}</Text>
      <ChipGroup
        accessibilityLabel={t('attributes.language')}
        options={[{ value: null, label: t('want.anyLanguage') }, ...languageOptions]}
        value={language}
        onChange={setLanguage}
      />
      <SheetFooter>
        <Button label={t('common:actions.save')} onPress={submitForm} />
      </SheetFooter>
    </>
  );
}

export function WantPanel({ card, want }: { card: CardSummary; want: Want | null }) {
  const { t } = useTranslation('binder');
  const editBinder = useEditBinder();
  const { removeWant } = useBinderActions();
  const [isEditing, setIsEditing] = useState(false);

  function saveWant(terms?: WantTerms) {
    setIsEditing(false);
    void editBinder({ wants: [buildWantEdit(card, terms)] });
  }

  function formatTerms({ maxPriceEur, language }: Want): string {
    const price = maxPriceEur ? t('tile.maxPrice', { price: maxPriceEur }) : t('want.noMaxPrice');
    return `${price} · ${language ? t(`languages.${language}`) : t('want.anyLanguage')}`;
  }

  return (
    <>
      <RowGroup>
        <SwitchRow
          title={t('want.switch')}
          value={want !== null}
          onChange={() => (want ? removeWant(card, want) : saveWant())}
        />
        {want && (
          <ListRow
            title={t('want.terms')}
            subtitle={formatTerms(want)}
            onPress={() => setIsEditing(true)}
          />
        )}
      </RowGroup>
      <Sheet
        visible={isEditing && want !== null}
        onClose={() => setIsEditing(false)}
        title={t('want.title')}
      >
        {want && <WantForm want={want} onSubmit={saveWant} />}
      </Sheet>
    </>
  );
}
