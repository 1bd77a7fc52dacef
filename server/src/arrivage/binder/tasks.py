from sqlalchemy import select, union

from arrivage.binder.models import BinderItem, WantItem
from arrivage.cards.service import record_value_history
from arrivage.core.jobs import define_job
from arrivage.core.resources import Resources
from arrivage.core.unit_of_work import open_unit_of_work


@define_job("binder.record_value_history")
async def record_held_card_values(resources: Resources) -> None:
    """Runs after each price refresh."""
    async with open_unit_of_work(resources) as work:
        await record_value_history(work, union(select(BinderItem.card_id), select(WantItem.card_id)))
