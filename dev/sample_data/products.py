from arrivage.core.unit_of_work import UnitOfWork


async def seed_products(work: UnitOfWork) -> None:
    pass
