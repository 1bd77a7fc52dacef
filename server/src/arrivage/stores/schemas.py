from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, HttpUrl

from arrivage.core.edited_fields import SingleLineText
from arrivage.core.geo import Position
from arrivage.core.schemas import ApiModel, Country
from arrivage.stores.models import StoreKind, StoreStatus


def normalize_store_url(text: str) -> str:
    """Return the HTTPS URL for `text`, which may omit the scheme, or raise ValueError."""
    text = text.strip()
    url = HttpUrl(text if "://" in text else f"https://{text}")
    if url.scheme != "https" or url.username or url.password or "." not in (url.host or "").strip("."):
        raise ValueError("The URL must use HTTPS, name a domain and contain no credentials")
    return str(url)


StoreUrl = Annotated[str, Field(max_length=500), AfterValidator(normalize_store_url)]


class StoreSummary(ApiModel):
    """Every field is a column of `Store`."""

    id: UUID
    name: str
    kind: StoreKind
    country: Country
    address: str
    lat: float | None
    lng: float | None
    url_verified: bool
    verified_public: bool


class NearbyStore(StoreSummary):
    distance_km: float | None


class StoreDetail(NearbyStore):
    status: StoreStatus
    url: str | None = Field(description="Null until a moderator has verified it.")
    position_approximate: bool = Field(description="The position is the centre of the store's postcode.")


class StoreCounts(ApiModel):
    counts_by_radius_km: list[int] = Field(description="Index n is the number of stores within n km of home.")


class NewStore(ApiModel):
    """An online retailer needs `url`. Any other store needs `street` and `postcode`."""

    name: SingleLineText
    kind: StoreKind
    country: Country
    street: SingleLineText | None = None
    postcode: str | None = Field(None, min_length=1, max_length=12)
    position: Position | None = Field(None, description="The store's place. Default: its postcode's centre.")
    url: StoreUrl | None = None


class StoreChanges(ApiModel):
    """An absent or null field is left unchanged, except that a null `url` removes the link."""

    name: SingleLineText | None = None
    kind: StoreKind | None = None
    address: SingleLineText | None = None
    position: Position | None = None
    url: StoreUrl | None = None
    url_verified: bool | None = None
    verified_public: bool | None = None
    status: StoreStatus | None = None
