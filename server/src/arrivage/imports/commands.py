from pathlib import Path
from typing import Annotated

import typer

from arrivage.core.resources import Resources
from arrivage.core.runner import run_async
from arrivage.core.unit_of_work import open_unit_of_work
from arrivage.imports import service
from arrivage.imports.errors import ColumnsRequiredError
from arrivage.imports.schemas import MAX_FILE_BYTES, ImportOptions, ImportPreview

app = typer.Typer(help="Inspect collection files.", no_args_is_help=True)


async def compute_preview(resources: Resources, content: bytes) -> ImportPreview:
    async with open_unit_of_work(resources) as work:
        return await service.preview_file(work, None, content, ImportOptions())


@app.command("preview")
def print_preview(file: Annotated[Path, typer.Argument(exists=True, dir_okay=False)]) -> None:
    """Print the preview of a CSV file as JSON, as the API returns it."""
    with file.open("rb") as stream:
        content = stream.read(MAX_FILE_BYTES + 1)
    preview = run_async(compute_preview, content)
    typer.echo(preview.model_dump_json())
    if preview.needs_columns:
        headers = [sample.first_cell for sample in preview.column_samples]
        raise ColumnsRequiredError(f"The header {headers} needs two columns among set, number and name")
