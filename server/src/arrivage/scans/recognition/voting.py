"""Groups feature matches into hypotheses: this card, at this position in the photo."""

from dataclasses import dataclass

import cv2
import numpy as np

from arrivage.scans.recognition.geometry import (
    CARD_HEIGHT,
    Array,
    get_outline,
    is_plausible_outline,
)
from arrivage.scans.recognition.index import Matches

MIN_MATCH_COUNT = 3
MAX_MATCHES_PER_CARD = 400
MAX_ANGLE_DIFFERENCE = np.radians(35)
MAX_SCALE_RATIO = 1.6
MIN_HOMOGRAPHY_MATCH_COUNT = 10


@dataclass(frozen=True)
class Hypothesis:
    slot: int
    support: float
    card_points: Array
    photo_points: Array


def find_hypotheses(matches: Matches, limit: int) -> list[Hypothesis]:
    """Return the `limit` best clusters of geometrically consistent matches, best first."""
    order = np.lexsort((-matches.weights, matches.slots))
    starts = np.flatnonzero(np.diff(matches.slots[order], prepend=-1))
    counts = np.diff(starts, append=len(order))
    ranks = np.arange(len(order)) - np.repeat(starts, counts)
    order = order[(np.repeat(counts, counts) >= MIN_MATCH_COUNT) & (ranks < MAX_MATCHES_PER_CARD)]
    slots, weights = matches.slots[order], matches.weights[order]
    card_keypoints, photo_keypoints = matches.card_keypoints[order], matches.photo_keypoints[order]

    seeds, members = _find_consistent_pairs(slots, card_keypoints, photo_keypoints)
    # The square root favours several fair matches over a single close one.
    votes = np.sqrt(weights)
    supports = np.bincount(seeds, votes[members], len(slots)) + votes
    boundaries = np.searchsorted(seeds, np.arange(len(slots) + 1))
    supports[np.diff(boundaries) < MIN_MATCH_COUNT - 1] = 0

    hypotheses: list[Hypothesis] = []
    is_used = np.zeros(len(slots), bool)
    for seed in np.argsort(-supports)[: np.count_nonzero(supports)]:
        cluster = np.append(members[boundaries[seed] : boundaries[seed + 1]], seed)
        if is_used[seed] or is_used[cluster].mean() > 0.3:
            continue
        is_used[cluster] = True
        hypotheses.append(
            Hypothesis(
                slot=int(slots[seed]),
                support=float(supports[seed]),
                card_points=card_keypoints[cluster, :2],
                photo_points=photo_keypoints[cluster, :2],
            )
        )
        if len(hypotheses) == limit:
            break
    return hypotheses


def estimate_homography(hypothesis: Hypothesis) -> Array | None:
    """Fit the most general plausible transform from card to photo that the matches support."""
    source, target = hypothesis.card_points, hypothesis.photo_points
    scale = np.linalg.norm(target.std(axis=0)) / (np.linalg.norm(source.std(axis=0)) + 1)
    tolerance = float(scale * CARD_HEIGHT * 0.012)
    if len(source) >= MIN_HOMOGRAPHY_MATCH_COUNT:
        homography, inliers = cv2.findHomography(source, target, cv2.RANSAC, tolerance, None, 300)
        if _is_acceptable(homography, inliers, MIN_HOMOGRAPHY_MATCH_COUNT):
            return homography
    for estimate, min_inlier_count in ((cv2.estimateAffine2D, 5), (cv2.estimateAffinePartial2D, 3)):
        affine, inliers = estimate(source, target, ransacReprojThreshold=2 * tolerance, maxIters=200)
        if affine is not None:
            homography = np.vstack([affine, [0, 0, 1]])
            if _is_acceptable(homography, inliers, min_inlier_count):
                return homography
    return None


def _is_acceptable(homography: Array | None, inliers: Array, min_inlier_count: int) -> bool:
    return (
        homography is not None
        and inliers.sum() >= min_inlier_count
        and is_plausible_outline(get_outline(homography))
    )


def _find_consistent_pairs(
    slots: Array, card_keypoints: Array, photo_keypoints: Array
) -> tuple[Array, Array]:
    """Return the pairs of matches of one card that agree on rotation, scale and position.

    `slots` is sorted, and so is the first array of the result.
    """
    starts = np.searchsorted(slots, slots)
    counts = np.searchsorted(slots, slots, side="right") - starts
    first = np.repeat(np.arange(len(slots)), counts)
    second = np.arange(len(first)) + np.repeat(starts - (np.cumsum(counts) - counts), counts)

    # As a complex number, the rotation and scale of a match apply by multiplication.
    similarities = (photo_keypoints[:, 2] / card_keypoints[:, 2]) * np.exp(
        1j * (photo_keypoints[:, 3] - card_keypoints[:, 3])
    )
    ratios = similarities[second] / similarities[first]
    is_similar = (np.abs(np.angle(ratios)) < MAX_ANGLE_DIFFERENCE) & (
        np.abs(np.log(np.abs(ratios))) < np.log(MAX_SCALE_RATIO)
    )
    first, second = first[is_similar], second[is_similar]

    card_points = card_keypoints[:, 0] + 1j * card_keypoints[:, 1]
    photo_points = photo_keypoints[:, 0] + 1j * photo_keypoints[:, 1]
    expected = card_points[second] - card_points[first]
    observed = 2 * (photo_points[second] - photo_points[first]) / (similarities[first] + similarities[second])
    distances = np.abs(expected)
    is_consistent = (distances > 3) & (np.abs(observed - expected) < 3 + 0.25 * distances)
    return first[is_consistent], second[is_consistent]
