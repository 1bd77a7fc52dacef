from arrivage.core.unit_of_work import UnitOfWork


async def seed_cards(work: UnitOfWork) -> None:
    pass
