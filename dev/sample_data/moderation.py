from arrivage.core.unit_of_work import UnitOfWork


async def seed_moderation(work: UnitOfWork) -> None:
    pass
