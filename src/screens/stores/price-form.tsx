import { onlineManager, useMutation } from '@tanstack/react-query';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { StoreSummary } from '@/api';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { Chip, CHIP_GAP } from '@/components/chip';
import { FieldError } from '@/components/field-error';
import { GapBadge } from '@/components/gap-badge';
import { Row } from '@/components/row';
import { useCloseConfirmation } from '@/components/sheet';
import { SheetFooter } from '@/components/sheet-body';
import { Text } from '@/components/text';
import { spacing } from '@/constants/theme';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useFormat } from '@/hooks/use-format';
import { useIsNarrow } from '@/hooks/use-is-narrow';
import {
  convertCentsToDecimal,
  convertDecimalToCents,
  isPriceInRange,
  MAX_PRICE_CENTS,
  MIN_PRICE_CENTS,
  parseCents,
} from '@/lib/money';
import { applyPadKey, type PadKey } from '@/lib/price-entry';
import { useAccount } from '@/services/account/account-context';
import { priceWrite } from '@/services/prices/price-write';
import { computeProductGap, type ShelfItem } from '@/services/prices/shelf-items';
import { showToast } from '@/stores/toast-store';

import { NumberPad } from './number-pad';

interface PriceFormProps {
  store: StoreSummary;
  item: ShelfItem;
  onSaved: () => void;
}

export function PriceForm({ store, item, onSaved }: PriceFormProps) {
  const { product, statistics, queuedWrite } = item;
  const { t } = useTranslation(['stores', 'common']);
  const { formatMoney, formatInteger } = useFormat();
  const getErrorMessage = useErrorMessage();
  // A second line of shortcuts would push the last keys out of view.
  const labelLength = useIsNarrow() ? 'short' : 'long';
  const { outbox } = useAccount();
  const [entry, setEntry] = useState('');
  const [shortcutLabel, setShortcutLabel] = useState<string | null>(null);
  const [isRefused, setIsRefused] = useState(false);

  // The sheet never waits for the network: the row shows the price as pending until it is sent.
  const saving = useMutation({
    mutationFn: (priceCents: number) =>
      outbox.enqueue(priceWrite, {
        storeId: store.id,
        storeName: store.name,
        product,
        priceCents,
        createdAt: new Date().toISOString(),
      }),
    onSuccess() {
      void notificationAsync(NotificationFeedbackType.Success);
      const isOnline = onlineManager.isOnline();
      showToast({
        tone: isOnline ? 'success' : 'warning',
        message: t(isOnline ? 'pad.saved' : 'pad.queued'),
      });
      onSaved();
    },
  });

  useCloseConfirmation(entry !== '' && shortcutLabel === null && !saving.isSuccess);

  const priceCents = parseCents(entry) ?? 0;
  const lastCents =
    queuedWrite?.payload.priceCents ?? convertDecimalToCents(statistics?.latestPriceEur);
  const shortcuts = [
    { label: t(`pad.rrp.${labelLength}`), cents: convertDecimalToCents(product.rrpEur) },
    { label: t(`pad.last.${labelLength}`, { price: formatMoney(lastCents) }), cents: lastCents },
  ];
  const [euroDigits, centDigits] = entry.split('.');
  const decimals = centDigits === undefined ? '' : t('pad.separatorSymbol') + centDigits;
  const amount = t('pad.amount', { digits: formatInteger(Number(euroDigits)) + decimals });

  function changeEntry(nextEntry: string, nextShortcutLabel: string | null = null) {
    setEntry(nextEntry);
    setShortcutLabel(nextShortcutLabel);
    setIsRefused(false);
  }

  function pressKey(key: PadKey) {
    const startsOver = shortcutLabel !== null && key !== 'erase';
    changeEntry(applyPadKey(startsOver ? '' : entry, key));
  }

  function submitPrice() {
    if (isPriceInRange(priceCents)) return saving.mutate(priceCents);
    void notificationAsync(NotificationFeedbackType.Error);
    setIsRefused(true);
  }

  function renderFeedback() {
    if (isRefused || priceCents > MAX_PRICE_CENTS) {
      const range = { minCents: MIN_PRICE_CENTS, maxCents: MAX_PRICE_CENTS };
      return <FieldError message={t('common:priceField.outOfRange', range)} />;
    }
    if (saving.error) return <FieldError message={getErrorMessage(saving.error)} />;
    if (priceCents < MIN_PRICE_CENTS) return <Text variant="caption">{t('pad.hint')}</Text>;
    if (product.rrpEur === null) return <Text variant="caption">{t('pad.noGap')}</Text>;
    const gapPercent = computeProductGap(priceCents, product);
    return <GapBadge verbose gapPercent={gapPercent} isEstimate={product.rrpEstimated} />;
  }

  return (
    <>
      {store.country === 'CH' && (
        <Banner tone="blue" icon="information-circle-outline" title={t('pad.euros')} />
      )}
      <View>
        <Text
          variant="totalValue"
          align="center"
          color={entry ? 'textPrimary' : 'textMuted'}
          aria-live="polite"
        >
          {amount}
        </Text>
        <Row justify="center" style={styles.feedback}>
          {renderFeedback()}
        </Row>
      </View>
      <Row wrap justify="center" style={styles.shortcuts}>
        {shortcuts.map(
          ({ label, cents }) =>
            cents !== null && (
              <Chip
                key={label}
                label={label}
                selected={label === shortcutLabel}
                onPress={() => changeEntry(convertCentsToDecimal(cents), label)}
              />
            ),
        )}
      </Row>
      <NumberPad onPressKey={pressKey} />
      <SheetFooter>
        <Button
          label={t('pad.submit')}
          // It stays busy while the sheet closes, so that a double tap sends one price.
          loading={saving.isPending || saving.isSuccess}
          onPress={submitPrice}
        />
      </SheetFooter>
    </>
  );
}

const styles = StyleSheet.create({
  feedback: { minHeight: spacing.xl },
  shortcuts: { columnGap: CHIP_GAP, rowGap: 0 },
});
