from pathlib import Path

from arrivage.core.resources import Resources


async def load_images(resources: Resources, source_directory: Path | None) -> str:
    return "nothing loaded"
