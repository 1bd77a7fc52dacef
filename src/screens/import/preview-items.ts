import type {
  ImportCard,
  ImportPreview,
  ImportRow,
  RowCorrection,
  RowStatus,
  UnreadableCell,
} from '@/api';

const SECTION_ORDER: RowStatus[] = ['unmatched', 'matched', 'skipped'];

export interface Correction {
  card: ImportCard;
  quantity: number;
}

/** By row index. */
export type Corrections = ReadonlyMap<number, Correction>;

export interface RowItem {
  type: 'row';
  rowIndex: number;
  row: ImportRow;
  card?: ImportCard;
  isFirst: boolean;
  isLast: boolean;
}

export type ListItem = RowItem | { type: 'section'; status: RowStatus; rowCount: number };

/** Groups the rows by status, correctable problems first. A corrected row keeps its position. */
export function buildListItems(
  rows: readonly ImportRow[],
  cards: readonly ImportCard[],
): ListItem[] {
  const cardsById = new Map(cards.map((card) => [card.id, card]));
  const indexedRows = rows.map((row, rowIndex) => ({ row, rowIndex }));
  return SECTION_ORDER.flatMap((status): ListItem[] => {
    const sectionRows = indexedRows
      .filter(({ row }) => row.status === status)
      .sort(
        (first, second) => Number(isCorrectable(second.row)) - Number(isCorrectable(first.row)),
      );
    if (sectionRows.length === 0) return [];
    return [
      { type: 'section', status, rowCount: sectionRows.length },
      ...sectionRows.map(({ row, rowIndex }, position) => ({
        type: 'row' as const,
        rowIndex,
        row,
        card: row.cardId === null ? undefined : cardsById.get(row.cardId),
        isFirst: position === 0,
        isLast: position === sectionRows.length - 1,
      })),
    ];
  });
}

export function isCorrectable({ status, reason }: ImportRow): boolean {
  return status !== 'skipped' && reason !== 'sealed_product' && reason !== 'other_game';
}

/** What an import with these corrections would do. */
export function summarizePreview(preview: ImportPreview, corrections: Corrections) {
  const recoveredRows = [...corrections.keys()]
    .flatMap((rowIndex) => preview.rows[rowIndex] ?? [])
    .filter((row) => row.status === 'unmatched');
  return {
    matchedCount: preview.counts.matchedCount + recoveredRows.length,
    unmatchedCount: preview.counts.unmatchedCount - recoveredRows.length,
    skippedCount: preview.counts.skippedCount,
    needsLanguage:
      preview.needsLanguage || recoveredRows.some((row) => row.language === null && !row.isWanted),
  };
}

/** For each field, its first unreadable cell among the matched rows and the number of them. */
export function groupUnreadableCells(rows: readonly ImportRow[]) {
  const groups = new Map<string, UnreadableCell & { line: number; count: number }>();
  for (const row of rows.filter(({ status }) => status === 'matched')) {
    for (const cell of row.unreadableCells) {
      const group = groups.get(cell.field) ?? { ...cell, line: row.lineNumber, count: 0 };
      groups.set(cell.field, { ...group, count: group.count + 1 });
    }
  }
  return [...groups.values()];
}

export function listRowCorrections(corrections: Corrections): RowCorrection[] {
  return [...corrections].map(([rowIndex, { card, quantity }]) => ({
    rowIndex,
    cardId: card.id,
    quantity,
  }));
}
