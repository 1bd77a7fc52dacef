from arrivage.core.unit_of_work import UnitOfWork


async def seed_corrections(work: UnitOfWork) -> None:
    pass
