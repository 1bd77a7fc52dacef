"""Scores recognition against a directory of labelled photos."""

from dataclasses import dataclass, field
from pathlib import Path

from pydantic import BaseModel

from arrivage.core.operator_csv import read_operator_csv
from arrivage.scans.recognition.index import CardIndex
from arrivage.scans.recognition.recognizer import CONFIDENCE_THRESHOLD, RecognizedCard, ScanMode


class PhotoLabel(BaseModel):
    file: str
    mode: ScanMode
    card_ids: str = ""
    in_reference: bool = True
    note: str = ""


@dataclass
class Ratio:
    count: int = 0
    total: int = 0

    def add_outcome(self, is_success: bool) -> None:
        self.count += is_success
        self.total += 1

    def __str__(self) -> str:
        return f"{self.count}/{self.total}"


@dataclass
class Evaluation:
    correct: dict[ScanMode, Ratio] = field(default_factory=lambda: {mode: Ratio() for mode in ScanMode})
    # Among the cards whose sibling prints all have an image.
    confident: Ratio = field(default_factory=Ratio)
    confident_error_count: int = 0
    errors: list[str] = field(default_factory=list)

    def add_photo(self, index: CardIndex, label: PhotoLabel, results: list[RecognizedCard]) -> None:
        unmatched = list(results)
        for expected_id in label.card_ids.split():
            sibling_ids = index.get_sibling_ids(expected_id)
            accepted_ids = [expected_id, *sibling_ids] if "illegible" in label.note else [expected_id]
            match = next((result for result in unmatched if result.card_id in accepted_ids), None)
            if match:
                unmatched.remove(match)
            if not label.in_reference:
                continue
            self.correct[label.mode].add_outcome(match is not None)
            if all(map(index.has_image, sibling_ids)):
                self.confident.add_outcome(match is not None and match.confidence >= CONFIDENCE_THRESHOLD)
            if match is None:
                self.errors.append(f"{label.file}: missed {expected_id}")
        for result in unmatched:
            self.confident_error_count += result.confidence >= CONFIDENCE_THRESHOLD
            self.errors.append(f"{label.file}: unexpected {result.card_id} at {result.confidence}")


def read_labels(directory: Path) -> list[PhotoLabel]:
    return read_operator_csv(directory / "labels.csv", PhotoLabel)
