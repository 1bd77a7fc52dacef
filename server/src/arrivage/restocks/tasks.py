from datetime import timedelta

from arrivage.core.jobs import define_job
from arrivage.core.resources import Resources
from arrivage.core.unit_of_work import open_unit_of_work
from arrivage.restocks import service


@define_job("restocks.expire_reports", schedule=timedelta(minutes=5))
async def expire_reports(resources: Resources) -> None:
    async with open_unit_of_work(resources) as work:
        await service.expire_reports(work)
