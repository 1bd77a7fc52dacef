"""Recognizes the cards of a photo, with a confidence that covers the exact print."""

from collections import Counter
from dataclasses import dataclass
from enum import StrEnum

import cv2
import faiss
import numpy as np

from arrivage.scans.recognition.alignment import PhotoPyramid
from arrivage.scans.recognition.detection import Candidate, CardDetector, SearchPass, align_card
from arrivage.scans.recognition.geometry import Array, get_reading_order
from arrivage.scans.recognition.index import CardIndex
from arrivage.scans.recognition.prints import compare_prints


class ScanMode(StrEnum):
    SINGLE = "single"
    PAGE = "page"


CONFIDENCE_THRESHOLD = 0.6
MAX_CARD_COUNTS = {ScanMode.SINGLE: 1, ScanMode.PAGE: 9}

SEARCH_PASSES = {
    ScanMode.SINGLE: (SearchPass(440, 300, 900, 8), SearchPass(860, 1000, 2500, 16)),
    ScanMode.PAGE: (SearchPass(860, 1500, 4000, 60), SearchPass(1200, 2500, 6000, 60)),
}
# Both libraries default to every core of the host, which starves the other processes for little gain.
THREAD_COUNT = 2
MIN_PHOTO_SIDE = 48
MAX_PHOTO_ASPECT_RATIO = 12
MAX_ALTERNATIVE_COUNT = 8
MAX_ALIGNED_SIBLING_COUNT = 24
# A candidate this far below the best score shows another artwork.
RIVAL_SCORE_MARGIN = 0.2
UNSEEN_SIBLING_CONFIDENCE = 0.55
# Piecewise linear maps to a confidence; the middle point of each is the threshold.
ARTWORK_CONFIDENCE = ((0.3, 0.63, 0.9), (0.1, CONFIDENCE_THRESHOLD, 0.99))
PRINT_CONFIDENCE = ((0, 3, 8), (0.4, CONFIDENCE_THRESHOLD, 0.99))
# Evidence granted, for ranking only, to a print from the set that dominates its page.
PAGE_SET_EVIDENCE = 2


@dataclass(frozen=True)
class RecognizedCard:
    card_id: str
    confidence: float
    # Corners as fractions of the photo's width and height, clockwise from the card's top left.
    outline: list[tuple[float, float]]
    alternative_ids: list[str]


def recognize_cards(index: CardIndex, image: Array, mode: ScanMode) -> list[RecognizedCard]:
    """Return the cards of the BGR `image` in reading order."""
    if min(image.shape[:2]) < max(MIN_PHOTO_SIDE, max(image.shape) / MAX_PHOTO_ASPECT_RATIO):
        return []
    cv2.setNumThreads(THREAD_COUNT)
    faiss.omp_set_num_threads(THREAD_COUNT)
    photo = PhotoPyramid(image)
    max_count = MAX_CARD_COUNTS[mode]
    groups = CardDetector(index, image, photo).detect_cards(SEARCH_PASSES[mode], max_count)
    groups = _select_main_groups(groups, image, max_count)
    rivals = [_collect_rivals(index, photo, group) for group in groups]
    set_counts = Counter(group[0].card.set_id for group in rivals if len(group) == 1)
    page_set_ids = {set_id for set_id, count in set_counts.items() if count >= 2}
    return [
        _identify_print(index, photo, image, rivals[position], page_set_ids)
        for position in get_reading_order([group[0].outline for group in rivals])
    ]


def _select_main_groups(groups: list[list[Candidate]], image: Array, max_count: int) -> list[list[Candidate]]:
    """Prefer large and central cards to those of a neighbouring page or of the background."""
    center = np.array(image.shape[1::-1]) / 2

    def measure_prominence(group: list[Candidate]) -> float:
        outline = group[0].outline
        size = np.linalg.norm(outline[2] - outline[0])
        distance = np.linalg.norm(outline.mean(axis=0) - center)
        return float(group[0].alignment.score * size / (distance + center.max()))

    return sorted(groups, key=measure_prominence, reverse=True)[:max_count]


def _collect_rivals(index: CardIndex, photo: PhotoPyramid, group: list[Candidate]) -> list[Candidate]:
    """Return the candidates and sibling prints that fit about as well as the best, best first."""
    best = group[0]
    # Aligning again from the best pose gives each card of the group an equal start.
    card_ids = [item.card_id for item in group[1:] if item.alignment.score > 0.4]
    card_ids += filter(index.has_image, index.get_sibling_ids(best.card_id))
    aligned = (
        align_card(index, photo, card_id, best.alignment.homography)
        for card_id in list(dict.fromkeys(card_ids))[:MAX_ALIGNED_SIBLING_COUNT]
    )
    candidates = sorted([*group, *filter(None, aligned)], key=lambda item: -item.alignment.score)
    rivals: dict[str, Candidate] = {}
    for item in candidates:
        if item.alignment.score > candidates[0].alignment.score - RIVAL_SCORE_MARGIN:
            rivals.setdefault(item.card_id, item)
    return list(rivals.values())


def _identify_print(
    index: CardIndex,
    photo: PhotoPyramid,
    image: Array,
    rivals: list[Candidate],
    page_set_ids: set[str],
) -> RecognizedCard:
    def get_prior(candidate: Candidate) -> float:
        return PAGE_SET_EVIDENCE * (candidate.card.set_id in page_set_ids)

    winner = rivals[0]
    for rival in rivals[1:]:
        if compare_prints(photo, winner, rival).total + get_prior(winner) < get_prior(rival):
            winner = rival
    margins = {
        rival.card_id: compare_prints(photo, winner, rival).conservative_total
        for rival in rivals
        if rival is not winner
    }
    sibling_ids = index.get_sibling_ids(winner.card_id)
    unseen_ids = [card_id for card_id in sibling_ids if not index.has_image(card_id)]
    has_unchecked_sibling = bool(unseen_ids) or len(sibling_ids) > MAX_ALIGNED_SIBLING_COUNT
    confidence = min(
        np.interp(winner.alignment.score, *ARTWORK_CONFIDENCE),
        np.interp(min(margins.values(), default=np.inf), *PRINT_CONFIDENCE),
        UNSEEN_SIBLING_CONFIDENCE if has_unchecked_sibling else 1,
    )
    alternative_ids = [*sorted(margins, key=margins.__getitem__), *unseen_ids, *sibling_ids]
    outline = (winner.outline / image.shape[1::-1]).round(4)
    return RecognizedCard(
        card_id=winner.card_id,
        confidence=float(np.floor(confidence * 100) / 100),
        outline=[(float(x), float(y)) for x, y in outline],
        alternative_ids=list(dict.fromkeys(alternative_ids))[:MAX_ALTERNATIVE_COUNT],
    )
