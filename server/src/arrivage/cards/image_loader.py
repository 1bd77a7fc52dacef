import asyncio
from collections.abc import Sequence
from pathlib import Path

import structlog
from sqlalchemy import literal_column, select, update

from arrivage.cards.images import get_image_path, save_card_image
from arrivage.cards.models import Card
from arrivage.cards.progress import track_progress
from arrivage.cards.tcgdex import MAX_CONCURRENT_REQUESTS
from arrivage.core.downloads import DownloadNotFoundError, download_bytes
from arrivage.core.errors import DataSourceError
from arrivage.core.resources import Resources
from arrivage.core.unit_of_work import open_unit_of_work

BATCH_SIZE = 200

logger = structlog.get_logger()


class ImageCopier:
    def __init__(self, resources: Resources, source_directory: Path | None) -> None:
        self.resources = resources
        self.source_directory = source_directory
        self.semaphore = asyncio.Semaphore(MAX_CONCURRENT_REQUESTS)
        self.failed_count = 0

    async def copy_image(self, card_id: str, source_urls: Sequence[str]) -> bool:
        """Return whether the card now has an image."""
        async with self.semaphore:
            try:
                content = await self._read_image(card_id, source_urls)
                if content is not None:
                    await asyncio.to_thread(save_card_image, self.resources.settings, card_id, content)
            except (DataSourceError, OSError) as error:
                logger.warning("card_image_failed", card_id=card_id, error=str(error))
                self.failed_count += 1
                return False
        return content is not None

    async def _read_image(self, card_id: str, source_urls: Sequence[str]) -> bytes | None:
        if self.source_directory is not None:
            path = self.source_directory / "card_images" / f"{card_id}.webp"
            return path.read_bytes() if path.is_file() else None
        for url in source_urls:
            try:
                return await download_bytes(self.resources.http_client, f"{url}/high.webp")
            except DownloadNotFoundError:
                continue
        return None


async def load_images(resources: Resources, source_directory: Path | None) -> str:
    async with open_unit_of_work(resources) as work:
        cards = (await work.session.execute(select(Card.id, Card.source_image_urls, Card.has_image))).all()
    pending_cards = [
        card
        for card in cards
        if not (card.has_image and get_image_path(resources.settings, card.id).is_file())
    ]
    copier = ImageCopier(resources, source_directory)
    copied_count = 0
    for start in track_progress(range(0, len(pending_cards), BATCH_SIZE), "Images"):
        batch = pending_cards[start : start + BATCH_SIZE]
        previous_failed_count = copier.failed_count
        results = await asyncio.gather(
            *(copier.copy_image(card.id, card.source_image_urls) for card in batch)
        )
        copied_count += sum(results)
        changed_ids = [
            card.id for card, has_image in zip(batch, results, strict=True) if has_image != card.has_image
        ]
        async with open_unit_of_work(resources) as work:
            await work.session.execute(
                update(Card)
                .where(Card.id.in_(changed_ids))
                .values(has_image=~Card.has_image, revision=literal_column("DEFAULT"))
                .execution_options(synchronize_session=False)
            )
        if copier.failed_count - previous_failed_count == BATCH_SIZE:
            raise DataSourceError(f"{BATCH_SIZE} consecutive images failed; run the command again to resume")
    missing_count = len(pending_cards) - copied_count - copier.failed_count
    return f"{copied_count} copied, {missing_count} without a source, {copier.failed_count} failed"
