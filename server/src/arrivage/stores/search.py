from collections.abc import Collection, Iterable
from typing import NamedTuple

from rapidfuzz import process
from rapidfuzz.distance import OSA, LCSseq
from sqlalchemy import ColumnElement, case, false, func, literal, select, true

from arrivage.core.geo import Position
from arrivage.core.text import normalize_text
from arrivage.core.unit_of_work import UnitOfWork
from arrivage.stores.models import Store, StoreStatus
from arrivage.stores.schemas import NearbyStore
from arrivage.stores.service import NEARBY_RADIUS_KM, build_store_distance, fetch_stores, select_stores_from

MAX_WORD_COUNT = 8
# A shorter word would match inside most names, so it must start a word and tolerates no typo.
MIN_FUZZY_WORD_LENGTH = 4
# From this length, a word may have two typos.
MIN_LONG_WORD_LENGTH = 7
# A chain's online shop comes after its local branches and before the distant ones.
ONLINE_RANK_DISTANCE_KM = 20


class FuzzyMatch(NamedTuple):
    condition: ColumnElement[bool]
    typo_count: ColumnElement[int]


def build_word_start_condition(word: str) -> ColumnElement[bool]:
    return Store.search_text.like(f"{word}%") | Store.search_text.like(f"% {word}%")


def build_exact_condition(word: str) -> ColumnElement[bool]:
    """`word` is normalized, so it holds no LIKE wildcard."""
    if len(word) >= MIN_FUZZY_WORD_LENGTH:
        return Store.search_text.like(f"%{word}%")
    return build_word_start_condition(word)


def build_infix_count(words: list[str]) -> ColumnElement[int]:
    """The number of `words` that start no word. One joined to its predecessor ("joueclub") does not count."""
    infix_count: ColumnElement[int] = literal(0)
    for index, word in enumerate(words):
        is_word_start = build_word_start_condition(word)
        if index > 0:
            is_word_start |= Store.search_text.like(f"%{words[index - 1]}{word}%")
        infix_count += case((is_word_start, 0), else_=1)
    return infix_count


def build_any_word_condition(words: Iterable[str]) -> ColumnElement[bool]:
    """`words` are normalized, so they hold no regular expression syntax."""
    alternatives = "|".join(sorted(words))
    return Store.search_text.regexp_match(f"(^| )({alternatives})( |$)") if alternatives else false()


def get_max_typo_count(word: str) -> int:
    if len(word) < MIN_FUZZY_WORD_LENGTH or word.isdigit():
        return 0
    return 1 if len(word) < MIN_LONG_WORD_LENGTH else 2


def count_typos(word: str, other: str) -> int:
    """The edit distance, or 1 when `word` is the start of `other` with one typo."""
    is_close_prefix = any(OSA.distance(word, other[:length]) == 1 for length in (len(word), len(word) + 1))
    return 1 if is_close_prefix else OSA.distance(word, other)


def find_close_spellings(word: str, vocabulary: Collection[str]) -> dict[str, int]:
    """Map each word of `vocabulary` that `word` may be a misspelling of to the number of typos."""
    max_typo_count = get_max_typo_count(word)
    if max_typo_count == 0:
        return {}
    # A fast necessary condition: each typo removes at most one letter from the common subsequence.
    candidates = process.extract(
        word, vocabulary, scorer=LCSseq.similarity, score_cutoff=len(word) - max_typo_count, limit=None
    )
    typo_counts = {other: count_typos(word, other) for other, _, _ in candidates if word not in other}
    return {other: typo_count for other, typo_count in typo_counts.items() if typo_count <= max_typo_count}


def build_fuzzy_match(word: str, vocabulary: Collection[str]) -> FuzzyMatch:
    spellings = find_close_spellings(word, vocabulary)
    is_exact = build_exact_condition(word)
    one_typo_words = [other for other, count in spellings.items() if count == 1]
    # Saves a regular expression per store, unless the spellings differ in their number of typos.
    has_one_typo = (
        true() if len(one_typo_words) == len(spellings) else build_any_word_condition(one_typo_words)
    )
    return FuzzyMatch(
        is_exact | build_any_word_condition(spellings), case((is_exact, 0), (has_one_typo, 1), else_=2)
    )


async def fetch_vocabulary(work: UnitOfWork) -> list[str]:
    """Branches share their words, so comparing a query with these is faster than with each store."""
    text = await work.session.scalar(select(func.string_agg(Store.search_text, " ")))
    return list(set((text or "").split()))


async def search_stores(
    work: UnitOfWork,
    query: str,
    origin: Position,
    limit: int,
    statuses: Collection[StoreStatus] = (StoreStatus.ACTIVE,),
) -> list[NearbyStore]:
    """Stores whose name or address has every word, then close spellings if none is near.

    Matches at the start of words come first, then the nearest.
    """
    words = normalize_text(query).split()[:MAX_WORD_COUNT]
    if not words:
        return []
    rank_distance = func.coalesce(build_store_distance(origin), ONLINE_RANK_DISTANCE_KM)
    ordering = (build_infix_count(words), rank_distance, Store.id)
    candidates = select_stores_from(origin).where(Store.status.in_(statuses)).limit(limit)
    stores = await fetch_stores(
        work, candidates.where(*map(build_exact_condition, words)).order_by(*ordering)
    )
    has_nearby_store = any((store.distance_km or 0) <= NEARBY_RADIUS_KM for store in stores)
    is_sufficient = len(stores) == limit or has_nearby_store
    if is_sufficient or not any(map(get_max_typo_count, words)):
        return stores
    vocabulary = await fetch_vocabulary(work)
    matches = [build_fuzzy_match(word, vocabulary) for word in words]
    typo_count = sum((match.typo_count for match in matches), literal(0))
    return await fetch_stores(
        work,
        candidates.where(*(match.condition for match in matches)).order_by(typo_count, *ordering),
    )
