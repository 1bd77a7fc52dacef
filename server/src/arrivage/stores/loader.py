from pathlib import Path

from arrivage.core.resources import Resources


async def load_stores(resources: Resources, source_directory: Path | None) -> str:
    return "nothing loaded"
