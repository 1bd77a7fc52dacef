import { useForm, useStore } from '@tanstack/react-form';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Direction, TradeCopy, TradeOptions } from '@/api';
import { Button } from '@/components/button';
import { FieldError } from '@/components/field-error';
import { Panel } from '@/components/panel';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { TextField } from '@/components/text-field';
import { useOfferErrorMessage } from '@/components/trades/use-offer-error-message';
import { useTermsText } from '@/components/trades/use-terms-text';
import { useFormat } from '@/hooks/use-format';
import { useLeaveConfirmation } from '@/hooks/use-leave-confirmation';
import {
  MAX_CARDS_PER_SIDE,
  MAX_CASH_CENTS,
  MAX_MESSAGE_LENGTH,
  sumCopies,
  type Swap,
} from '@/services/trades/offer-values';
import type { OfferTerms } from '@/services/trades/trade-writes';

import { CashPanel } from './cash-panel';
import { createDraft, parseCashCents, setSelectedQuantity, type OfferDraft } from './offer-draft';
import { SidePanel } from './side-panel';
import { SuggestionPanel } from './suggestion-panel';
import { useSendOffer, type CounteredRevision } from './use-send-offer';

interface ProposeFormProps {
  header: ReactNode;
  banner: ReactNode;
  options: TradeOptions;
  initialTerms: OfferTerms;
  countered?: CounteredRevision;
}

export function ProposeForm({ header, banner, options, ...props }: ProposeFormProps) {
  const { t } = useTranslation('trades');
  const { formatMoneyInput } = useFormat();
  const name = options.collector.displayName;
  const { formatBalance, formatValuesNote } = useTermsText(name);
  // The draft answers the revision from which it started, even if a newer one arrives.
  const [{ defaultValues, countered }] = useState(() => ({
    defaultValues: createDraft(props.initialTerms, formatMoneyInput),
    countered: props.countered,
  }));
  const submission = useSendOffer(options.collector, countered);
  const amountError = t('propose.amountInvalid', { maxCents: MAX_CASH_CENTS });

  function validateDraft({ give, receive, cash }: OfferDraft): string | undefined {
    const cardCount = Math.max(sumCopies(give).cardCount, sumCopies(receive).cardCount);
    if (parseCashCents(cash) === null) return amountError;
    if (cardCount === 0 && cash.payer === 'none') return t('errors.offer_empty');
    if (cardCount <= MAX_CARDS_PER_SIDE) return undefined;
    return t('errors.offer_too_many_cards', { maxCount: MAX_CARDS_PER_SIDE });
  }

  const form = useForm({
    defaultValues,
    onSubmit: ({ value }) => validateDraft(value) ?? submission.mutate(value),
  });
  const draft = useStore(form.store, (state) => state.values);
  const hasSubmitted = useStore(form.store, (state) => state.submissionAttempts > 0);
  const validationError = hasSubmitted ? validateDraft(draft) : undefined;
  const refusalMessage = useOfferErrorMessage(submission.error, draft);
  const isEdited = useStore(form.store, (state) => !state.isDefaultValue);
  useLeaveConfirmation(
    isEdited && !submission.isSuccess,
    t('confirmations.leave', { returnObjects: true }),
  );

  const cashCents = parseCashCents(draft.cash) ?? 0;
  const hasCards = draft.give.length + draft.receive.length > 0;

  const changeQuantity = useCallback(
    (direction: Direction, copy: TradeCopy, quantity: number) =>
      form.setFieldValue(direction, (copies) => setSelectedQuantity(copies, copy, quantity)),
    [form],
  );

  function applySuggestion({ give, receive }: Swap) {
    form.setFieldValue('give', give);
    form.setFieldValue('receive', receive);
  }

  const footer = (
    <>
      {hasCards && (
        <Text variant="captionStrong" color="textSecondary" align="center" aria-live="polite">
          {formatBalance(draft, cashCents)}
        </Text>
      )}
      <FieldError message={validationError ?? refusalMessage} />
      <Button
        icon="paper-plane-outline"
        label={t(countered ? 'propose.sendCounter' : 'propose.send')}
        loading={submission.isPending}
        onPress={() => void form.handleSubmit()}
      />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      {banner}
      {!countered && (
        <SuggestionPanel options={options} selection={draft} onApply={applySuggestion} />
      )}
      {(['give', 'receive'] as const).map((direction) => (
        <SidePanel
          key={direction}
          options={options}
          direction={direction}
          swap={draft}
          cashCents={cashCents}
          onChange={changeQuantity}
        />
      ))}
      <CashPanel
        collectorName={name}
        swap={draft}
        cash={draft.cash}
        error={validationError === amountError ? amountError : undefined}
        onChange={(cash) => form.setFieldValue('cash', cash)}
      />
      <Panel>
        <TextField
          multiline
          label={t('propose.message')}
          placeholder={t('propose.messagePlaceholder')}
          maxLength={MAX_MESSAGE_LENGTH}
          value={draft.message}
          onChangeText={(message) => form.setFieldValue('message', message)}
        />
      </Panel>
      <Text variant="caption" align="center">
        {formatValuesNote(draft)}
      </Text>
    </Screen>
  );
}
