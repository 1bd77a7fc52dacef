"""Predicts where the other pockets of a binder page are, from the cards found so far."""

import itertools

import cv2
import numpy as np

from arrivage.scans.recognition.geometry import (
    CARD_CENTER,
    CARD_CORNERS,
    CARD_SIZE,
    Array,
    get_outline,
    is_plausible_outline,
    project_points,
)

GRID_SIZE = 3
# Distance between two pockets, in card coordinates, on a typical page.
DEFAULT_PITCH = np.array(CARD_SIZE) * (1.12, 1.08)


def predict_missing_pockets(outlines: list[Array]) -> list[Array]:
    """Return a homography for each free cell of any 3 x 3 grid that holds all of `outlines`."""
    if not outlines:
        return []
    centers = np.array([outline.mean(axis=0) for outline in outlines], np.float32)
    origin = outlines[int(np.linalg.norm(centers - centers.mean(axis=0), axis=1).argmin())]
    offsets = project_points(cv2.getPerspectiveTransform(origin, CARD_CORNERS), centers)
    offsets -= CARD_CENTER
    cells = np.round(offsets / DEFAULT_PITCH)

    # Least-squares pitch per axis; the small prior decides when all cells share a row or column.
    pitch = ((offsets * cells).sum(axis=0) + 0.1 * DEFAULT_PITCH) / ((cells**2).sum(axis=0) + 0.1)
    page_points = (cells[:, None] * pitch + CARD_CORNERS).reshape(-1, 2)
    page_to_photo, _ = cv2.findHomography(page_points, np.concatenate(outlines))
    if page_to_photo is None:
        return []

    occupied = {(int(column), int(row)) for column, row in cells}
    ranges = [range(int(axis.max()) - GRID_SIZE + 1, int(axis.min()) + GRID_SIZE) for axis in cells.T]
    homographies = [
        page_to_photo @ np.array([[1, 0, column * pitch[0]], [0, 1, row * pitch[1]], [0, 0, 1]])
        for column, row in itertools.product(*ranges)
        if (column, row) not in occupied
    ]
    return [item for item in homographies if is_plausible_outline(get_outline(item))]
