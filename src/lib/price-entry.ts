export type PadKey = '0' | '1' | '2' | '3' | '4' | '5' | '6' | '7' | '8' | '9' | '.' | 'erase';

const ENTRY_PATTERN = /^\d{1,4}(\.\d{0,2})?$/;

/** Returns the entry after a key press, such as `59.9`. A key that cannot apply is ignored. */
export function applyPadKey(entry: string, key: PadKey): string {
  if (key === 'erase') return entry.slice(0, -1);
  const nextEntry = `0${entry}${key}`.replace(/^0+(?=\d)/, '');
  return ENTRY_PATTERN.test(nextEntry) ? nextEntry : entry;
}
