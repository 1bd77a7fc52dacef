from collections.abc import Iterable
from datetime import timedelta
from typing import Any

from sqlalchemy import CompoundSelect, Select, select, true
from sqlalchemy.dialects.postgresql import insert

from arrivage.cards.images import ImageSize, build_image_url_path
from arrivage.cards.models import Card, CardSet, CardValuePoint, CardVariant
from arrivage.cards.schemas import CardDetail, CardSummary, SetDetail, SetSummary, ValuePoint, VariantSummary
from arrivage.core.database import match_any_parameter
from arrivage.core.errors import NotFoundError
from arrivage.core.unit_of_work import UnitOfWork

HISTORY_DURATION = timedelta(days=366)

# With a plain join, PostgreSQL scans every variant for 30 cards. ORDER BY keeps the subquery separate.
VARIANTS_OF_CARD = (
    select(CardVariant).where(CardVariant.card_id == Card.id).order_by(CardVariant.position).lateral()
)
SUMMARY_STATEMENT = (
    select(
        Card.id,
        Card.name_fr,
        Card.name_en,
        Card.number,
        Card.position,
        Card.rarity_fr,
        Card.rarity_en,
        Card.has_image,
        Card.set_id,
        CardSet.name_fr.label("set_name_fr"),
        CardSet.name_en.label("set_name_en"),
        CardSet.abbreviation.label("set_abbreviation"),
        CardSet.official_card_count.label("set_official_card_count"),
        CardSet.card_count.label("set_card_count"),
        CardSet.release_date.label("set_release_date"),
        *VARIANTS_OF_CARD.c["key", "label_fr", "label_en", "value_eur", "value_date"],
    )
    .select_from(Card)
    .join(Card.card_set)
    .join(VARIANTS_OF_CARD, true())
    .where(match_any_parameter(Card.id, "card_ids"))
    .order_by(VARIANTS_OF_CARD.c.position)
)


async def list_card_summaries(work: UnitOfWork, card_ids: Iterable[str]) -> list[CardSummary]:
    """Return the summaries of the known `card_ids`, in the given order, with one query."""
    unique_ids = list(dict.fromkeys(card_ids))
    result = await work.session.execute(SUMMARY_STATEMENT, {"card_ids": unique_ids})
    column_names = list(result.keys())
    summaries: dict[str, CardSummary] = {}
    for row in result.all():
        fields: dict[str, Any] = dict(zip(column_names, row, strict=True))
        card_id, has_image = fields["id"], fields["has_image"]
        if card_id not in summaries:
            summaries[card_id] = CardSummary(
                **fields,
                image_path=build_image_url_path(card_id, ImageSize.LARGE) if has_image else None,
                thumbnail_path=build_image_url_path(card_id, ImageSize.THUMBNAIL) if has_image else None,
                variants=[],
            )
        summaries[card_id].variants.append(VariantSummary.model_validate(fields))
    return [summaries[card_id] for card_id in unique_ids if card_id in summaries]


async def get_card_detail(work: UnitOfWork, card_id: str) -> CardDetail:
    summaries = await list_card_summaries(work, [card_id])
    if not summaries:
        raise NotFoundError(f"Card {card_id!r} does not exist")
    points = await work.session.scalars(
        select(CardValuePoint)
        .filter_by(card_id=card_id)
        .where(CardValuePoint.value_date >= work.now.date() - HISTORY_DURATION)
        .order_by(CardValuePoint.value_date, CardValuePoint.variant_key)
    )
    return CardDetail(
        card=summaries[0],
        illustrator=await work.session.scalar(select(Card.illustrator).filter_by(id=card_id)),
        history=[ValuePoint.model_validate(point) for point in points],
    )


async def list_sets(work: UnitOfWork) -> list[SetSummary]:
    rows = await work.session.execute(
        select(CardSet.__table__).order_by(CardSet.release_date.desc(), CardSet.id)
    )
    return [SetSummary.model_validate(row) for row in rows]


async def get_set_detail(work: UnitOfWork, set_id: str) -> SetDetail:
    card_set = await work.session.get(CardSet, set_id)
    if card_set is None:
        raise NotFoundError(f"Set {set_id!r} does not exist")
    card_ids = await work.session.scalars(select(Card.id).filter_by(set_id=set_id).order_by(Card.position))
    summaries = await list_card_summaries(work, card_ids)
    return SetDetail(card_set=SetSummary.model_validate(card_set), cards=summaries)


async def record_value_history(work: UnitOfWork, card_ids: Select[str] | CompoundSelect[str]) -> None:
    """Add the current value of every variant of `card_ids` to the history, once per value date."""
    current_values = select(
        CardVariant.card_id, CardVariant.key, CardVariant.value_date, CardVariant.value_eur
    ).where(CardVariant.value_eur.is_not(None), CardVariant.card_id.in_(card_ids))
    await work.session.execute(
        insert(CardValuePoint)
        .from_select(["card_id", "variant_key", "value_date", "value_eur"], current_values)
        .on_conflict_do_nothing()
    )
