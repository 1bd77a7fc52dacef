"""RootSIFT features of reference images and photos."""

from dataclasses import dataclass
from pathlib import Path

import cv2
import numpy as np

from arrivage.scans.recognition.geometry import CARD_HEIGHT, CARD_SIZE, CARD_WIDTH, Array

FEATURES_PER_CARD = 256
DESCRIPTOR_LENGTH = 128
SELECTION_CELL_COUNT = 6


@dataclass(frozen=True)
class Features:
    keypoints: Array  # one row per feature: x, y, size, angle in radians
    descriptors: Array  # SIFT bytes; see `normalize_descriptors`

    def select(self, rows: Array | slice) -> "Features":
        return Features(self.keypoints[rows], self.descriptors[rows])


def read_reference_image(path: Path) -> Array | None:
    """Return the BGR image in card coordinates, or None if `path` is not a readable image."""
    image = cv2.imread(str(path)) if path.is_file() else None
    if image is None:
        return None
    is_larger = image.shape[1] > CARD_WIDTH
    return cv2.resize(image, CARD_SIZE, interpolation=cv2.INTER_AREA if is_larger else cv2.INTER_CUBIC)


def extract_card_features(image: Array, count: int = FEATURES_PER_CARD) -> Features:
    """Describe a BGR image in card coordinates, favouring the artwork.

    The frame and the text are shared by many cards and change with the language.
    """
    features, strength = _detect_features(cv2.cvtColor(image, cv2.COLOR_BGR2GRAY), 0)
    x, y = features.keypoints[:, 0] / CARD_WIDTH, features.keypoints[:, 1] / CARD_HEIGHT
    is_artwork = (x > 0.07) & (x < 0.93) & (y > 0.12) & (y < 0.52)
    return features.select(np.argsort(-strength * np.where(is_artwork, 3, 1))[:count])


def extract_photo_features(gray: Array, long_side: int, count: int) -> Features:
    """Describe `gray` resized to `long_side` pixels, strongest feature first.

    Keypoints are in `gray`'s coordinates.
    """
    scale = long_side / max(gray.shape)
    interpolation = cv2.INTER_AREA if scale < 1 else cv2.INTER_CUBIC
    resized = cv2.resize(gray, None, fx=scale, fy=scale, interpolation=interpolation)
    features, strength = _detect_features(resized, count)
    # Dividing by the local level keeps features on a card in shadow or beside a busy background.
    cells = (features.keypoints[:, :2] * SELECTION_CELL_COUNT / long_side).astype(int)
    cell_ids = cells[:, 0] * (SELECTION_CELL_COUNT + 1) + cells[:, 1]
    levels = np.bincount(cell_ids, strength)[cell_ids] / np.bincount(cell_ids)[cell_ids]
    features.keypoints[:, :2] += 0.5 - scale / 2
    features.keypoints[:, :3] /= scale
    return features.select(np.argsort(-strength / np.sqrt(levels)))


def normalize_descriptors(descriptors: Array) -> Array:
    """Convert SIFT descriptors to RootSIFT unit vectors."""
    values = descriptors.astype(np.float32)
    values /= np.maximum(values.sum(axis=1, keepdims=True), 1)
    return np.sqrt(values, out=values)


def _detect_features(gray: Array, max_count: int) -> tuple[Features, Array]:
    """Return at most `max_count` features (0 for all), and the strength of each."""
    darkest, brightest = np.percentile(gray[::4, ::4], [1, 99])
    gain = 255 / max(brightest - darkest, 48)
    stretched = cv2.addWeighted(gray, gain, gray, 0, -gain * darkest)
    sift = cv2.SIFT.create(
        nfeatures=max_count,
        nOctaveLayers=3,
        contrastThreshold=0.02,
        edgeThreshold=10,
        sigma=1.6,
        descriptorType=cv2.CV_8U,
        enable_precise_upscale=True,
    )
    detected, descriptors = sift.detectAndCompute(stretched, None)
    rows = np.array(
        [(*point.pt, point.size, point.angle, point.response) for point in detected], np.float32
    ).reshape(-1, 5)
    rows[:, 3] = np.radians(rows[:, 3])
    # Large features survive blur and low resolution.
    strength = rows[:, 4] * np.minimum(rows[:, 2], 8)
    if not detected:
        descriptors = np.empty((0, DESCRIPTOR_LENGTH), np.uint8)
    return Features(rows[:, :4], descriptors), strength
