from collections.abc import Iterable
from datetime import timedelta
from uuid import UUID

from sqlalchemy import and_, exists, select

from arrivage.core.errors import InvalidRequestError
from arrivage.core.geo import build_distance_km, build_radius_condition
from arrivage.core.pagination import MAX_PAGE_SIZE
from arrivage.core.unit_of_work import UnitOfWork
from arrivage.stores.models import Store, StoreStatus
from arrivage.stores.schemas import NearbyStore, StoreSummary
from arrivage.stores.service import STORE_SUMMARY_COLUMNS
from arrivage.trades.collectors import MATCH_RADIUS_KM
from arrivage.trades.models import Message, Offer
from arrivage.trades.schemas import Meeting, MeetingInput
from arrivage.users.models import User

MAX_MEETING_DELAY = timedelta(days=90)
IS_MEETING_PLACE = and_(Store.verified_public, Store.status == StoreStatus.ACTIVE)


class MeetingPlaceUnverifiedError(InvalidRequestError):
    code = "meeting_place_unverified"


class MeetingTimeError(InvalidRequestError):
    code = "meeting_time_invalid"


async def list_meeting_places(work: UnitOfWork, user: User) -> list[NearbyStore]:
    """Ordered from the caller's home alone: a midpoint would reveal the other party's direction."""
    distance_km = build_distance_km(Store.lat, Store.lng, user.home).label("distance_km")
    rows = await work.session.execute(
        select(*STORE_SUMMARY_COLUMNS, distance_km)
        .where(IS_MEETING_PLACE, build_radius_condition(Store.lat, Store.lng, user.home, MATCH_RADIUS_KM))
        .order_by(distance_km, Store.id)
        .limit(MAX_PAGE_SIZE)
    )
    return [NearbyStore.model_validate(row) for row in rows]


async def validate_meeting(work: UnitOfWork, meeting: MeetingInput) -> None:
    if not work.now < meeting.starts_at <= work.now + MAX_MEETING_DELAY:
        raise MeetingTimeError(
            f"startsAt must be within the next {MAX_MEETING_DELAY.days} days", max_days=MAX_MEETING_DELAY.days
        )
    if not await work.session.scalar(select(exists().where(Store.id == meeting.store_id, IS_MEETING_PLACE))):
        raise MeetingPlaceUnverifiedError(
            f"storeId {meeting.store_id} is not an active, verified public store"
        )


async def get_meetings(work: UnitOfWork, rows: Iterable[Offer | Message]) -> dict[UUID, Meeting]:
    """The meeting of each row that has one, by the row's id."""
    scheduled = [(row.id, row.meeting_store_id, row.meeting_at) for row in rows if row.meeting_at is not None]
    if not scheduled:
        return {}
    store_rows = await work.session.execute(
        select(*STORE_SUMMARY_COLUMNS, IS_MEETING_PLACE.label("is_verified")).where(
            Store.id.in_({store_id for _, store_id, _ in scheduled})
        )
    )
    stores = {store.id: store for store in store_rows}
    return {
        row_id: Meeting(
            store=StoreSummary.model_validate(store), starts_at=starts_at, is_verified=store.is_verified
        )
        for row_id, store_id, starts_at in scheduled
        if (store := stores.get(store_id)) is not None
    }
