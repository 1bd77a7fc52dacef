from uuid import UUID

from arrivage.core.schemas import ApiModel, Country
from arrivage.stores.models import StoreKind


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
