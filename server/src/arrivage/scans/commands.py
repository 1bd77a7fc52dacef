from pathlib import Path
from typing import Annotated

import numpy as np
import typer

from arrivage.cards.progress import track_progress
from arrivage.core.downloads import read_source_file
from arrivage.core.error_responses import ErrorResponse
from arrivage.core.errors import ApiError
from arrivage.core.runner import run_async
from arrivage.core.settings import Settings
from arrivage.scans.current_index import open_current_index
from arrivage.scans.distortions import Distortion, distort_photo
from arrivage.scans.evaluation import Evaluation, read_labels
from arrivage.scans.photos import decode_photo
from arrivage.scans.recognition.recognizer import CONFIDENCE_THRESHOLD, ScanMode, recognize_cards
from arrivage.scans.service import build_scan

app = typer.Typer(help="Recognize cards in photos.", no_args_is_help=True)


@app.command("recognize")
def recognize_photos(
    photos: Annotated[list[Path], typer.Argument(exists=True, dir_okay=False)],
    mode: ScanMode = ScanMode.PAGE,
) -> None:
    """Print one line of JSON per photo, as `POST /scans` answers. Exit with 1 if a photo is refused."""
    index = open_current_index(Settings())
    exit_code = 0
    for path in photos:
        try:
            image = decode_photo(read_source_file(path))
        except ApiError as error:
            response = ErrorResponse(code=error.code, message=error.message, details=error.details)
            typer.echo(response.model_dump_json())
            exit_code = 1
        else:
            typer.echo(run_async(build_scan, recognize_cards(index, image, mode)).model_dump_json())
    raise typer.Exit(exit_code)


@app.command("evaluate")
def evaluate_photos(
    directory: Annotated[Path, typer.Argument(exists=True, file_okay=False)],
    distortion: Annotated[Distortion, typer.Option(help="Degrade each photo first.")] = Distortion.NONE,
) -> None:
    """Compare recognition with the `labels.csv` of a directory of photos."""
    index = open_current_index(Settings())
    evaluation = Evaluation()
    random = np.random.default_rng(0)
    for label in track_progress(read_labels(directory), "Recognizing"):
        image = distort_photo(decode_photo(read_source_file(directory / label.file)), distortion, random)
        evaluation.add_photo(index, label, recognize_cards(index, image, label.mode))
    for error in evaluation.errors:
        typer.echo(error)
    typer.echo(f"Single cards correct: {evaluation.correct[ScanMode.SINGLE]}")
    typer.echo(f"Page cards correct: {evaluation.correct[ScanMode.PAGE]}")
    typer.echo(f"Wrong cards at {CONFIDENCE_THRESHOLD} or more: {evaluation.confident_error_count}")
    typer.echo(f"Resolvable cards correct at {CONFIDENCE_THRESHOLD} or more: {evaluation.confident}")
