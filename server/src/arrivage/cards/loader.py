from collections import defaultdict
from collections.abc import Mapping
from pathlib import Path
from typing import Any, TypeVar

from sqlalchemy import literal_column, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import InstrumentedAttribute

from arrivage.cards.models import Card, CardSet, CardVariant
from arrivage.cards.numbers import build_sort_key
from arrivage.cards.progress import track_progress
from arrivage.cards.tcgdex import SourceCard, SourceDocuments, SourceSet, TcgdexClient, read_dumps
from arrivage.cards.variants import build_variant_rows
from arrivage.core.resources import Resources
from arrivage.core.schemas import Language
from arrivage.core.unit_of_work import UnitOfWork, open_unit_of_work

DocumentT = TypeVar("DocumentT")
Row = dict[str, Any]


def get_translations(translations: Mapping[Language, DocumentT]) -> tuple[DocumentT, DocumentT]:
    """Return the French and English documents, each standing in for the other when it is missing."""
    fallback = next(iter(translations.values()))
    return translations.get(Language.FR, fallback), translations.get(Language.EN, fallback)


def build_set_row(french: SourceSet, english: SourceSet, card_count: int) -> Row:
    return {
        "id": english.id,
        "name_fr": french.name,
        "name_en": english.name,
        "series_id": english.serie.id,
        "series_name_fr": french.serie.name,
        "series_name_en": english.serie.name,
        "abbreviation": english.abbreviation.official,
        "abbreviation_fr": french.abbreviation.localized,
        "online_code": english.tcg_online,
        "official_card_count": english.card_count.official,
        "card_count": card_count,
        "release_date": english.release_date,
    }


def build_card_row(french: SourceCard, english: SourceCard, position: int) -> Row:
    has_rarity = english.rarity not in (None, "None")
    return {
        "id": english.id,
        "set_id": english.set.id,
        "number": english.local_id.replace("%3F", "?"),
        "position": position,
        "name_fr": french.name,
        "name_en": english.name,
        "rarity_fr": french.rarity if has_rarity else None,
        "rarity_en": english.rarity if has_rarity else None,
        "illustrator": english.illustrator,
        "source_image_urls": list(dict.fromkeys(filter(None, (french.image, english.image)))),
    }


async def write_changed_rows(
    work: UnitOfWork,
    model: type[CardSet | Card | CardVariant],
    scope: InstrumentedAttribute[str],
    rows: list[Row],
) -> list[Row]:
    """Insert or update the `rows` that differ from the stored ones, and return them."""
    names = list(rows[0])
    stored_rows = await work.session.execute(
        select(*(getattr(model, name) for name in names)).where(scope.in_({row[scope.key] for row in rows}))
    )
    stored_values = [list(row) for row in stored_rows]
    changed_rows = [row for row in rows if list(row.values()) not in stored_values]
    if changed_rows:
        statement = insert(model).execution_options(render_nulls=True)
        await work.session.execute(
            statement.on_conflict_do_update(
                index_elements=model.__mapper__.primary_key,
                set_={name: statement.excluded[name] for name in (*names, "revision")},
            ),
            changed_rows,
        )
    return changed_rows


async def save_documents(resources: Resources, documents: SourceDocuments) -> int:
    """Save each set that has cards in its own transaction, and return the number of changed rows."""
    cards_by_set_id = defaultdict(list)
    for french, english in map(get_translations, documents.cards.values()):
        cards_by_set_id[english.set.id].append((french, english))
    changed_row_count = 0
    for set_id, set_translations in documents.sets.items():
        cards = sorted(cards_by_set_id[set_id], key=lambda pair: build_sort_key(pair[1].local_id))
        if not cards:
            continue
        set_row = build_set_row(*get_translations(set_translations), card_count=len(cards))
        card_rows = [build_card_row(french, english, index) for index, (french, english) in enumerate(cards)]
        variant_rows = [row for french, english in cards for row in build_variant_rows(english, french)]
        async with open_unit_of_work(resources) as work:
            changed_sets = await write_changed_rows(work, CardSet, CardSet.id, [set_row])
            changed_cards = await write_changed_rows(work, Card, Card.set_id, card_rows)
            changed_variants = await write_changed_rows(work, CardVariant, CardVariant.card_id, variant_rows)
            # A variant's own revision also changes with its value, so sync reads that of its card.
            await work.session.execute(
                update(Card)
                .where(Card.id.in_({row["card_id"] for row in changed_variants}))
                .values(revision=literal_column("DEFAULT"))
                .execution_options(synchronize_session=False)
            )
        changed_row_count += len(changed_sets) + len(changed_cards) + len(changed_variants)
    return changed_row_count


async def download_new_sets(resources: Resources) -> int:
    """Download the sets that are new or have gained cards, as promotional sets do."""
    async with open_unit_of_work(resources) as work:
        stored_counts = dict((await work.session.execute(select(CardSet.id, CardSet.card_count))).all())
        stored_card_ids = set(await work.session.scalars(select(Card.id)))
    client = TcgdexClient(resources)
    card_counts = await client.fetch_card_counts()
    set_ids = [set_id for set_id, count in card_counts.items() if count > stored_counts.get(set_id, -1)]
    changed_row_count = 0
    for set_id in track_progress(set_ids, "Sets"):
        translations = await client.fetch_set(set_id)
        card_ids = {card.id for source_set in translations.values() for card in source_set.cards}
        if not card_ids <= stored_card_ids:
            documents = SourceDocuments({set_id: translations}, await client.fetch_cards(card_ids))
            changed_row_count += await save_documents(resources, documents)
    return changed_row_count


async def load_cards(resources: Resources, source_directory: Path | None) -> str:
    if source_directory is None:
        changed_row_count = await download_new_sets(resources)
    else:
        changed_row_count = await save_documents(resources, read_dumps(source_directory))
    async with open_unit_of_work(resources) as work:
        card_counts = list(await work.session.scalars(select(CardSet.card_count)))
    return f"{sum(card_counts)} cards in {len(card_counts)} sets, {changed_row_count} rows changed"
