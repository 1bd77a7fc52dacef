from arrivage.core.resources import Resources


async def seed_scans(resources: Resources) -> None:
    pass
