from arrivage.core.unit_of_work import UnitOfWork


async def seed_prices(work: UnitOfWork) -> None:
    pass
