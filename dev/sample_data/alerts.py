from arrivage.core.unit_of_work import UnitOfWork


async def seed_alerts(work: UnitOfWork) -> None:
    pass
