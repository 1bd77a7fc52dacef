"""Degrades a photo as a careless shot would, to evaluate recognition beyond well-lit pictures."""

from enum import StrEnum

import cv2
import numpy as np

from arrivage.scans.recognition.geometry import Array

BLUR_SIGMA_PER_PIXEL = 1 / 500
DIM_GAIN = 0.3
DIM_NOISE_SIGMA = 2.5
# The photo's corners as fractions of its size, seen from below and from the right.
TILTED_FRAMES = (
    ((0.17, 0.12), (0.83, 0.12), (1, 0.9), (0, 0.9)),
    ((0.12, 0.15), (0.88, 0), (0.88, 1), (0.12, 0.85)),
)


class Distortion(StrEnum):
    NONE = "none"
    BLUR = "blur"
    TILT = "tilt"
    DIM = "dim"
    ROTATE = "rotate"


def distort_photo(image: Array, distortion: Distortion, random: np.random.Generator) -> Array:
    height, width = image.shape[:2]
    match distortion:
        case Distortion.NONE:
            return image
        case Distortion.BLUR:
            return cv2.GaussianBlur(image, (0, 0), max(width, height) * BLUR_SIGMA_PER_PIXEL)
        case Distortion.DIM:
            noise = random.normal(0, DIM_NOISE_SIGMA, image.shape)
            dimmed: Array = (image * DIM_GAIN + noise).clip(0, 255).astype(np.uint8)
            return dimmed
        case Distortion.TILT:
            frames = np.array([((0, 0), (1, 0), (1, 1), (0, 1)), random.choice(TILTED_FRAMES)])
            source, target = (frames * (width, height)).astype(np.float32)
            return cv2.warpPerspective(image, cv2.getPerspectiveTransform(source, target), (width, height))
        case Distortion.ROTATE:
            rotation = cv2.getRotationMatrix2D((width / 2, height / 2), random.uniform(0, 360), 1)
            size = np.abs(rotation[:, :2]) @ (width, height)
            rotation[:, 2] += (size - (width, height)) / 2
            return cv2.warpAffine(image, rotation, (int(size[0]), int(size[1])))
