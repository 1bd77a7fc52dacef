"""Locates the published index, and keeps it open until a newer one replaces it."""

from functools import lru_cache
from pathlib import Path

from arrivage.core.settings import Settings
from arrivage.scans.errors import ScanIndexMissingError
from arrivage.scans.recognition.index import CardIndex, find_current_generation

_open_generation = lru_cache(maxsize=1)(CardIndex)


def get_index_directory(settings: Settings) -> Path:
    return settings.media_directory / "scan-index"


def require_current_generation(settings: Settings) -> Path:
    generation = find_current_generation(get_index_directory(settings))
    if generation is None:
        raise ScanIndexMissingError(
            "MEDIA_DIRECTORY has no scan index; run `arrivage data load images`", retry_after_seconds=300
        )
    return generation


def open_current_index(settings: Settings) -> CardIndex:
    return _open_generation(require_current_generation(settings), settings.media_directory)
