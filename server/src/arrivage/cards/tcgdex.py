"""TCGdex documents, from its API or from a directory of JSON Lines dumps."""

import asyncio
import gzip
import zlib
from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date
from pathlib import Path
from typing import TypeVar
from urllib.parse import quote

from pydantic import BaseModel, RootModel, ValidationError

from arrivage.core.downloads import DownloadNotFoundError, download_bytes, read_source_file
from arrivage.core.errors import DataSourceError
from arrivage.core.resources import Resources
from arrivage.core.schemas import ApiModel, Language

MAX_CONCURRENT_REQUESTS = 8
# TCG Pocket cards exist in a video game only.
DIGITAL_SERIES_ID = "tcgp"

DocumentT = TypeVar("DocumentT", bound=BaseModel)


class Reference(ApiModel):
    id: str


class ThirdPartyIds(ApiModel):
    cardmarket: int | None = None


class SourceVariant(ApiModel):
    type: str
    subtype: str | None = None
    foil: str | None = None
    stamp: list[str] = []
    size: str = "standard"
    third_party: ThirdPartyIds = ThirdPartyIds()


class SourceCard(Reference):
    local_id: str
    name: str
    set: Reference
    rarity: str | None = None
    illustrator: str | None = None
    image: str | None = None
    third_party: ThirdPartyIds = ThirdPartyIds()
    variants_detailed: list[SourceVariant] = []


class CardCount(ApiModel):
    official: int
    total: int


class SetBrief(Reference):
    card_count: CardCount


class SetBriefs(RootModel[list[SetBrief]]):
    pass


class Series(Reference):
    name: str
    sets: list[Reference] = []


class Abbreviation(ApiModel):
    official: str | None = None
    localized: str | None = None


class SourceSet(SetBrief):
    name: str
    serie: Series
    release_date: date
    abbreviation: Abbreviation = Abbreviation()
    tcg_online: str | None = None
    cards: list[Reference] = []


@dataclass
class SourceDocuments:
    """Each document in the languages in which it exists, by id."""

    sets: dict[str, dict[Language, SourceSet]]
    cards: dict[str, dict[Language, SourceCard]]


def parse_document(document_class: type[DocumentT], content: bytes, origin: str | Path) -> DocumentT:
    try:
        return document_class.model_validate_json(content)
    except ValidationError as error:
        first_error = error.errors()[0]
        raise DataSourceError(
            f"{origin} is malformed at {first_error['loc']}: {first_error['msg']}"
        ) from error


def read_gzip_file(path: Path) -> bytes:
    try:
        return gzip.decompress(read_source_file(path))
    except (gzip.BadGzipFile, EOFError, zlib.error) as error:
        raise DataSourceError(f"{path} is not a complete gzip file: {error}") from error


def read_dumps(source_directory: Path) -> SourceDocuments:
    documents = SourceDocuments({}, {})
    for language in Language:
        path = source_directory / "tcgdex" / f"sets_{language}.jsonl.gz"
        for line in read_gzip_file(path).splitlines():
            source_set = parse_document(SourceSet, line, path)
            if source_set.serie.id != DIGITAL_SERIES_ID:
                documents.sets.setdefault(source_set.id, {})[language] = source_set
        path = source_directory / "tcgdex" / f"cards_{language}.jsonl.gz"
        for line in read_gzip_file(path).splitlines():
            source_card = parse_document(SourceCard, line, path)
            documents.cards.setdefault(source_card.id, {})[language] = source_card
    return documents


class TcgdexClient:
    def __init__(self, resources: Resources) -> None:
        self.resources = resources
        self.semaphore = asyncio.Semaphore(MAX_CONCURRENT_REQUESTS)

    async def fetch_card_counts(self) -> dict[str, int]:
        """Return the announced number of cards of every printed set, by set id."""
        series = await self._fetch_translations(Series, f"series/{DIGITAL_SERIES_ID}")
        digital_set_ids = {brief.id for translation in series.values() for brief in translation.sets}
        card_counts = {}
        for language in Language:
            for brief in (await self._fetch_document(SetBriefs, f"{language}/sets")).root:
                if brief.id not in digital_set_ids:
                    card_counts[brief.id] = brief.card_count.total
        return card_counts

    async def fetch_set(self, set_id: str) -> dict[Language, SourceSet]:
        return await self._fetch_translations(SourceSet, f"sets/{quote(set_id, safe='')}")

    async def fetch_cards(self, card_ids: Iterable[str]) -> dict[str, dict[Language, SourceCard]]:
        try:
            async with asyncio.TaskGroup() as group:
                tasks = {
                    card_id: group.create_task(
                        self._fetch_translations(SourceCard, f"cards/{quote(card_id, safe='')}")
                    )
                    for card_id in card_ids
                }
        except ExceptionGroup as errors:
            raise errors.exceptions[0] from None
        return {card_id: task.result() for card_id, task in tasks.items() if task.result()}

    async def _fetch_translations(
        self, document_class: type[DocumentT], path: str
    ) -> dict[Language, DocumentT]:
        translations = {}
        for language in Language:
            try:
                translations[language] = await self._fetch_document(document_class, f"{language}/{path}")
            except DownloadNotFoundError:
                continue
        return translations

    async def _fetch_document(self, document_class: type[DocumentT], path: str) -> DocumentT:
        url = f"{self.resources.settings.tcgdex_url}/{path}"
        async with self.semaphore:
            content = await download_bytes(self.resources.http_client, url)
        return parse_document(document_class, content, url)
