from typing import Annotated

from fastapi import Depends, Query

from arrivage.core.errors import InvalidRequestError
from arrivage.core.geo import Position, snap_to_grid
from arrivage.users.dependencies import CurrentUser


async def get_origin(
    user: CurrentUser,
    lat: Annotated[float | None, Query(ge=-90, le=90)] = None,
    lng: Annotated[float | None, Query(ge=-180, le=180)] = None,
) -> Position:
    if lat is None and lng is None:
        return user.home
    if lat is None or lng is None:
        raise InvalidRequestError("lat and lng must be given together", field="query.lat")
    return snap_to_grid(Position(lat=lat, lng=lng))


# Where distances are measured from: the device's snapped position, or else the user's blurred home.
Origin = Annotated[Position, Depends(get_origin)]
