import type { CardSummary, OwnedItem, SetSummary, VariantSummary } from '@/api';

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

export function buildSet(): SetSummary {
  return {
    id: 'sv03.5',
    nameFr: '151',
    nameEn: '151',
    seriesId: 'sv',
    seriesNameFr: 'Écarlate et Violet',
    seriesNameEn: 'Scarlet & Violet',
    abbreviation: 'MEW',
    officialCardCount: 165,
    cardCount: 207,
    releaseDate: '2023-09-22',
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
