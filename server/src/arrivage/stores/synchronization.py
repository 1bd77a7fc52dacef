"""Brings the stores table in line with a data source, keeping ids and moderators' edits."""

from collections import Counter, defaultdict
from typing import Any

from sqlalchemy import select

from arrivage.core.edited_fields import apply_source_values
from arrivage.core.text import normalize_text
from arrivage.core.unit_of_work import UnitOfWork
from arrivage.stores.models import Store, StoreKind, StoreStatus
from arrivage.stores.service import build_search_text

# About 100 m.
SAME_STORE_DEGREES = 0.001


def pop_same_store(candidates: list[Store], values: dict[str, Any]) -> Store | None:
    """Recognise a store whose key has changed, as when a node is redrawn as a building."""
    for store in candidates:
        if (
            store.lat is not None
            and "lat" in values
            and max(abs(store.lat - values["lat"]), abs(store.lng - values["lng"])) <= SAME_STORE_DEGREES
        ):
            candidates.remove(store)
            return store
    return None


def get_coverage_key(kind: StoreKind, country: str) -> tuple[StoreKind, str | None]:
    """A source is taken as complete for each kind and country that it has, and for online retailers."""
    return kind, None if kind is StoreKind.ONLINE else country


async def synchronize_stores(work: UnitOfWork, source_rows: list[dict[str, Any]]) -> Counter[str]:
    """Return how many stores were added, updated, unchanged and closed."""
    values_by_key = {values["source_key"]: values for values in source_rows}
    stores = await work.session.scalars(
        select(Store).where(Store.source_key.is_not(None)).with_for_update(key_share=True)
    )
    stores_by_key = {store.source_key: store for store in stores}
    absent_stores_by_name = defaultdict(list)
    for key, absent_store in stores_by_key.items():
        if key not in values_by_key:
            absent_stores_by_name[normalize_text(absent_store.name)].append(absent_store)

    counts: Counter[str] = Counter()
    for key, values in values_by_key.items():
        store = stores_by_key.get(key) or pop_same_store(
            absent_stores_by_name[normalize_text(values["name"])], values
        )
        if store is None:
            store = Store(**values)
            work.session.add(store)
            counts["added"] += 1
        else:
            is_changed = apply_source_values(store, values | {"status": StoreStatus.ACTIVE})
            counts["updated" if is_changed else "unchanged"] += 1
        store.search_text = build_search_text(store.name, store.address)

    coverage = {get_coverage_key(values["kind"], values["country"]) for values in source_rows}
    for absent_stores in absent_stores_by_name.values():
        for store in absent_stores:
            if get_coverage_key(store.kind, store.country) in coverage:
                counts["closed"] += apply_source_values(store, {"status": StoreStatus.CLOSED})
    return counts
