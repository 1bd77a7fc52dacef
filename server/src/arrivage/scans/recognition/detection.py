"""Finds which artwork lies where in a photo, from the cheapest search to the most thorough."""

from dataclasses import dataclass

import cv2
import numpy as np

from arrivage.scans.recognition.alignment import Alignment, PhotoPyramid, align_reference
from arrivage.scans.recognition.features import (
    Features,
    extract_card_features,
    extract_photo_features,
)
from arrivage.scans.recognition.geometry import Array, get_outline, measure_overlap
from arrivage.scans.recognition.index import CardIndex, ReferenceCard, match_directly
from arrivage.scans.recognition.page_grid import predict_missing_pockets
from arrivage.scans.recognition.voting import Hypothesis, estimate_homography, find_hypotheses

# From this score the artwork is known, and only a rival with similar support is still verified.
CONCLUSIVE_SCORE = 0.62
MIN_RIVAL_SUPPORT_RATIO = 0.4
MIN_ARTWORK_CORRELATION = 0.4
SAME_CARD_OVERLAP = 0.35
MIN_VISIBLE_SHARE = 0.6
REGION_FEATURE_COUNT = 256
REGION_HYPOTHESIS_COUNT = 6
DIRECT_MATCH_COUNT = 4
DIRECT_FEATURE_COUNT = 800
MIN_DIRECT_SUPPORT = 2
# Cards at least this tall in a pass gain nothing from a higher resolution.
SUFFICIENT_CARD_HEIGHT = 150


@dataclass(frozen=True)
class SearchPass:
    long_side: int
    # The strongest features are searched first; the others only where no card was found.
    first_feature_count: int
    feature_count: int
    hypothesis_count: int


@dataclass(frozen=True)
class Candidate:
    card: ReferenceCard
    reference: Array
    alignment: Alignment
    support: float = 0

    @property
    def card_id(self) -> str:
        return self.card.card_id

    @property
    def outline(self) -> Array:
        return get_outline(self.alignment.homography)


def align_card(
    index: CardIndex, photo: PhotoPyramid, card_id: str, homography: Array, support: float = 0
) -> Candidate | None:
    reference = index.read_image(card_id)
    if reference is None:
        return None
    alignment = align_reference(photo, reference, homography)
    return Candidate(index.get_card(card_id), reference, alignment, support) if alignment else None


class CardDetector:
    """Accumulates the candidates of one photo, grouped by position with the best first."""

    def __init__(self, index: CardIndex, image: Array, photo: PhotoPyramid) -> None:
        self._index = index
        self._photo = photo
        self._gray = cv2.cvtColor(image, cv2.COLOR_BGR2GRAY)
        height, width = self._gray.shape
        self._frame = np.array([[0, 0], [width, 0], [width, height], [0, height]], np.float32)
        self._groups: list[list[Candidate]] = []
        self._searched_outlines: list[Array] = []

    def detect_cards(self, passes: tuple[SearchPass, ...], max_count: int) -> list[list[Candidate]]:
        for search_pass in passes:
            self._run_pass(search_pass, max_count)
            heights = [np.linalg.norm(item[3] - item[0]) for item in self._get_resolved_outlines()]
            scale = search_pass.long_side / max(self._gray.shape)
            if len(heights) >= max_count or (heights and min(heights) * scale >= SUFFICIENT_CARD_HEIGHT):
                break
        return [
            group
            for group in self._groups
            if group[0].alignment.artwork_correlation >= MIN_ARTWORK_CORRELATION
        ]

    def _run_pass(self, search_pass: SearchPass, max_count: int) -> None:
        features = extract_photo_features(self._gray, search_pass.long_side, search_pass.feature_count)
        for count in (search_pass.first_feature_count, search_pass.feature_count):
            batch = self._drop_resolved_features(features.select(slice(count)))
            hypotheses = self._verify_features(batch, np.eye(3), search_pass.hypothesis_count)
            for group in self._groups[: max_count + 1]:
                self._search_region(group[0].alignment.homography)
            if len(self._get_resolved_outlines()) >= max_count:
                return
        for hypothesis in hypotheses[:DIRECT_MATCH_COUNT]:
            if hypothesis.support >= MIN_DIRECT_SUPPORT and len(self._get_resolved_outlines()) < max_count:
                card_id = self._index.get_card_id(hypothesis.slot)
                self._verify_directly(self._drop_resolved_features(features), card_id)
        if max_count > 1:
            for homography in predict_missing_pockets(self._get_resolved_outlines()):
                self._search_region(homography)

    def _verify_directly(self, features: Features, card_id: str) -> None:
        """Match against one reference alone, which finds far more pairs than the index does."""
        reference = self._index.read_image(card_id)
        if reference is None:
            return
        matches = match_directly(features, extract_card_features(reference, DIRECT_FEATURE_COUNT))
        for hypothesis in find_hypotheses(matches, 1):
            self._verify_hypothesis(card_id, hypothesis, np.eye(3))

    def _search_region(self, homography: Array) -> None:
        """Search a rectified region, whose features no longer suffer from scale or tilt."""
        outline = get_outline(homography)
        tolerance = 0.03 * np.ptp(outline, axis=0).max()
        if (
            self._find_resolved_candidate(outline)
            or not self._is_visible(outline)
            or any(np.abs(outline - other).max() < tolerance for other in self._searched_outlines)
        ):
            return
        self._searched_outlines.append(outline)
        region = self._photo.rectify_card(homography)
        features = extract_card_features(region, REGION_FEATURE_COUNT)
        self._verify_features(features, homography, REGION_HYPOTHESIS_COUNT)

    def _verify_features(self, features: Features, to_photo: Array, limit: int) -> list[Hypothesis]:
        hypotheses = find_hypotheses(self._index.match_features(features), limit)
        for hypothesis in hypotheses:
            self._verify_hypothesis(self._index.get_card_id(hypothesis.slot), hypothesis, to_photo)
        return hypotheses

    def _verify_hypothesis(self, card_id: str, hypothesis: Hypothesis, to_photo: Array) -> None:
        estimate = estimate_homography(hypothesis)
        if estimate is None:
            return
        homography = to_photo @ estimate
        resolved = self._find_resolved_candidate(get_outline(homography))
        if resolved and (
            resolved.card_id == card_id or hypothesis.support < resolved.support * MIN_RIVAL_SUPPORT_RATIO
        ):
            return
        candidate = align_card(self._index, self._photo, card_id, homography, hypothesis.support)
        if candidate and self._is_visible(candidate.outline):
            self._add_candidate(candidate)

    def _add_candidate(self, candidate: Candidate) -> None:
        candidates = [candidate, *(item for group in self._groups for item in group)]
        self._groups = []
        for item in sorted(candidates, key=lambda item: -item.alignment.score):
            group = self._find_group(item.outline)
            if group is None:
                self._groups.append([item])
            elif all(other.card_id != item.card_id for other in group):
                group.append(item)

    def _find_group(self, outline: Array) -> list[Candidate] | None:
        for group in self._groups:
            if measure_overlap(outline, group[0].outline) > SAME_CARD_OVERLAP:
                return group
        return None

    def _find_resolved_candidate(self, outline: Array) -> Candidate | None:
        group = self._find_group(outline)
        return group[0] if group and group[0].alignment.score >= CONCLUSIVE_SCORE else None

    def _get_resolved_outlines(self) -> list[Array]:
        return [group[0].outline for group in self._groups if group[0].alignment.score >= CONCLUSIVE_SCORE]

    def _drop_resolved_features(self, features: Features) -> Features:
        is_free = np.ones(self._gray.shape, np.uint8)
        for outline in self._get_resolved_outlines():
            cv2.fillConvexPoly(is_free, outline.astype(np.int32), 0)
        height, width = self._gray.shape
        x, y = features.keypoints[:, 0].astype(int), features.keypoints[:, 1].astype(int)
        return features.select(is_free[y.clip(0, height - 1), x.clip(0, width - 1)] > 0)

    def _is_visible(self, outline: Array) -> bool:
        area, _ = cv2.intersectConvexConvex(outline, self._frame)
        return area > MIN_VISIBLE_SHARE * cv2.contourArea(outline)
