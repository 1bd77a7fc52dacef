"""Rectifies a card in a photo and aligns it densely with a reference image."""

from dataclasses import dataclass

import cv2
import numpy as np

from arrivage.scans.recognition.geometry import (
    CARD_HEIGHT,
    CARD_SIZE,
    CARD_WIDTH,
    Array,
    build_scaling,
    get_outline,
    is_plausible_outline,
)

Box = tuple[float, float, float, float]

# Divisors of the card size at which the alignment runs, from coarse to fine.
ALIGNMENT_DIVISORS = (4, 2)
ALIGNMENT_CRITERIA = (cv2.TERM_CRITERIA_COUNT | cv2.TERM_CRITERIA_EPS, 12, 2e-3)
MIN_CORRELATION = 0.18
ARTWORK_BOX = (0.09, 0.13, 0.91, 0.5)
SUBJECT_BOX = (0.25, 0.18, 0.75, 0.48)
SUBJECT_TOLERANCE = 0.1
CARD_BOX = (0.04, 0.03, 0.96, 0.97)


class PhotoPyramid:
    """A BGR photo at halving resolutions, so that rectifying a large card does not alias."""

    def __init__(self, image: Array) -> None:
        self._levels = [image]
        while min(self._levels[-1].shape[:2]) > 2 * CARD_WIDTH:
            self._levels.append(
                cv2.resize(self._levels[-1], None, fx=0.5, fy=0.5, interpolation=cv2.INTER_AREA)
            )

    def rectify_card(self, homography: Array) -> Array:
        """Return the BGR pixels under `homography`, in card coordinates."""
        scale = np.sqrt(cv2.contourArea(get_outline(homography)) / (CARD_WIDTH * CARD_HEIGHT))
        level = int(np.clip(np.log2(scale / 0.85), 0, len(self._levels) - 1))
        return cv2.warpPerspective(
            self._levels[level],
            build_scaling(0.5**level) @ homography,
            CARD_SIZE,
            flags=cv2.INTER_LINEAR | cv2.WARP_INVERSE_MAP,
            borderMode=cv2.BORDER_REPLICATE,
        )


@dataclass(frozen=True)
class Alignment:
    homography: Array
    artwork_correlation: float
    card_correlation: float
    color_correlation: float

    @property
    def score(self) -> float:
        return 0.7 * self.artwork_correlation + 0.3 * self.card_correlation


def align_reference(photo: PhotoPyramid, reference: Array, homography: Array) -> Alignment | None:
    """Refine `homography` on the pixels. Return None if the photo does not show `reference`."""
    rectified = photo.rectify_card(homography)
    for divisor in ALIGNMENT_DIVISORS:
        expected, observed = compute_texture(reference, divisor), compute_texture(rectified, divisor)
        correction = _estimate_correction(expected, observed)
        refined = homography @ build_scaling(divisor) @ correction @ build_scaling(1 / divisor)
        if is_plausible_outline(get_outline(refined)):
            homography, rectified = refined, photo.rectify_card(refined)
            observed = compute_texture(rectified, divisor)
        if correlate_images(expected, observed, CARD_BOX) < MIN_CORRELATION:
            return None
    return Alignment(
        homography=homography,
        # Different cards can share a background, so the subject must match too.
        artwork_correlation=min(
            correlate_images(expected, observed, ARTWORK_BOX),
            correlate_images(expected, observed, SUBJECT_BOX) + SUBJECT_TOLERANCE,
        ),
        color_correlation=correlate_images(_compute_chroma(reference), _compute_chroma(rectified), CARD_BOX),
        card_correlation=correlate_images(expected, observed, CARD_BOX),
    )


def _estimate_correction(expected: Array, observed: Array) -> Array:
    """Return the homography that improves the correlation; the identity if glare misleads it."""
    identity = np.eye(3, dtype=np.float32)
    try:
        correlation, correction = cv2.findTransformECC(
            expected,
            observed,
            identity.copy(),
            cv2.MOTION_HOMOGRAPHY,
            ALIGNMENT_CRITERIA,
            np.ones(observed.shape, np.uint8),
            3,
        )
    except cv2.error:  # raised when the iterations diverge
        return identity
    return correction if correlation > cv2.computeECC(expected, observed) - 0.05 else identity


def compute_texture(image: Array, divisor: int) -> Array:
    """Band-pass a BGR card and equalize its local contrast, which cancels lighting and foil."""
    gray = cv2.cvtColor(image, cv2.COLOR_BGR2GRAY)
    size = (CARD_WIDTH // divisor, CARD_HEIGHT // divisor)
    pixels = cv2.resize(gray, size, interpolation=cv2.INTER_AREA).astype(np.float32)
    band = cv2.GaussianBlur(pixels, (0, 0), 0.8) - cv2.GaussianBlur(pixels, (0, 0), 3)
    energy = cv2.blur(band * band, (13, 13))
    texture: Array = band / np.sqrt(energy + 0.15 * energy.mean() + 1e-3)
    return texture


def _compute_chroma(image: Array) -> Array:
    size = (CARD_WIDTH // 14, CARD_HEIGHT // 14)
    pixels = cv2.resize(image, size, interpolation=cv2.INTER_AREA).astype(np.float32)
    chroma: Array = pixels - pixels.mean(axis=2, keepdims=True)
    return chroma


def crop_box(image: Array, box: Box) -> Array:
    """Return the part of `image` inside `box`: left, top, right, bottom as fractions."""
    height, width = image.shape[:2]
    left, top, right, bottom = box
    return image[int(top * height) : int(bottom * height), int(left * width) : int(right * width)]


def correlate_images(first: Array, second: Array, box: Box) -> float:
    first, second = crop_box(first, box), crop_box(second, box)
    norm = np.linalg.norm(first) * np.linalg.norm(second)
    return float((first * second).sum() / max(norm, 1e-6))
