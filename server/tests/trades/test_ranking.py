from uuid import UUID

import numpy as np
from hypothesis import given
from hypothesis import strategies as st

from arrivage.trades.ranking import ENTRY_TYPE, INTEGER_TYPE, Candidates, PackedCards, rank_candidates

LANGUAGES_BY_CARD = st.dictionaries(st.integers(1, 8), st.sampled_from([2, 4, 6, 0xFFFF]), max_size=6)
# Ids that end in zero bytes, which NumPy treats as padding.
USER_IDS = st.one_of(st.uuids(), st.integers(0, 3).map(lambda value: UUID(int=value << 120)))
USERS = st.dictionaries(
    USER_IDS, st.tuples(st.integers(1, 3), LANGUAGES_BY_CARD, LANGUAGES_BY_CARD), min_size=1, max_size=12
)


def pack_cards(languages_by_card):
    return np.array(list(languages_by_card.items()), ENTRY_TYPE).tobytes()


def pack_integers(values):
    return np.array(values, INTEGER_TYPE).tobytes()


def pack_column(column):
    parts = [pack_cards(cards) for cards in column]
    return PackedCards(b"".join(parts), pack_integers([len(part) for part in parts]))


def count_common(first, second):
    return sum(1 for card, languages in first.items() if languages & second.get(card, 0))


@given(USERS, LANGUAGES_BY_CARD, LANGUAGES_BY_CARD, st.integers(1, 4))
def test_pages_equal_a_naive_sort(users, own_offered, own_wanted, limit):
    distances, offered, wanted = zip(*users.values(), strict=True)
    packed_ids = b"".join(user_id.bytes for user_id in users)
    candidates = Candidates(packed_ids, pack_integers(distances), pack_column(offered), pack_column(wanted))
    expected = []
    for user_id, (distance, user_offered, user_wanted) in users.items():
        give, receive = count_common(own_offered, user_wanted), count_common(own_wanted, user_offered)
        if give or receive:
            expected.append(((not (give and receive), -give - receive, distance, user_id), give, receive))

    matches = []
    for _ in range(len(users) + 1):
        after = matches[-1].sort_key if matches else None
        ranking = rank_candidates(candidates, pack_cards(own_offered), pack_cards(own_wanted), after, limit)
        matches += ranking.matches

    assert matches == sorted(expected)
    assert ranking.total_count == len(expected)
