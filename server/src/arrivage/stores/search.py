import math
from collections.abc import Collection
from operator import itemgetter

from rapidfuzz.distance import OSA
from sqlalchemy import ColumnElement, Double, func, literal, select

from arrivage.core.geo import Position
from arrivage.core.text import normalize_text
from arrivage.core.unit_of_work import UnitOfWork
from arrivage.stores.models import Store, StoreStatus
from arrivage.stores.schemas import NearbyStore
from arrivage.stores.service import (
    NEARBY_RADIUS_KM,
    build_search_text,
    build_store_distance,
    fetch_stores,
    select_stores_from,
)

MAX_WORD_COUNT = 8
# A shorter word would match inside most names, so it must start a word and tolerates no typo.
MIN_FUZZY_WORD_LENGTH = 4
# From this length, a word may have two typos.
MIN_LONG_WORD_LENGTH = 7
MAX_SIMILAR_STORE_COUNT = 200
# Two swapped letters in a word of four ("fnca") score 0.4.
MIN_WORD_SIMILARITY = "0.39"
# A chain's online shop comes after its local branches and before the distant ones.
ONLINE_RANK_DISTANCE_KM = 20
# Per unit of log distance, so that a good spelling nearby outranks a slightly better one in another region.
DISTANCE_PENALTY = 0.04


def build_exact_condition(word: str) -> ColumnElement[bool]:
    """`word` is normalized, so it holds no LIKE wildcard."""
    if len(word) >= MIN_FUZZY_WORD_LENGTH:
        return Store.search_text.like(f"%{word}%")
    return Store.search_text.like(f"{word}%") | Store.search_text.like(f"% {word}%")


def build_fuzzy_condition(word: str) -> ColumnElement[bool]:
    if len(word) < MIN_FUZZY_WORD_LENGTH or word.isdigit():
        return build_exact_condition(word)
    return Store.search_text.bool_op("%>")(word)


def count_typos(word: str, text: str) -> float:
    """The edits that turn `word` into a word of `text` or the start of one; infinite when too many."""
    if word in text:
        return 0
    max_typo_count = 1 if len(word) < MIN_LONG_WORD_LENGTH else 2
    prefix_lengths = range(len(word) - 1, len(word) + max_typo_count + 1)
    typo_count = min(
        OSA.distance(word, other[:length]) for other in text.split() for length in prefix_lengths
    )
    return typo_count if typo_count <= max_typo_count else math.inf


def rank_close_spellings(stores: list[NearbyStore], words: list[str]) -> list[NearbyStore]:
    """Fewest typos, then nearest. Trigrams alone find "carfour" closer to Carcassonne than to Carrefour."""
    entries = []
    for store in stores:
        text = build_search_text(store.name, store.address)
        typo_count = sum(count_typos(word, text) for word in words)
        if typo_count < math.inf:
            distance_km = ONLINE_RANK_DISTANCE_KM if store.distance_km is None else store.distance_km
            entries.append(((typo_count, distance_km), store))
    return [store for _, store in sorted(entries, key=itemgetter(0))]


async def search_stores(
    work: UnitOfWork,
    query: str,
    origin: Position,
    limit: int,
    statuses: Collection[StoreStatus] = (StoreStatus.ACTIVE,),
) -> list[NearbyStore]:
    """Stores whose name or address has every word, nearest first, then close spellings if none is near."""
    words = normalize_text(query).split()[:MAX_WORD_COUNT]
    if not words:
        return []
    rank_distance = func.coalesce(build_store_distance(origin), ONLINE_RANK_DISTANCE_KM)
    candidates = select_stores_from(origin).where(Store.status.in_(statuses)).limit(limit)
    stores = await fetch_stores(
        work, candidates.where(*map(build_exact_condition, words)).order_by(rank_distance, Store.id)
    )
    if stores and (len(stores) == limit or (stores[0].distance_km or 0) <= NEARBY_RADIUS_KM):
        return stores
    await work.session.execute(
        select(func.set_config("pg_trgm.word_similarity_threshold", MIN_WORD_SIMILARITY, True))
    )
    similarity = sum((func.word_similarity(word, Store.search_text) for word in words), literal(0, Double))
    score = similarity / len(words) - func.ln(1 + rank_distance) * DISTANCE_PENALTY
    similar_stores = await fetch_stores(
        work,
        candidates.where(*map(build_fuzzy_condition, words), Store.id.not_in([store.id for store in stores]))
        .order_by(score.desc(), Store.id)
        .limit(MAX_SIMILAR_STORE_COUNT),
    )
    return [*stores, *rank_close_spellings(similar_stores, words)][:limit]
