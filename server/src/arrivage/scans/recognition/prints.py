"""Tells apart prints that share their artwork."""

from dataclasses import dataclass
from datetime import date

import cv2
import numpy as np

from arrivage.scans.recognition.alignment import Box, PhotoPyramid, crop_box
from arrivage.scans.recognition.detection import Candidate
from arrivage.scans.recognition.geometry import Array

# Where the collector number and set symbol are printed, by the last release date of each layout.
RIGHT_BOX = (0.72, 0.935, 0.96, 0.978)
NUMBER_BOXES: tuple[tuple[date, Box], ...] = (
    (date(2002, 8, 31), RIGHT_BOX),
    (date(2003, 5, 31), (0.74, 0.905, 0.92, 0.94)),  # e-Card sets, above their dot code
    (date(2016, 11, 15), RIGHT_BOX),
    (date.max, (0.05, 0.93, 0.37, 0.975)),
)
SHIFT_MARGIN = 3
BLUR_SIGMAS = (0.6, 1.0, 1.5)
MAX_NUMBER_EVIDENCE = 8

# Evidence per unit of difference in correlation. The whole card counts little, because its
# text matches whichever reference happens to be in the photographed language.
ARTWORK_WEIGHT = 25
CARD_WEIGHT = 4
COLOR_WEIGHT = 8


@dataclass(frozen=True)
class PrintEvidence:
    """Evidence for one print against another, in about standard deviations."""

    picture: float
    number: float

    @property
    def total(self) -> float:
        return self.picture + self.number

    @property
    def conservative_total(self) -> float:
        """A better picture match may only reflect a better reference scan, so it counts for less."""
        return min(self.total, 0.6 * self.picture + self.number)


def compare_prints(photo: PhotoPyramid, first: Candidate, second: Candidate) -> PrintEvidence:
    """Return the evidence for `first` against `second`."""
    ours, theirs = first.alignment, second.alignment
    picture = (
        ARTWORK_WEIGHT * (ours.artwork_correlation - theirs.artwork_correlation)
        + CARD_WEIGHT * (ours.card_correlation - theirs.card_correlation)
        + COLOR_WEIGHT * (ours.color_correlation - theirs.color_correlation)
    )
    rectified = photo.rectify_card(ours.homography)
    boxes = {_get_number_box(first), _get_number_box(second)}
    number = sum(_compare_numbers(rectified, first.reference, second.reference, box) for box in boxes)
    return PrintEvidence(picture, number)


def _get_number_box(candidate: Candidate) -> Box:
    return next(box for last_date, box in NUMBER_BOXES if candidate.card.release_date <= last_date)


def _compare_numbers(rectified: Array, first: Array, second: Array, box: Box) -> float:
    """Regress the photo on the references' difference, and return that term's t-statistic."""
    photo_band = _filter_band(rectified, BLUR_SIGMAS[0])
    fits = []
    for sigma in BLUR_SIGMAS:
        first_patch = crop_box(_filter_band(first, sigma), box)
        second_patch, _ = _locate_patch(_filter_band(second, sigma), first_patch, box)
        observed, correlation = _locate_patch(photo_band, first_patch + second_patch, box)
        fits.append((correlation, sigma, observed, first_patch, second_patch))
    _, sigma, observed, first_patch, second_patch = max(fits, key=lambda fit: fit[0])

    common, difference = first_patch + second_patch, first_patch - second_patch
    # A mark that only one reference has (a stamp, a dot code) may come from its edition or
    # language, so only the places where both have ink count.
    energies = np.array([cv2.blur(patch**2, (9, 3)) for patch in (first_patch, second_patch)])
    balance = (4 * energies.min(axis=0) / (energies.max(axis=0) + 1e-3)).clip(0, 1)
    contrast = np.sqrt(cv2.blur(difference**2, (7, 5)).clip(0)) + 1e-3
    weights = (contrast * balance**2).ravel() + 1e-6

    # The derivatives absorb residual shift and differences in sharpness.
    nuisance = [common] + [
        cv2.Sobel(common, cv2.CV_32F, dx, dy) for dx, dy in ((1, 0), (0, 1), (2, 0), (0, 2))
    ]
    root_weights = np.sqrt(weights)[:, None]
    design = np.stack([item.ravel() for item in nuisance], axis=1) * root_weights
    targets = np.stack([observed.ravel(), difference.ravel()], axis=1) * root_weights
    residuals = targets - design @ np.linalg.lstsq(design, targets)[0]
    partial_correlation = residuals.prod(axis=1).sum() / (np.linalg.norm(residuals, axis=0).prod() + 1e-6)
    sample_count = weights.sum() ** 2 / (weights**2).sum() / (4 * np.pi * (sigma**2 + 0.5))
    sample_count *= weights.sum() / contrast.sum()
    statistic = partial_correlation * np.sqrt(sample_count / (1.001 - partial_correlation**2))
    return float(np.clip(statistic, -MAX_NUMBER_EVIDENCE, MAX_NUMBER_EVIDENCE))


def _filter_band(image: Array, sigma: float) -> Array:
    gray = cv2.cvtColor(image, cv2.COLOR_BGR2GRAY).astype(np.float32)
    band: Array = cv2.GaussianBlur(gray, (0, 0), sigma) - cv2.GaussianBlur(gray, (0, 0), sigma + 2)
    return band


def _locate_patch(image: Array, patch: Array, box: Box) -> tuple[Array, float]:
    """Return the pixels of `image` near `box` that best match `patch`, and their correlation."""
    height, width = patch.shape
    left, top = int(box[0] * image.shape[1]), int(box[1] * image.shape[0])
    padded = np.pad(image, SHIFT_MARGIN, mode="edge")
    window = padded[top : top + height + 2 * SHIFT_MARGIN, left : left + width + 2 * SHIFT_MARGIN]
    scores = cv2.matchTemplate(window, patch, cv2.TM_CCOEFF_NORMED)
    upsampled = cv2.resize(scores, None, fx=5, fy=5, interpolation=cv2.INTER_CUBIC)
    _, correlation, _, (x, y) = cv2.minMaxLoc(upsampled)
    center = ((x - 2) / 5 + (width - 1) / 2, (y - 2) / 5 + (height - 1) / 2)
    located = cv2.getRectSubPix(window, (width, height), center)
    return located * (np.linalg.norm(patch) / (np.linalg.norm(located) + 1e-6)), correlation
