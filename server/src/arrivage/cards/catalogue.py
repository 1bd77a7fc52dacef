"""A read-only copy of the catalogue in each process's memory, for search and for CSV matching."""

import asyncio
import gc
from collections import defaultdict
from collections.abc import Callable
from dataclasses import dataclass
from typing import Annotated, Generic, NamedTuple, TypeVar

from pydantic import StringConstraints
from sqlalchemy import Select, func, select

from arrivage.cards.models import Card, CardSet, CardVariant
from arrivage.cards.schemas import SetSummary
from arrivage.core.unit_of_work import UnitOfWork

IndexT = TypeVar("IndexT")
# The latest revisions of the sets, the cards and the variants.
CatalogueVersion = Annotated[str, StringConstraints(pattern=r"^[0-9]{1,18}(\.[0-9]{1,18}){2}$")]

REVISION_STATEMENT = select(
    *(select(func.max(model.revision)).scalar_subquery() for model in (CardSet, Card, CardVariant))
)


class CatalogueSet(SetSummary):
    abbreviation_fr: str | None
    online_code: str | None


class CatalogueCard(NamedTuple):
    id: str
    set_id: str
    number: str
    name_fr: str
    name_en: str
    has_image: bool


class CatalogueVariant(NamedTuple):
    card_id: str
    key: str
    label_fr: str
    label_en: str
    cardmarket_id: int | None


@dataclass(frozen=True)
class Catalogue:
    sets: dict[str, CatalogueSet]
    # The newest set first, and in set order within it.
    cards: list[CatalogueCard]
    variants_by_card_id: dict[str, list[CatalogueVariant]]


async def get_catalogue_version(work: UnitOfWork) -> CatalogueVersion:
    """Return a string that changes whenever a set, card, value or image does."""
    revisions = (await work.session.execute(REVISION_STATEMENT)).one()
    return ".".join(str(revision or 0) for revision in revisions)


def select_changed_card_ids(version: CatalogueVersion) -> Select[str]:
    """Select the cards whose summary, apart from its values, has changed after `version`."""
    set_revision, card_revision, _ = map(int, version.split("."))
    return (
        select(Card.id)
        .join(Card.card_set)
        .where((CardSet.revision > set_revision) | (Card.revision > card_revision))
    )


async def read_catalogue(work: UnitOfWork) -> Catalogue:
    # A concurrent load only adds rows, so reading cards first leaves none without its set or variants.
    card_rows = await work.session.execute(
        select(*(getattr(Card, name) for name in CatalogueCard._fields))
        .join(Card.card_set)
        .order_by(CardSet.release_date.desc(), CardSet.id, Card.position)
    )
    cards = list(map(CatalogueCard._make, card_rows.all()))
    set_rows = await work.session.execute(select(CardSet.__table__))
    variant_rows = await work.session.execute(
        select(*(getattr(CardVariant, name) for name in CatalogueVariant._fields)).order_by(
            CardVariant.position
        )
    )
    variants_by_card_id = defaultdict(list)
    for variant in map(CatalogueVariant._make, variant_rows.all()):
        variants_by_card_id[variant.card_id].append(variant)
    sets = {row.id: CatalogueSet.model_validate(row) for row in set_rows}
    return Catalogue(sets, cards, variants_by_card_id)


class CatalogueIndexCache(Generic[IndexT]):
    """Holds `build_index(catalogue)`, and rebuilds it in a thread when the catalogue has changed."""

    def __init__(self, build_index: Callable[[Catalogue], IndexT]) -> None:
        self.build_index = build_index
        self.entry: tuple[object, IndexT] | None = None
        self.lock = asyncio.Lock()

    async def get_index(self, work: UnitOfWork) -> IndexT:
        revision = (work.settings.database_url, await get_catalogue_version(work))
        async with self.lock:
            if self.entry is None or self.entry[0] != revision:
                catalogue = await read_catalogue(work)
                self.entry = (revision, await asyncio.to_thread(self.build_index, catalogue))
                # Otherwise every full collection traverses the index while all requests wait.
                gc.freeze()
            return self.entry[1]
