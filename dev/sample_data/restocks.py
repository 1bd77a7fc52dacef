from arrivage.core.unit_of_work import UnitOfWork


async def seed_restocks(work: UnitOfWork) -> None:
    pass
