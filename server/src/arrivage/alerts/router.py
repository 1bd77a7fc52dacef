from uuid import UUID

from fastapi import APIRouter
from fastapi.responses import HTMLResponse, RedirectResponse

from arrivage.alerts import inbox, preferences, unsubscribe
from arrivage.alerts.schemas import AlertInbox, AlertReadRequest, AlertSettings, UnreadAlertCount
from arrivage.core.dependencies import Work
from arrivage.core.pagination import Cursor, PageSize
from arrivage.core.schemas import Language
from arrivage.users.dependencies import CurrentUser

router = APIRouter(tags=["alerts"])


@router.get("/me/alert-settings")
async def get_alert_settings(user: CurrentUser, work: Work) -> AlertSettings:
    return await preferences.get_settings(work, user)


@router.put("/me/alert-settings")
async def save_alert_settings(user: CurrentUser, work: Work, body: AlertSettings) -> AlertSettings:
    await preferences.save_settings(work, user, body)
    return body


@router.get("/alerts")
async def list_alerts(
    user: CurrentUser, work: Work, limit: PageSize = 20, cursor: Cursor = None
) -> AlertInbox:
    """The inbox, newest first."""
    return await inbox.list_alerts(work, user, limit=limit, cursor=cursor)


@router.post("/alerts/read")
async def mark_alerts_read(user: CurrentUser, work: Work, body: AlertReadRequest) -> UnreadAlertCount:
    await inbox.mark_alerts_read(work, user, body)
    return UnreadAlertCount(unread_count=await inbox.count_unread_alerts(work, user))


# The routes below serve the links of alert emails, so the app's client does not need them.


@router.get("/links/restocks/{report_id}", include_in_schema=False)
async def redirect_to_restock(report_id: UUID) -> RedirectResponse:
    """Mail clients do not make a link of the app's own scheme."""
    return RedirectResponse(f"arrivage://restocks/{report_id}")


@router.get("/unsubscribe/{user_id}/{signature}", include_in_schema=False)
async def show_unsubscribe_page(language: Language = Language.FR) -> HTMLResponse:
    """Changes nothing, because mail scanners open the links of a message."""
    return HTMLResponse(unsubscribe.render_question_page(language))


@router.post("/unsubscribe/{user_id}/{signature}", include_in_schema=False)
async def unsubscribe_from_emails(
    work: Work, user_id: UUID, signature: str, language: Language = Language.FR
) -> HTMLResponse:
    unsubscribe.verify_signature(work.settings, user_id, signature)
    await preferences.disable_emails(work, user_id)
    return HTMLResponse(unsubscribe.render_result_page(language))
