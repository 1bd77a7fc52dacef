import type { ImportField, ImportPreview } from '@/api';

export type ColumnFields = (ImportField | null)[];

/** The other fields belong to one app's export, and are only ever detected. */
export const ASSIGNABLE_FIELDS = [
  'set',
  'number',
  'name',
  'quantity',
  'variant',
  'condition',
  'language',
  'grade',
  'trade_quantity',
  'wishlist',
  'max_price',
  'cardmarket_id',
] as const satisfies ImportField[];

/** A field belongs to one column, so assigning it frees the column that had it. */
export function assignField(
  fields: ColumnFields,
  column: number,
  field: ImportField | null,
): ColumnFields {
  return fields.map((current, index) => {
    if (index === column) return field;
    return current === field ? null : current;
  });
}

/** Mirrors the server's rule: an id, or two of the set, the number and the name. */
export function canIdentifyCards(fields: ColumnFields): boolean {
  const hasAny = (...candidates: ImportField[]) =>
    candidates.some((field) => fields.includes(field));
  const parts = [hasAny('set', 'set_code'), hasAny('number'), hasAny('name')];
  return hasAny('card_id', 'cardmarket_id') || parts.filter(Boolean).length >= 2;
}

export function hasQuantityColumn(fields: ColumnFields): boolean {
  return fields.includes('quantity') || fields.includes('normal_count');
}

/** The titles of a spreadsheet's unassigned columns. Those of an app's export are left out on purpose. */
export function listIgnoredColumns({ appName, columns, columnSamples }: ImportPreview): string[] {
  if (appName !== null || !columns.hasHeader) return [];
  return columnSamples
    .filter(({ firstCell }, column) => firstCell !== '' && !columns.fields[column])
    .map(({ firstCell }) => firstCell);
}
