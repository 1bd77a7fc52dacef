from arrivage.core.resources import Resources
from arrivage.scans.loader import load_scan_index


async def seed_scans(resources: Resources) -> None:
    await load_scan_index(resources, None)
