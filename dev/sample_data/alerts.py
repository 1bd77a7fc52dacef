from arrivage.alerts.models import Alert
from arrivage.core.unit_of_work import UnitOfWork
from arrivage.restocks.models import RestockReport
from dev.sample_data.restocks import SAMPLE_REPORTS
from dev.sample_data.users import ADULT, MINOR, MODERATOR, SECOND_ADULT, get_sample_user

ALERT_COUNT = 6
UNREAD_ALERT_COUNT = 2


async def seed_alerts(work: UnitOfWork) -> None:
    for sample_user in (ADULT, SECOND_ADULT, MINOR, MODERATOR):
        user = await get_sample_user(work, sample_user)
        for index, sample_report in enumerate(SAMPLE_REPORTS[:ALERT_COUNT]):
            report = await work.session.get_one(RestockReport, sample_report.id)
            is_read = index >= UNREAD_ALERT_COUNT
            work.session.add(
                Alert(user_id=user.id, report_id=report.id, created_at=report.created_at, is_read=is_read)
            )
