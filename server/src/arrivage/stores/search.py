from collections.abc import Collection

from sqlalchemy import ColumnElement, Double, func, literal, select

from arrivage.core.geo import Position
from arrivage.core.text import normalize_text
from arrivage.core.unit_of_work import UnitOfWork
from arrivage.stores.models import Store, StoreStatus
from arrivage.stores.schemas import NearbyStore
from arrivage.stores.service import NEARBY_RADIUS_KM, build_store_distance, fetch_stores, select_stores_from

MAX_WORD_COUNT = 8
# A shorter word would match inside most names, so it must start a word and tolerates no typo.
MIN_FUZZY_WORD_LENGTH = 4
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
        candidates.where(
            *map(build_fuzzy_condition, words), Store.id.not_in([store.id for store in stores])
        ).order_by(score.desc(), Store.id),
    )
    return [*stores, *similar_stores][:limit]
