"""The card coordinate system, and homographies from it to a photo."""

from typing import Any

import cv2
import numpy as np
from numpy.typing import NDArray

# OpenCV's annotations do not carry the element type of their arrays.
Array = NDArray[Any]

# 4 pixels per millimetre of a 63 x 88 mm card.
CARD_WIDTH = 252
CARD_HEIGHT = 352
CARD_SIZE = (CARD_WIDTH, CARD_HEIGHT)
CARD_CORNERS = np.array([[0, 0], [CARD_WIDTH, 0], CARD_SIZE, [0, CARD_HEIGHT]], np.float32)
CARD_CENTER = CARD_CORNERS.mean(axis=0)


def project_points(homography: Array, points: Array) -> Array:
    return cv2.perspectiveTransform(points.reshape(-1, 1, 2), homography).reshape(-1, 2)


def get_outline(homography: Array) -> Array:
    """Return the card's corners in the photo, clockwise from its top left corner."""
    return project_points(homography, CARD_CORNERS)


def build_scaling(factor: float) -> Array:
    """Return the homography of `cv2.resize` by `factor`, which aligns pixel centres."""
    offset = (factor - 1) / 2
    return np.array([[factor, 0, offset], [0, factor, offset], [0, 0, 1]])


def is_plausible_outline(outline: Array) -> bool:
    """Tell whether `outline` can be the front of a card seen from up to about 55 degrees."""
    if not np.isfinite(outline).all() or not cv2.isContourConvex(outline):
        return False
    edges = np.roll(outline, -1, axis=0) - outline
    top, right, bottom, left = np.linalg.norm(edges, axis=1)
    width, height = (top + bottom) / 2, (left + right) / 2
    return bool(
        min(top, right, bottom, left) > 24
        and cv2.contourArea(outline, oriented=True) > 0.75 * width * height
        and 0.4 < width / height < 1.3
        and 0.55 < top / bottom < 1.8
        and 0.55 < left / right < 1.8
    )


def measure_overlap(first: Array, second: Array) -> float:
    """Return the share of the smaller of two convex outlines that lies inside the other."""
    area, _ = cv2.intersectConvexConvex(first, second)
    return area / min(cv2.contourArea(first), cv2.contourArea(second))


def get_reading_order(outlines: list[Array]) -> list[int]:
    """Return the indexes of `outlines` row by row, as read with the cards upright."""
    if not outlines:
        return []
    corners = np.array(outlines)
    # Rows converge under perspective, so each pair is compared along its own axes.
    rightward = corners[:, 1] + corners[:, 2] - corners[:, 0] - corners[:, 3]
    downward = corners[:, 2] + corners[:, 3] - corners[:, 0] - corners[:, 1]
    centers = corners.mean(axis=1)

    def count_predecessors(index: int) -> int:
        axes = np.stack([rightward + rightward[index], downward + downward[index]], axis=2) / 4
        offsets = np.linalg.pinv(axes) @ (centers - centers[index])[:, :, None]
        columns, rows = offsets[:, :, 0].T
        return int(np.where(np.abs(rows) < 0.5, columns < 0, rows < 0).sum())

    return sorted(range(len(outlines)), key=count_predecessors)
