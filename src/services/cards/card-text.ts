import type { CardSummary, VariantSummary } from '@/api';
import type { Language } from '@/lib/language';

/** What naming and drawing a card require. An import preview carries no more. */
export type CardIdentity = Pick<
  CardSummary,
  | 'id'
  | 'nameFr'
  | 'nameEn'
  | 'number'
  | 'setId'
  | 'setNameFr'
  | 'setNameEn'
  | 'setOfficialCardCount'
  | 'thumbnailPath'
> &
  Partial<Pick<CardSummary, 'imagePath'>>;

export interface VariantLabels {
  variants: Pick<VariantSummary, 'key' | 'labelFr' | 'labelEn'>[];
}

export function getCardName(
  card: Pick<CardSummary, 'nameFr' | 'nameEn'>,
  language: Language,
): string {
  return language === 'fr' ? card.nameFr : card.nameEn;
}

export function getSetName(card: CardIdentity, language: Language): string {
  return language === 'fr' ? card.setNameFr : card.setNameEn;
}

export function getRarity(card: CardSummary, language: Language): string | null {
  return language === 'fr' ? card.rarityFr : card.rarityEn;
}

/** `025/165`. A lettered number such as `TG05` is not counted in the set's total. */
export function formatCardNumber({ number, setOfficialCardCount }: CardIdentity): string {
  if (setOfficialCardCount === 0 || !/^\d+$/.test(number)) return number;
  const totalLength = number.startsWith('0') ? number.length : 0;
  return `${number}/${String(setOfficialCardCount).padStart(totalLength, '0')}`;
}

/** A variant that the catalogue lacks is shown as its imported text. */
export function getVariantLabel(card: VariantLabels, key: string, language: Language): string {
  const variant = card.variants.find((candidate) => candidate.key === key);
  if (!variant) return key;
  return language === 'fr' ? variant.labelFr : variant.labelEn;
}
