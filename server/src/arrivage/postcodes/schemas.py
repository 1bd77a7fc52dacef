from pydantic import Field

from arrivage.core.geo import Position
from arrivage.core.schemas import ApiModel, Country


class Place(ApiModel):
    country: Country
    postcode: str
    name: str
    position: Position


class PlaceReference(ApiModel):
    country: Country
    postcode: str = Field(min_length=1, max_length=12)
    name: str | None = Field(None, max_length=200, description="Default: the first place of the postcode.")
