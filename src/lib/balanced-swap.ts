interface Valued {
  cents: number;
}

interface Subset<Item> extends Valued {
  items: Item[];
}

/** Bounds the search to 255 × 255 pairs of subsets. */
const MAX_CANDIDATE_COUNT = 8;
const MAX_GAP_PERCENT = 10;

function sumCents(items: readonly Valued[]): number {
  return items.reduce((total, item) => total + item.cents, 0);
}

function isBalanced(lowerCents: number, higherCents: number): boolean {
  return (higherCents - lowerCents) * 100 <= higherCents * MAX_GAP_PERCENT;
}

/** The non-empty subsets of the most valuable items that `otherItems` can balance. */
function listSubsets<Item extends Valued>(items: readonly Item[], otherItems: readonly Valued[]) {
  const otherCents = sumCents(otherItems);
  const candidates = items
    .filter((item) => isBalanced(otherCents, item.cents))
    .sort((first, second) => second.cents - first.cents)
    .slice(0, MAX_CANDIDATE_COUNT);

  let subsets: Subset<Item>[] = [{ items: [], cents: 0 }];
  for (const item of candidates) {
    subsets = subsets.flatMap((subset) => [
      subset,
      { items: [...subset.items, item], cents: subset.cents + item.cents },
    ]);
  }
  return subsets.slice(1);
}

/** The most valuable pair of subsets whose totals are within 10% of each other, if there is one. */
export function findBalancedSwap<Item extends Valued>(
  firstItems: readonly Item[],
  secondItems: readonly Item[],
): [Item[], Item[]] | null {
  let best: { swap: [Item[], Item[]]; lower: number; higher: number } | undefined;
  const secondSubsets = listSubsets(secondItems, firstItems);
  for (const first of listSubsets(firstItems, secondItems)) {
    for (const second of secondSubsets) {
      const lower = Math.min(first.cents, second.cents);
      const higher = Math.max(first.cents, second.cents);
      const isBetter =
        !best || lower > best.lower || (lower === best.lower && higher < best.higher);
      if (isBetter && isBalanced(lower, higher)) {
        best = { swap: [first.items, second.items], lower, higher };
      }
    }
  }
  return best?.swap ?? null;
}
