from arrivage.core.unit_of_work import UnitOfWork
from arrivage.safety.blocks import block_user
from dev.sample_data.users import ADULT, OTHER_COLLECTORS, get_sample_user


async def seed_safety(work: UnitOfWork) -> None:
    blocked_user = await get_sample_user(work, OTHER_COLLECTORS[-2])
    await block_user(work, await get_sample_user(work, ADULT), blocked_user.id)
