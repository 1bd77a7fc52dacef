"""The on-disk feature index. Readers memory-map one immutable generation of it."""

from dataclasses import dataclass
from datetime import date
from pathlib import Path

import faiss
import numpy as np
from pydantic import BaseModel

from arrivage.scans.recognition.features import (
    FEATURES_PER_CARD,
    Features,
    normalize_descriptors,
    read_reference_image,
)
from arrivage.scans.recognition.geometry import Array

CURRENT_LINK_NAME = "current"
MANIFEST_FILE_NAME = "manifest.json"
DESCRIPTORS_FILE_NAME = "descriptors.faiss"
KEYPOINTS_FILE_NAME = "keypoints.npy"

NEIGHBOR_COUNT = 12
PROBED_LIST_COUNT = 8


class ReferenceCard(BaseModel):
    card_id: str
    set_id: str
    release_date: date
    relative_image_path: str


class IndexedImage(ReferenceCard):
    fingerprint: str


class Manifest(BaseModel):
    # The descriptor id of feature `n` of `images[slot]` is `slot * FEATURES_PER_CARD + n`.
    # A removed image leaves None, so that the other ids stay valid.
    images: list[IndexedImage | None]
    training_image_count: int
    # Cards that may share their artwork, whether or not they have an image.
    sibling_groups: list[list[str]]


@dataclass(frozen=True)
class Matches:
    """Parallel arrays with one row per pair of a photo feature and a reference feature."""

    slots: Array
    weights: Array
    photo_keypoints: Array
    card_keypoints: Array


def match_directly(photo: Features, card: Features) -> Matches:
    """Match each feature of one card with its nearest photo feature, without the index."""
    distances, rows = faiss.knn(
        normalize_descriptors(card.descriptors), normalize_descriptors(photo.descriptors), 2
    )
    weights = 1 - np.sqrt(distances[:, 0] / np.maximum(distances[:, 1], 1e-6))
    is_distinct = (rows[:, 1] >= 0) & (weights > 0.08)
    return Matches(
        slots=np.zeros(is_distinct.sum(), int),
        weights=weights[is_distinct],
        photo_keypoints=photo.keypoints[rows[is_distinct, 0]],
        card_keypoints=card.keypoints[is_distinct],
    )


def find_current_generation(index_directory: Path) -> Path | None:
    link = index_directory / CURRENT_LINK_NAME
    return link.resolve() if link.exists() else None


def read_manifest(generation_directory: Path) -> Manifest:
    return Manifest.model_validate_json((generation_directory / MANIFEST_FILE_NAME).read_bytes())


class CardIndex:
    def __init__(self, generation_directory: Path, image_directory: Path) -> None:
        manifest = read_manifest(generation_directory)
        self._card_ids = [image.card_id if image else "" for image in manifest.images]
        self._image_directory = image_directory
        self._cards = {image.card_id: image for image in manifest.images if image}
        self._sibling_groups: dict[str, list[list[str]]] = {}
        for group in manifest.sibling_groups:
            for card_id in group:
                self._sibling_groups.setdefault(card_id, []).append(group)
        self._keypoints = np.load(generation_directory / KEYPOINTS_FILE_NAME, mmap_mode="r")
        self._descriptors = faiss.read_index(
            str(generation_directory / DESCRIPTORS_FILE_NAME), faiss.IO_FLAG_MMAP_IFC
        )
        faiss.extract_index_ivf(self._descriptors).nprobe = PROBED_LIST_COUNT

    def get_card_id(self, slot: int) -> str:
        return self._card_ids[slot]

    def has_image(self, card_id: str) -> bool:
        return card_id in self._cards

    def get_card(self, card_id: str) -> ReferenceCard:
        return self._cards[card_id]

    def read_image(self, card_id: str) -> Array | None:
        return read_reference_image(self._image_directory / self._cards[card_id].relative_image_path)

    def get_sibling_ids(self, card_id: str) -> list[str]:
        groups = self._sibling_groups.get(card_id, [])
        return sorted({sibling_id for group in groups for sibling_id in group} - {card_id})

    def match_features(self, features: Features) -> Matches:
        distances, ids = self._descriptors.search(normalize_descriptors(features.descriptors), NEIGHBOR_COUNT)
        # A feature of the shared frame is as close to its last neighbour as to its first,
        # so it gets almost no weight.
        weights = 1 - np.sqrt(distances / np.maximum(distances[:, -1:], 1e-6))
        rows, columns = np.nonzero((ids >= 0) & (weights > 0.01))
        slots, offsets = np.divmod(ids[rows, columns], FEATURES_PER_CARD)
        return Matches(
            slots=slots,
            weights=weights[rows, columns],
            photo_keypoints=features.keypoints[rows],
            card_keypoints=self._keypoints[slots, offsets].astype(np.float32),
        )
