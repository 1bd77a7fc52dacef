"""Who is alerted about a report, as SQL conditions on `User` and its outer-joined `AlertPreference`."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    CompoundSelect,
    Select,
    and_,
    case,
    except_,
    or_,
    select,
    true,
)

from arrivage.alerts.models import Alert, AlertPreference
from arrivage.core.clock import PARIS
from arrivage.core.geo import Position, build_bounding_box_condition, build_distance_km
from arrivage.restocks.models import MAX_REPORT_LIFETIME, RestockReport
from arrivage.restocks.schemas import Restock, RestockedProduct
from arrivage.stores.models import StoreFollow
from arrivage.stores.schemas import NearbyStore
from arrivage.users.models import MAX_ALERT_RADIUS_KM, User

STORE_ALERT_INTERVAL = timedelta(hours=2)


def select_recipient_ids(
    restock: Restock, reporter_id: UUID | None, scope: ColumnElement[bool], now: datetime
) -> CompoundSelect[UUID]:
    """The users who satisfy `scope` and are due an alert."""
    wants_restock = and_(
        or_(*map(_build_product_condition, restock.products)),
        AlertPreference.purchase_modes.any_() == restock.purchase_mode if restock.purchase_mode else true(),
        ~_build_quiet_hours_condition(now),
    )
    interested_users = (
        select(User.id)
        .outerjoin(AlertPreference)
        .where(
            scope,
            User.id.is_distinct_from(reporter_id),
            User.suspended_at.is_(None),
            _build_location_condition(restock.store),
            or_(AlertPreference.user_id.is_(None), wants_restock),
        )
    )
    # NOT EXISTS can become a quadratic nested loop, because the statistics do not know the newest reports.
    return except_(interested_users, _select_recently_alerted_ids(restock, now))


def _build_product_condition(product: RestockedProduct) -> ColumnElement[bool]:
    follows_type = AlertPreference.product_types.any_() == product.type
    if product.gap_percent is None:
        return follows_type
    max_gap = AlertPreference.max_gap_percent
    return and_(follows_type, or_(max_gap.is_(None), max_gap >= product.gap_percent))


def _build_quiet_hours_condition(now: datetime) -> ColumnElement[bool]:
    local_time = now.astimezone(PARIS).time()
    start, end = AlertPreference.quiet_start, AlertPreference.quiet_end
    return case(
        (start < end, and_(start <= local_time, end > local_time)),
        (start > end, or_(start <= local_time, end > local_time)),
        else_=False,
    )


def _build_location_condition(store: NearbyStore) -> ColumnElement[bool]:
    if store.lat is None or store.lng is None:
        return true()
    position = Position(lat=store.lat, lng=store.lng)
    is_nearby = and_(
        build_bounding_box_condition(User.home_lat, User.home_lng, position, MAX_ALERT_RADIUS_KM),
        build_distance_km(User.home_lat, User.home_lng, position) <= User.alert_radius_km,
    )
    return or_(is_nearby, User.id.in_(select(StoreFollow.user_id).filter_by(store_id=store.id)))


def _select_recently_alerted_ids(restock: Restock, now: datetime) -> Select[UUID]:
    since = now - STORE_ALERT_INTERVAL
    report_ids = select(RestockReport.id).where(
        RestockReport.store_id == restock.store.id,
        or_(RestockReport.alerts_dispatched_at > since, RestockReport.alerts_dispatched_at.is_(None)),
        # Only an active report alerts, so this bound changes nothing but the number of reports to read.
        RestockReport.created_at > since - MAX_REPORT_LIFETIME,
    )
    return select(Alert.user_id).where(Alert.report_id.in_(report_ids))
