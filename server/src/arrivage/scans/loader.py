from pathlib import Path

from arrivage.core.resources import Resources


async def load_scan_index(resources: Resources, source_directory: Path | None) -> str:
    return "nothing loaded"
