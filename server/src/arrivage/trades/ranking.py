"""Ranks every collector in range by comparing packed match profiles.

In Paris, joining binder items to wants aggregates hundreds of thousands of rows per request. A profile
holds the same facts in one row per user, and the comparison is then a few array operations.
"""

from dataclasses import dataclass
from typing import NamedTuple
from uuid import UUID

import numpy as np
from numpy.typing import NDArray

# One entry per distinct card: its serial number, and one bit per language offered or accepted.
# The SQL function `refresh_match_profiles` writes this layout.
ENTRY_TYPE = np.dtype([("card", ">i4"), ("languages", ">u2")])
# The output of the SQL function `int4send`.
INTEGER_TYPE = np.dtype(">i4")
UUID_BYTE_COUNT = 16


class PackedCards(NamedTuple):
    """The entries of several users, concatenated, and the length of each user's part."""

    entries: bytes
    byte_counts: bytes


@dataclass(frozen=True)
class Candidates:
    """Packed columns with one value per user, all in the same order. Numbers are `INTEGER_TYPE`."""

    user_ids: bytes
    distances_km: bytes
    offered_cards: PackedCards
    wanted_cards: PackedCards


class SortKey(NamedTuple):
    """Matches are in ascending order of this key, which is also their cursor."""

    is_one_way: bool
    negated_card_count: int
    distance_km: int
    user_id: UUID


class RankedMatch(NamedTuple):
    sort_key: SortKey
    give_count: int
    receive_count: int


class Ranking(NamedTuple):
    matches: list[RankedMatch]
    total_count: int


def count_common_cards(own_entries: bytes, others: PackedCards) -> NDArray[np.int64]:
    """For each user of `others`, the number of cards shared with `own_entries` in a common language."""
    own = np.frombuffer(own_entries, ENTRY_TYPE)
    entries = np.frombuffer(others.entries, ENTRY_TYPE)
    # The last element stays 0 and stands for every card above the caller's highest serial number.
    languages_by_card = np.zeros(own["card"].max(initial=0) + 2, np.uint16)
    languages_by_card[own["card"]] = own["languages"]
    common_indexes = np.flatnonzero(
        languages_by_card.take(entries["card"], mode="clip") & entries["languages"]
    )
    byte_counts = np.frombuffer(others.byte_counts, INTEGER_TYPE)
    end_indexes = np.cumsum(byte_counts, dtype=np.int64) // ENTRY_TYPE.itemsize
    return np.diff(np.searchsorted(common_indexes, end_indexes), prepend=0)


def rank_candidates(
    candidates: Candidates, offered_cards: bytes, wanted_cards: bytes, after: SortKey | None, limit: int
) -> Ranking:
    """Return the first `limit` matches whose key follows `after`, and the number of all matches."""
    give_counts = count_common_cards(offered_cards, candidates.wanted_cards)
    receive_counts = count_common_cards(wanted_cards, candidates.offered_cards)
    card_counts = give_counts + receive_counts
    distances_km = np.frombuffer(candidates.distances_km, INTEGER_TYPE)
    key_columns: list[NDArray[np.generic]] = [
        (give_counts == 0) | (receive_counts == 0),
        -card_counts,
        distances_km,
        np.frombuffer(candidates.user_ids, f"S{UUID_BYTE_COUNT}"),
    ]
    is_listed = card_counts > 0
    total_count = int(is_listed.sum())
    if after is not None:
        is_listed &= _compare_greater(key_columns, (*after[:-1], after.user_id.bytes))
    indexes = np.flatnonzero(is_listed)
    order = np.lexsort([column[indexes] for column in reversed(key_columns)])

    matches = []
    for index in indexes[order[:limit]].tolist():
        give_count, receive_count = int(give_counts[index]), int(receive_counts[index])
        user_id = candidates.user_ids[index * UUID_BYTE_COUNT : (index + 1) * UUID_BYTE_COUNT]
        sort_key = SortKey(
            bool(key_columns[0][index]),
            -give_count - receive_count,
            int(distances_km[index]),
            UUID(bytes=user_id),
        )
        matches.append(RankedMatch(sort_key, give_count, receive_count))
    return Ranking(matches, total_count)


def _compare_greater(columns: list[NDArray[np.generic]], values: tuple[int | bytes, ...]) -> NDArray[np.bool]:
    """The row comparison `columns > values` of SQL."""
    is_greater = np.zeros(len(columns[0]), np.bool)
    for column, value in zip(reversed(columns), reversed(values), strict=True):
        is_greater = np.greater(column, value) | (np.equal(column, value) & is_greater)
    return is_greater
