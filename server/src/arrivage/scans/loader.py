"""The `scan-index` data set: the features of every card image, and which cards may share an artwork."""

import asyncio
from collections import defaultdict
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
    """Group the cards that have the same illustrator and the same French or English name."""
    rows = await work.session.execute(select(Card.id, Card.name_fr, Card.name_en, Card.illustrator))
    groups: defaultdict[tuple[str, str], set[str]] = defaultdict(set)
    for card_id, name_fr, name_en, illustrator in rows:
        for name in (name_fr, name_en):
            groups[normalize_text(name), normalize_text(illustrator or "")].add(card_id)
    distinct_groups = {frozenset(group) for group in groups.values() if len(group) > 1}
    return sorted(sorted(group) for group in distinct_groups)
