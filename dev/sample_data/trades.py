from arrivage.core.unit_of_work import UnitOfWork


async def seed_trades(work: UnitOfWork) -> None:
    pass
