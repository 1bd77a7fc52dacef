"""The stores that a user can ask the moderators to verify as meeting places."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import and_, exists, select
from sqlalchemy.dialects.postgresql import insert

from arrivage.core.errors import ConflictError
from arrivage.core.geo import build_radius_condition
from arrivage.core.rate_limits import RateLimit, consume_rate_limit
from arrivage.core.text import normalize_text
from arrivage.core.unit_of_work import UnitOfWork
from arrivage.stores.models import Store, StoreKind
from arrivage.stores.service import IS_ACTIVE, select_stores_from
from arrivage.trades.collectors import MATCH_RADIUS_KM
from arrivage.trades.models import MeetingPlaceRequest
from arrivage.trades.schemas import MeetingCandidate
from arrivage.users.models import User

MAX_CANDIDATE_COUNT = 20
REQUEST_LIMIT = RateLimit("meeting place requests", 10, timedelta(days=1))

# A physical store that no moderator has approved or rejected as a meeting place.
IS_UNREVIEWED_PLACE = and_(
    IS_ACTIVE,
    Store.kind != StoreKind.ONLINE,
    ~Store.verified_public,
    Store.edited_fields.all_() != "verified_public",
)


class MeetingPlaceReviewedError(ConflictError):
    code = "meeting_place_reviewed"


async def list_candidates(work: UnitOfWork, user: User, query: str) -> list[MeetingCandidate]:
    """Card shops first, then by distance from the caller's home."""
    is_requested = exists().where(
        MeetingPlaceRequest.store_id == Store.id, MeetingPlaceRequest.user_id == user.id
    )
    rows = await work.session.execute(
        select_stores_from(user.home)
        .add_columns(is_requested.label("is_requested"))
        .where(IS_UNREVIEWED_PLACE, build_radius_condition(Store.lat, Store.lng, user.home, MATCH_RADIUS_KM))
        .where(*(Store.search_text.contains(word, autoescape=True) for word in normalize_text(query).split()))
        .order_by(Store.kind != StoreKind.SPECIALIST, "distance_km", Store.id)
        .limit(MAX_CANDIDATE_COUNT)
    )
    return [MeetingCandidate.model_validate(row) for row in rows]


async def request_verification(work: UnitOfWork, user: User, store_id: UUID) -> None:
    if not await work.session.scalar(select(exists().where(Store.id == store_id, IS_UNREVIEWED_PLACE))):
        raise MeetingPlaceReviewedError(f"Store {store_id} is not an active store that awaits a review")
    await consume_rate_limit(work, REQUEST_LIMIT, user.id)
    await work.session.execute(
        insert(MeetingPlaceRequest)
        .values(store_id=store_id, user_id=user.id, created_at=work.now)
        .on_conflict_do_nothing()
    )
