from arrivage.core.unit_of_work import UnitOfWork


async def seed_safety(work: UnitOfWork) -> None:
    pass
