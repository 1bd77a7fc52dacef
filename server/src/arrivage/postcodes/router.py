"""Public, because onboarding asks for the home area before sign-in."""

from typing import Annotated

from fastapi import APIRouter, Query

from arrivage.core.dependencies import Work
from arrivage.core.geo import Position, snap_to_grid
from arrivage.core.schemas import Country
from arrivage.postcodes import service
from arrivage.postcodes.schemas import Place

router = APIRouter(tags=["postcodes"])


@router.get("/places")
async def list_places(
    work: Work, country: Country, postcode: Annotated[str, Query(min_length=1, max_length=12)]
) -> list[Place]:
    return await service.list_places(work, country, postcode)


@router.get("/places/nearest")
async def get_nearest_place(work: Work, position: Annotated[Position, Query()]) -> Place:
    return await service.get_nearest_place(work, snap_to_grid(position))
