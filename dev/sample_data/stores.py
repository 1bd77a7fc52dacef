from arrivage.core.unit_of_work import UnitOfWork


async def seed_stores(work: UnitOfWork) -> None:
    pass
