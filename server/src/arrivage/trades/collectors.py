"""Who may trade with whom, and what they learn about each other."""

from collections.abc import Iterable
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, Integer, and_, case, cast, func, select, union_all

from arrivage.binder.models import BinderItem
from arrivage.core.errors import NotFoundError
from arrivage.core.geo import build_distance_km, build_radius_condition
from arrivage.core.unit_of_work import UnitOfWork
from arrivage.trades.models import Block, MatchProfile
from arrivage.trades.schemas import Collector, NearbyCollectors
from arrivage.users.age import build_adult_condition
from arrivage.users.models import User

MATCH_RADIUS_KM = 30
NEAREST_COLLECTOR_COUNT = 3


class CollectorUnavailableError(NotFoundError):
    """One refusal for every cause, so that a block cannot be told from a suspension or a deletion."""

    code = "collector_unavailable"


def build_availability_condition(viewer: User, now: datetime) -> ColumnElement[bool]:
    blocked_user_ids = union_all(
        select(Block.blocked_id).where(Block.blocker_id == viewer.id),
        select(Block.blocker_id).where(Block.blocked_id == viewer.id),
    )
    return and_(
        User.id != viewer.id,
        User.suspended_at.is_(None),
        build_adult_condition(now),
        User.id.not_in(blocked_user_ids),
    )


def build_nearby_condition(viewer: User) -> ColumnElement[bool]:
    return build_radius_condition(User.home_lat, User.home_lng, viewer.home, MATCH_RADIUS_KM)


def build_rounded_distance_km(viewer: User, model: type[User | MatchProfile] = User) -> ColumnElement[int]:
    """The only function of another user's position that a response, an order or a cursor may use."""
    distance_km = build_distance_km(model.home_lat, model.home_lng, viewer.home)
    return cast(func.greatest(1, func.ceil(distance_km)), Integer)


async def get_collectors(work: UnitOfWork, viewer: User, user_ids: Iterable[UUID]) -> dict[UUID, Collector]:
    distance_km = case((build_nearby_condition(viewer), build_rounded_distance_km(viewer)))
    rows = await work.session.execute(
        select(
            User.id, User.display_name, User.completed_trade_count, distance_km.label("distance_km")
        ).where(User.id.in_(user_ids))
    )
    return {row.id: Collector.model_validate(row) for row in rows}


async def filter_available_user_ids(work: UnitOfWork, viewer: User, user_ids: Iterable[UUID]) -> set[UUID]:
    statement = select(User.id).where(User.id.in_(user_ids), build_availability_condition(viewer, work.now))
    return set(await work.session.scalars(statement))


async def list_nearby_collectors(work: UnitOfWork, viewer: User, card_id: str) -> NearbyCollectors:
    """The collectors in range who have the card for trade."""
    owner_ids = select(BinderItem.user_id).where(BinderItem.card_id == card_id, BinderItem.trade_quantity > 0)
    distance_km = build_rounded_distance_km(viewer).label("distance_km")
    total_count = func.count().over().label("total_count")
    result = await work.session.execute(
        select(User.id, User.display_name, User.completed_trade_count, distance_km, total_count)
        # IS TRUE makes PostgreSQL hash the owners once. As a join, it underestimates the users of a city
        # and reads the binder of each.
        .where(User.id.in_(owner_ids).is_(True))
        .where(build_nearby_condition(viewer), build_availability_condition(viewer, work.now))
        .order_by(distance_km, User.id)
        .limit(NEAREST_COLLECTOR_COUNT)
    )
    rows = result.all()
    return NearbyCollectors(
        total_count=rows[0].total_count if rows else 0,
        nearest=[Collector.model_validate(row) for row in rows],
    )


async def lock_users(work: UnitOfWork, user_ids: Iterable[UUID]) -> None:
    """Order a new offer against a block, suspension or deletion. Users are locked before any offer."""
    await work.session.execute(
        select(User.id).where(User.id.in_(user_ids)).order_by(User.id).with_for_update(key_share=True)
    )
