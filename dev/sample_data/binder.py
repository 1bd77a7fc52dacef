from arrivage.core.unit_of_work import UnitOfWork


async def seed_binder(work: UnitOfWork) -> None:
    pass
