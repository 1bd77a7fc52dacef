"""Distance conditions with bind parameters, for the statements that are built once."""

from typing import Any

from sqlalchemy import Double, and_, bindparam, func

from arrivage.core.geo import Position, get_bounding_box
from arrivage.stores.models import Store

ORIGIN_DISTANCE_KM = func.distance_km(
    Store.lat,
    Store.lng,
    bindparam("origin_lat", type_=Double),
    bindparam("origin_lng", type_=Double),
    type_=Double,
)
IS_IN_BOUNDS = and_(
    Store.lat.between(bindparam("south"), bindparam("north")),
    Store.lng.between(bindparam("west"), bindparam("east")),
)
IS_IN_RADIUS = and_(IS_IN_BOUNDS, bindparam("radius_km") >= ORIGIN_DISTANCE_KM)


def build_origin_parameters(origin: Position | None) -> dict[str, Any]:
    """Without `origin`, the distance is null."""
    return {"origin_lat": origin and origin.lat, "origin_lng": origin and origin.lng}


def build_radius_parameters(origin: Position, radius_km: float) -> dict[str, Any]:
    bounds = get_bounding_box(origin, radius_km)
    return {"radius_km": radius_km, **build_origin_parameters(origin), **bounds._asdict()}
