import type { CardSummary, OwnedItem, Want } from '@/api';
import type { StoredEntry } from '@/database/binder-tables';

export type CopyAttributes = Pick<OwnedItem, 'variant' | 'condition' | 'language' | 'grade'>;
export type WantTerms = Omit<Want, 'addedOn'>;

export interface ItemEdit {
  card: CardSummary;
  attributes: CopyAttributes;
  quantityDelta: number;
  tradeQuantityDelta: number;
  /** The copies that `tradeQuantityDelta` must leave out of trade. */
  minKeptQuantity?: number;
  /** Moves the copies from this item of the card, as far as it still has them. */
  source?: CopyAttributes;
}

export interface WantEdit {
  card: CardSummary;
  /** Null removes the want. */
  terms: WantTerms | null;
}

/** The payload of one write. It carries its cards, which the device may hold nowhere else. */
export interface BinderEdits {
  items: ItemEdit[];
  wants: WantEdit[];
}

/** A card that the user owns, wants, or both. */
export interface HeldCard {
  card: CardSummary;
  items: OwnedItem[];
  want: Want | null;
  /** The binder revision of the card's last change; absent if the server does not have the card yet. */
  revision?: number;
  /** True while a write about this card is unsent. */
  isPending?: boolean;
}

/** The binder and the wants, by card id. */
export type Binder = ReadonlyMap<string, HeldCard>;

export function getAttributesKey({ variant, condition, language, grade }: CopyAttributes): string {
  return `${condition}\n${language}\n${variant}\n${grade}`;
}

export function listEditedCards({ items, wants }: BinderEdits): CardSummary[] {
  return [...new Map([...items, ...wants].map(({ card }) => [card.id, card])).values()];
}

export function countCopies(items: readonly OwnedItem[] = []): number {
  return items.reduce((count, item) => count + item.quantity, 0);
}

export function findItem(items: readonly OwnedItem[], attributes: CopyAttributes) {
  const key = getAttributesKey(attributes);
  return items.find((item) => getAttributesKey(item) === key);
}

/** Mirrors the server: a quantity stops at 0, and a trade quantity stays within the quantity. */
function applyIncrements(items: OwnedItem[], edit: ItemEdit, addedOn: string): OwnedItem[] {
  const previous = findItem(items, edit.attributes);
  const otherItems = items.filter((item) => item !== previous);
  const quantity = (previous?.quantity ?? 0) + edit.quantityDelta;
  if (quantity <= 0) return otherItems;

  const previousTradeQuantity = previous?.tradeQuantity ?? 0;
  const spareCount = quantity - previousTradeQuantity - (edit.minKeptQuantity ?? 0);
  const tradeDelta = Math.min(edit.tradeQuantityDelta, Math.max(spareCount, 0));
  const tradeQuantity = Math.min(Math.max(previousTradeQuantity + tradeDelta, 0), quantity);
  return [...otherItems, { addedOn, ...edit.attributes, ...previous, quantity, tradeQuantity }];
}

function applyItemEdit(items: OwnedItem[], edit: ItemEdit, addedOn: string): OwnedItem[] {
  if (!edit.source) return applyIncrements(items, edit, addedOn);
  const sourceItem = findItem(items, edit.source);
  const count = Math.min(edit.quantityDelta, sourceItem?.quantity ?? 0);
  const tradeCount = Math.min(count, sourceItem?.tradeQuantity ?? 0);
  const removal = {
    attributes: edit.source,
    quantityDelta: -count,
    tradeQuantityDelta: -tradeCount,
  };
  const addition = { ...edit, quantityDelta: count, tradeQuantityDelta: tradeCount };
  const remainingItems = applyIncrements(items, { ...edit, ...removal }, addedOn);
  return applyIncrements(remainingItems, addition, addedOn);
}

function isHeld(entry: StoredEntry): entry is StoredEntry & HeldCard {
  return entry.card !== null;
}

/** Returns the server's `entries` with the unsent `writes` applied in order. */
export function buildBinder(
  entries: Iterable<StoredEntry>,
  writes: readonly { payload: BinderEdits; createdAt: string }[],
): Binder {
  const binder = new Map<string, HeldCard>();
  for (const entry of entries) if (isHeld(entry)) binder.set(entry.cardId, entry);

  function updateCard(card: CardSummary, getChanges: (held: HeldCard) => Partial<HeldCard>) {
    const previous = binder.get(card.id) ?? { card, items: [], want: null };
    const held = { ...previous, ...getChanges(previous), isPending: true };
    if (held.items.length > 0 || held.want) binder.set(card.id, held);
    else binder.delete(card.id);
  }

  for (const { payload, createdAt } of writes) {
    const addedOn = createdAt.slice(0, 'YYYY-MM-DD'.length);
    for (const edit of payload.items) {
      updateCard(edit.card, ({ items }) => ({ items: applyItemEdit(items, edit, addedOn) }));
    }
    for (const { card, terms } of payload.wants) {
      updateCard(card, ({ want }) => ({ want: terms && { addedOn, ...want, ...terms } }));
    }
  }
  return binder;
}
