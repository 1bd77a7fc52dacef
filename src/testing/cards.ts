import type { CardSummary, OwnedItem, VariantSummary } from '@/api';

export function buildVariant(
  key: string,
  valueEur: string | null,
  valueDate = '2027-01-09',
): VariantSummary {
  return { key, labelFr: key, labelEn: key, valueEur, valueDate: valueEur && valueDate };
}

export function buildCard(fields: Partial<CardSummary> = {}): CardSummary {
  return {
    id: 'sv03.5-025',
    nameFr: 'Pikachu',
    nameEn: 'Pikachu',
    number: '025',
    position: 24,
    rarityFr: 'Commune',
    rarityEn: 'Common',
    setId: 'sv03.5',
    setNameFr: '151',
    setNameEn: '151',
    setAbbreviation: 'MEW',
    setOfficialCardCount: 165,
    setCardCount: 207,
    setReleaseDate: '2023-09-22',
    imagePath: null,
    thumbnailPath: null,
    variants: [buildVariant('normal', '0.18'), buildVariant('reverse', '1.04')],
    ...fields,
  };
}

export function buildItem(fields: Partial<OwnedItem> = {}): OwnedItem {
  return {
    variant: 'normal',
    condition: 'NM',
    language: 'fr',
    grade: '',
    quantity: 1,
    tradeQuantity: 0,
    addedOn: '2027-01-10',
    ...fields,
  };
}
