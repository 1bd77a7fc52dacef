"""Binders and wants that give the adult test login mutual and one-way matches."""

from collections.abc import Sequence
from decimal import Decimal
from random import Random
from typing import NamedTuple

from sqlalchemy import select

from arrivage.binder.models import CardLanguage, Condition
from arrivage.binder.schemas import ItemChange, WantChange, WantTerms
from arrivage.binder.service import apply_changes
from arrivage.cards.models import Card
from arrivage.cards.schemas import CardSummary
from arrivage.cards.service import list_card_summaries
from arrivage.core.unit_of_work import UnitOfWork
from dev.sample_data.cards import REPRINT_ID, SAMPLE_SETS
from dev.sample_data.users import (
    ADULT,
    MINOR,
    MODERATOR,
    OTHER_COLLECTORS,
    SECOND_ADULT,
    SampleUser,
    get_sample_user,
)

ADULT_SHARE_BY_SET = dict(zip((sample.id for sample in SAMPLE_SETS), (0.85, 0.6, 0.3), strict=True))
ADULT_WANT_COUNT = 18
ADULT_OFFER_COUNT = 20


class Overlap(NamedTuple):
    """How many of the adult login's wants a user offers, and how many of its offers they want."""

    offer_count: int
    want_count: int


OTHER_OVERLAPS = ((2, 3), (2, 2), (4, 0), (1, 1), (0, 2), (1, 0), (0, 1), (0, 0))
OVERLAPS = {
    SECOND_ADULT: Overlap(6, 5),
    MODERATOR: Overlap(3, 2),
    MINOR: Overlap(0, 0),
    **{sample: Overlap(*counts) for sample, counts in zip(OTHER_COLLECTORS, OTHER_OVERLAPS, strict=True)},
}


class Collection(NamedTuple):
    kept: Sequence[CardSummary]
    offered: Sequence[CardSummary]
    wanted: Sequence[CardSummary]


def build_item(random: Random, card: CardSummary, *, is_offered: bool) -> ItemChange:
    quantity = random.choice((2, 2, 3, 4) if is_offered else (1, 1, 1, 1, 2))
    return ItemChange(
        card_id=card.id,
        variant=random.choice([card.variants[0], *card.variants]).key,
        condition=random.choices(list(Condition), weights=(20, 5, 2, 1, 0))[0],
        language=CardLanguage.FR if is_offered or random.random() < 0.85 else CardLanguage.EN,
        quantity_delta=quantity,
        trade_quantity_delta=quantity - 1 if is_offered else 0,
    )


def build_want(random: Random, card: CardSummary) -> WantChange:
    value = card.variants[0].value_eur
    max_price = Decimal(round(value) + 1) if value and random.random() < 0.5 else None
    language = random.choice((None, CardLanguage.FR))
    return WantChange(card_id=card.id, terms=WantTerms(language=language, max_price_eur=max_price))


async def save_collection(work: UnitOfWork, sample: SampleUser, collection: Collection) -> None:
    random = Random(sample.email)
    user = await get_sample_user(work, sample)
    items = [build_item(random, card, is_offered=False) for card in collection.kept]
    items += [build_item(random, card, is_offered=True) for card in collection.offered]
    await apply_changes(work, user.id, items, [build_want(random, card) for card in collection.wanted])


def draw_adult_collection(random: Random, cards: Sequence[CardSummary]) -> Collection:
    shuffled = random.sample([card for card in cards if card.id != REPRINT_ID], len(cards) - 1)
    owned = [card for card in shuffled if random.random() < ADULT_SHARE_BY_SET[card.set_id]]
    return Collection(
        kept=owned[ADULT_OFFER_COUNT:] + [card for card in cards if card.id == REPRINT_ID],
        offered=owned[:ADULT_OFFER_COUNT],
        wanted=[card for card in shuffled if card not in owned][:ADULT_WANT_COUNT],
    )


def draw_collection(random: Random, adult: Collection, overlap: Overlap) -> Collection:
    # The adult login neither offers nor wants the cards that it keeps, so they leave `overlap` exact.
    neutral = random.sample(adult.kept, len(adult.kept))
    return Collection(
        kept=neutral[12:],
        offered=neutral[:6] + random.sample(adult.wanted, overlap.offer_count),
        wanted=neutral[6:12] + random.sample(adult.offered, overlap.want_count),
    )


async def seed_binder(work: UnitOfWork) -> None:
    random = Random("binder")
    card_ids = await work.session.scalars(
        select(Card.id).where(Card.set_id.in_(ADULT_SHARE_BY_SET)).order_by(Card.id)
    )
    adult = draw_adult_collection(random, await list_card_summaries(work, card_ids))
    await save_collection(work, ADULT, adult)
    for sample, overlap in OVERLAPS.items():
        await save_collection(work, sample, draw_collection(random, adult, overlap))
