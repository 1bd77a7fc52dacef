from uuid import UUID

from sqlalchemy import func, select

from arrivage.core.schemas import ApiModel
from arrivage.core.unit_of_work import UnitOfWork
from arrivage.corrections.models import Correction, CorrectionStatus
from arrivage.prices.models import PriceSighting
from arrivage.restocks.models import RestockReport


class Contributions(ApiModel):
    """Hidden content and corrections that are not approved do not count."""

    report_count: int
    price_count: int
    correction_count: int


async def count_contributions(work: UnitOfWork, user_id: UUID) -> Contributions:
    count = select(func.count())
    reports = count.select_from(RestockReport).filter_by(reporter_id=user_id, hidden_at=None)
    prices = count.select_from(PriceSighting).filter_by(reporter_id=user_id, hidden_at=None)
    corrections = count.select_from(Correction).filter_by(author_id=user_id, status=CorrectionStatus.APPROVED)
    result = await work.session.execute(
        select(
            reports.label("report_count"), prices.label("price_count"), corrections.label("correction_count")
        )
    )
    return Contributions.model_validate(result.one())
