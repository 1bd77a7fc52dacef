"""Writes a new generation of the index and publishes it atomically."""

import fcntl
import os
import shutil
import uuid
from collections.abc import Callable, Iterator
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path

import faiss
import numpy as np

from arrivage.scans.recognition.features import (
    DESCRIPTOR_LENGTH,
    FEATURES_PER_CARD,
    Features,
    extract_card_features,
    normalize_descriptors,
    read_reference_image,
)
from arrivage.scans.recognition.geometry import Array
from arrivage.scans.recognition.index import (
    CURRENT_LINK_NAME,
    DESCRIPTORS_FILE_NAME,
    KEYPOINTS_FILE_NAME,
    MANIFEST_FILE_NAME,
    IndexedImage,
    Manifest,
    ReferenceCard,
    find_current_generation,
    read_manifest,
)

REDUCED_DESCRIPTOR_LENGTH = 48
MAX_LIST_COUNT = 8192
TRAINING_POINTS_PER_LIST = 40
RETRAINING_GROWTH_FACTOR = 3
ADD_BATCH_SIZE = 256
IMAGES_PER_THREAD = 1000


@dataclass(frozen=True)
class IndexUpdate:
    image_count: int
    extracted_count: int


def update_index(
    index_directory: Path,
    image_directory: Path,
    cards: list[ReferenceCard],
    sibling_groups: list[list[str]],
    report_progress: Callable[[int, int], None] = lambda _done, _total: None,
) -> IndexUpdate:
    """Make the index hold exactly the readable images of `cards`.

    Only new and modified images are processed, until the catalogue outgrows the quantizer.
    """
    images = _list_images(image_directory, cards)
    with _lock_directory(index_directory):
        previous = find_current_generation(index_directory)
        manifest = read_manifest(previous) if previous else None
        if manifest and len(images) > manifest.training_image_count * RETRAINING_GROWTH_FACTOR:
            manifest = None
        slots = [
            image if image and images.get(image.card_id) == image else None
            for image in (manifest.images if manifest else [])
        ]
        kept_ids = {image.card_id for image in slots if image}
        pending = [image for image in images.values() if image.card_id not in kept_ids]
        extracted = _extract_features(image_directory, pending, report_progress)
        update = IndexUpdate(len(kept_ids) + len(extracted), len(extracted))
        features = [item for _, item in extracted]
        # Idle OpenMP threads spin, which makes a small build many times slower on a busy host.
        faiss.omp_set_num_threads(min(1 + len(features) // IMAGES_PER_THREAD, os.cpu_count() or 1))

        if previous and manifest:
            updated = Manifest(
                images=slots + [image for image, _ in extracted],
                training_image_count=manifest.training_image_count,
                sibling_groups=sibling_groups,
            )
            if updated == manifest:
                return update
            descriptors = faiss.read_index(str(previous / DESCRIPTORS_FILE_NAME))
            _remove_slots(descriptors, [slot for slot, image in enumerate(slots) if not image])
            keypoints = np.load(previous / KEYPOINTS_FILE_NAME)
        elif features:
            updated = Manifest(
                images=[image for image, _ in extracted],
                training_image_count=len(features),
                sibling_groups=sibling_groups,
            )
            descriptors = _train_descriptor_index(features)
            keypoints = np.empty((0, FEATURES_PER_CARD, 4), np.float16)
        else:
            return update
        keypoints = _append_features(descriptors, keypoints, features)
        _publish_generation(index_directory, updated, descriptors, keypoints)
        return update


def _list_images(image_directory: Path, cards: list[ReferenceCard]) -> dict[str, IndexedImage]:
    images = {}
    for card in cards:
        path = image_directory / card.relative_image_path
        if path.is_file():
            status = path.stat()
            fingerprint = f"{status.st_size}:{status.st_mtime_ns}"
            images[card.card_id] = IndexedImage(**card.model_dump(), fingerprint=fingerprint)
    return images


@contextmanager
def _lock_directory(directory: Path) -> Iterator[None]:
    directory.mkdir(parents=True, exist_ok=True)
    with (directory / "lock").open("w") as lock_file:
        fcntl.flock(lock_file, fcntl.LOCK_EX)
        yield


def _extract_features(
    image_directory: Path, images: list[IndexedImage], report_progress: Callable[[int, int], None]
) -> list[tuple[IndexedImage, Features]]:
    def extract_image(image: IndexedImage) -> Features | None:
        pixels = read_reference_image(image_directory / image.relative_image_path)
        return None if pixels is None else extract_card_features(pixels)

    extracted = []
    with ThreadPoolExecutor(os.cpu_count()) as executor:
        for position, features in enumerate(executor.map(extract_image, images)):
            if features and len(features.keypoints):
                extracted.append((images[position], features))
            report_progress(position + 1, len(images))
    return extracted


def _train_descriptor_index(features: list[Features]) -> faiss.Index:
    descriptors = np.concatenate([item.descriptors for item in features])
    list_count = min(max(len(descriptors) // FEATURES_PER_CARD, 1), MAX_LIST_COUNT)
    sample_size = max(list_count * TRAINING_POINTS_PER_LIST, 4096)
    sample = descriptors[np.random.default_rng(0).integers(len(descriptors), size=sample_size)]
    # faiss can memory-map scalar-quantized lists, but not the fast-scan product-quantized ones.
    index = faiss.index_factory(DESCRIPTOR_LENGTH, f"PCA{REDUCED_DESCRIPTOR_LENGTH},IVF{list_count},SQ8")
    index.train(normalize_descriptors(sample))
    return index


def _remove_slots(descriptors: faiss.Index, slots: list[int]) -> None:
    first_ids = np.array(slots, np.int64)[:, None] * FEATURES_PER_CARD
    descriptors.remove_ids(faiss.IDSelectorBatch((first_ids + np.arange(FEATURES_PER_CARD)).ravel()))


def _append_features(descriptors: faiss.Index, keypoints: Array, features: list[Features]) -> Array:
    """Add `features` to `descriptors` in new slots, and return `keypoints` extended to match."""
    first_slot = len(keypoints)
    keypoints = np.pad(keypoints, ((0, len(features)), (0, 0), (0, 0)))
    for start in range(0, len(features), ADD_BATCH_SIZE):
        batch = features[start : start + ADD_BATCH_SIZE]
        ids = []
        for slot, item in enumerate(batch, first_slot + start):
            keypoints[slot, : len(item.keypoints)] = item.keypoints
            ids.append(slot * FEATURES_PER_CARD + np.arange(len(item.keypoints)))
        vectors = normalize_descriptors(np.concatenate([item.descriptors for item in batch]))
        descriptors.add_with_ids(vectors, np.concatenate(ids))
    return keypoints


def _publish_generation(
    index_directory: Path, manifest: Manifest, descriptors: faiss.Index, keypoints: Array
) -> None:
    previous = find_current_generation(index_directory)
    generation = index_directory.resolve() / f"generation-{uuid.uuid4().hex}"
    generation.mkdir()
    faiss.write_index(descriptors, str(generation / DESCRIPTORS_FILE_NAME))
    np.save(generation / KEYPOINTS_FILE_NAME, keypoints)
    (generation / MANIFEST_FILE_NAME).write_text(manifest.model_dump_json(), encoding="utf-8")
    for path in generation.iterdir():
        with path.open("rb") as file:
            os.fsync(file.fileno())

    link = generation / CURRENT_LINK_NAME
    link.symlink_to(generation.name)
    link.replace(index_directory / CURRENT_LINK_NAME)

    # The previous generation stays for a reader that resolved the link just before the swap.
    for directory in index_directory.resolve().glob("generation-*"):
        if directory not in (generation, previous):
            shutil.rmtree(directory)
