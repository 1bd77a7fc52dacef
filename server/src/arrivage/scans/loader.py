"""The `scan-index` data set: the features of every card image, and which cards may share an artwork."""

import asyncio
from collections import defaultdict
from datetime import timedelta
from pathlib import Path

from rich.console import Console
from rich.progress import Progress
from sqlalchemy import select

from arrivage.cards.images import ImageSize, get_image_path
from arrivage.cards.models import Card, CardSet
from arrivage.core.resources import Resources
from arrivage.core.text import normalize_text
from arrivage.core.unit_of_work import UnitOfWork, open_unit_of_work
from arrivage.scans.current_index import get_index_directory
from arrivage.scans.recognition.index import ReferenceCard
from arrivage.scans.recognition.index_builder import update_index

# A trainer kit can precede the set that it draws from.
MIN_REPRINT_DELAY = timedelta(days=-183)
MAX_REPRINT_DELAY = timedelta(days=730)


async def load_scan_index(resources: Resources, source_directory: Path | None) -> str:
    """The source is the media directory, so `source_directory` is unused."""
    async with open_unit_of_work(resources) as work:
        cards = await list_reference_cards(work)
        sibling_groups = await list_sibling_groups(work)
    with Progress(console=Console(stderr=True), transient=True) as progress:
        task_id = progress.add_task("Indexing card images")
        update = await asyncio.to_thread(
            update_index,
            get_index_directory(resources.settings),
            resources.settings.media_directory,
            cards,
            sibling_groups,
            lambda done_count, total_count: progress.update(task_id, completed=done_count, total=total_count),
        )
    return f"{update.image_count} cards indexed, {update.extracted_count} of them new or changed"


async def list_reference_cards(work: UnitOfWork) -> list[ReferenceCard]:
    rows = await work.session.execute(
        select(Card.id, Card.set_id, CardSet.release_date)
        .join(CardSet)
        .where(Card.has_image)
        .order_by(Card.id)
    )
    return [
        ReferenceCard(
            card_id=card_id,
            set_id=set_id,
            release_date=release_date,
            relative_image_path=str(
                get_image_path(work.settings, card_id, ImageSize.THUMBNAIL).relative_to(
                    work.settings.media_directory
                )
            ),
        )
        for card_id, set_id, release_date in rows
    ]


async def list_sibling_groups(work: UnitOfWork) -> list[list[str]]:
    """Group the cards that may share an artwork.

    These have the same French or English name and the same illustrator. A card with neither an
    illustrator nor an image is paired with each card of its name that it may reprint.
    """
    rows = await work.session.execute(
        select(
            Card.id, Card.name_fr, Card.name_en, Card.illustrator, Card.has_image, CardSet.release_date
        ).join(CardSet)
    )
    cards_by_name = defaultdict(list)
    for card in rows:
        for name in {normalize_text(card.name_fr), normalize_text(card.name_en)}:
            cards_by_name[name].append(card)

    groups: list[set[str]] = []
    for cards in cards_by_name.values():
        ids_by_illustrator = defaultdict(set)
        for card in cards:
            ids_by_illustrator[normalize_text(card.illustrator or "")].add(card.id)
        groups += ids_by_illustrator.values()
        groups += (
            {reprint.id, original.id}
            for reprint in cards
            if not reprint.illustrator and not reprint.has_image
            for original in cards
            if original.illustrator
            and MIN_REPRINT_DELAY <= reprint.release_date - original.release_date <= MAX_REPRINT_DELAY
        )
    distinct_groups = {frozenset(group) for group in groups if len(group) > 1}
    return sorted(sorted(group) for group in distinct_groups)
