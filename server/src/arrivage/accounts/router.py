from datetime import timedelta

from fastapi import APIRouter, BackgroundTasks

from arrivage.accounts import deletion, export
from arrivage.accounts.contributions import Contributions, count_contributions
from arrivage.accounts.export import AccountExport
from arrivage.auth.apple import revoke_refresh_token
from arrivage.core.dependencies import AppResources, Work
from arrivage.core.rate_limits import RateLimit, consume_rate_limit
from arrivage.core.schemas import ApiModel
from arrivage.users.account_lock import lock_account
from arrivage.users.dependencies import AccountHolder, CurrentSession, CurrentUser
from arrivage.users.sessions import get_session_user

EXPORT_LIMIT = RateLimit("data exports", 10, timedelta(hours=1))

router = APIRouter(tags=["accounts"])


class Operator(ApiModel):
    contact_email: str


@router.get("/operator")
async def get_operator(resources: AppResources) -> Operator:
    """Who answers for this deployment."""
    return Operator(contact_email=resources.settings.contact_email)


@router.get("/me/contributions")
async def get_contributions(user: CurrentUser, work: Work) -> Contributions:
    return await count_contributions(work, user.id)


@router.get("/me/export")
async def export_account(user: AccountHolder, work: Work) -> AccountExport:
    await consume_rate_limit(work, EXPORT_LIMIT, user.id)
    return await export.export_account(work, user)


@router.delete("/me", status_code=204)
async def delete_account(claims: CurrentSession, work: Work, background_tasks: BackgroundTasks) -> None:
    # With the shared lock of `AccountHolder`, two concurrent deletions would deadlock.
    await lock_account(work, claims.user_id, is_exclusive=True)
    user = await get_session_user(work, claims)
    await deletion.delete_account(work, user)
    if user.encrypted_apple_refresh_token is not None:
        background_tasks.add_task(revoke_refresh_token, work.resources, user.encrypted_apple_refresh_token)
