import type { CardSummary, PhotoPoint, ScannedCard } from '@/api';
import type { CopyAttributes } from '@/services/binder/binder';
import { getDefaultAttributes } from '@/services/binder/binder-edits';
import { getDefaultVariant } from '@/services/cards/card-values';

export interface ScanResult {
  key: number;
  card: CardSummary;
  attributes: CopyAttributes;
  /** `confirmed` means that the user chose or approved the card. */
  status: 'recognized' | 'check' | 'confirmed';
  confidence: number;
  isSelected: boolean;
  /** Every proposed print, in the server's order. */
  prints: CardSummary[];
  /** Null for a card that the user added by name. */
  outline: PhotoPoint[] | null;
}

/** Puts the results to check first and leaves them unselected. Each group keeps its reading order. */
export function createResults(cards: ScannedCard[]): ScanResult[] {
  const results = cards.map(
    ({ card, alternatives, confidence, needsCheck, outline }, key): ScanResult => ({
      key,
      card,
      attributes: getDefaultAttributes(card),
      status: needsCheck ? 'check' : 'recognized',
      confidence,
      isSelected: !needsCheck,
      prints: [card, ...alternatives],
      outline,
    }),
  );
  return results.sort((first, second) => Number(first.isSelected) - Number(second.isSelected));
}

export function appendManualResult(results: ScanResult[], card: CardSummary): ScanResult[] {
  const result: ScanResult = {
    key: Math.max(-1, ...results.map(({ key }) => key)) + 1,
    card,
    attributes: getDefaultAttributes(card),
    status: 'confirmed',
    confidence: 1,
    isSelected: true,
    prints: [card],
    outline: null,
  };
  return [...results, result];
}

/** Selecting a result to check confirms it. */
export function selectResult(result: ScanResult, isSelected: boolean): ScanResult {
  const isConfirming = isSelected && result.status === 'check';
  return { ...result, isSelected, status: isConfirming ? 'confirmed' : result.status };
}

/** Keeps the condition and language, and the variant if `card` has it too. */
export function replaceCard(result: ScanResult, card: CardSummary): ScanResult {
  const hasVariant = card.variants.some(({ key }) => key === result.attributes.variant);
  const variant = hasVariant ? result.attributes.variant : getDefaultVariant(card).key;
  const isKnownPrint = result.prints.some(({ id }) => id === card.id);
  return {
    ...result,
    card,
    attributes: { ...result.attributes, variant },
    status: 'confirmed',
    isSelected: true,
    prints: isKnownPrint ? result.prints : [card, ...result.prints],
  };
}

export function applyConditionAndLanguage(
  results: ScanResult[],
  { condition, language }: CopyAttributes,
): ScanResult[] {
  return results.map((result) => ({
    ...result,
    attributes: { ...result.attributes, condition, language },
  }));
}
