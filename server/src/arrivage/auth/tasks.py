from datetime import timedelta

from sqlalchemy import delete

from arrivage.auth.models import AppleNonce, RegistrationBan, SignInCode
from arrivage.core.jobs import define_job
from arrivage.core.resources import Resources
from arrivage.core.unit_of_work import open_unit_of_work
from arrivage.users.models import UserSession


@define_job("auth.delete_expired_credentials", schedule=timedelta(hours=1))
async def delete_expired_credentials(resources: Resources) -> None:
    async with open_unit_of_work(resources) as work:
        for model in (SignInCode, AppleNonce, UserSession, RegistrationBan):
            await work.session.execute(delete(model).where(model.expires_at <= work.now))
