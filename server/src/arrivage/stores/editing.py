"""New stores, and the changes that moderators make or approve."""

from typing import Any
from uuid import UUID

from sqlalchemy import literal, select

from arrivage.core.edited_fields import apply_edited_values
from arrivage.core.errors import InvalidRequestError
from arrivage.core.geo import Position, build_distance_km
from arrivage.core.unit_of_work import UnitOfWork
from arrivage.postcodes.schemas import PlaceReference
from arrivage.postcodes.service import get_nearest_place, get_place
from arrivage.stores.addresses import format_address
from arrivage.stores.models import Store, StoreKind, StoreStatus
from arrivage.stores.schemas import NewStore, StoreChanges
from arrivage.stores.service import StoreNotFoundError, build_search_text

PHYSICAL_STORE_FIELDS = ("address", "position", "verified_public")
MAX_POSTCODE_DISTANCE_KM = 30


class StoreLinkRequiredError(InvalidRequestError):
    code = "store_link_required"


class StoreAddressRequiredError(InvalidRequestError):
    code = "store_address_required"


class StorePositionTooFarError(InvalidRequestError):
    code = "store_position_too_far"


class OnlineStoreMismatchError(InvalidRequestError):
    code = "online_store_mismatch"


async def create_pending_store(work: UnitOfWork, new_store: NewStore) -> Store:
    store = Store(
        name=new_store.name,
        kind=new_store.kind,
        country=new_store.country,
        address="",
        url=new_store.url,
        status=StoreStatus.PENDING,
        edited_fields=[],
        created_at=work.now,
    )
    if new_store.kind is StoreKind.ONLINE:
        if new_store.url is None:
            raise StoreLinkRequiredError("url is required for an online retailer")
    elif new_store.street is None or new_store.postcode is None:
        raise StoreAddressRequiredError("street and postcode are required for a physical store")
    else:
        place = await get_place(work, PlaceReference(country=store.country, postcode=new_store.postcode))
        if new_store.position is None:
            store.lat, store.lng = place.position.lat, place.position.lng
        else:
            await _ensure_near_postcode(work, new_store.position, place.position)
            apply_edited_values(store, dict(new_store.position))
        store.address = format_address(new_store.street, place.postcode, place.name)
    store.search_text = build_search_text(store.name, store.address)
    work.session.add(store)
    await work.session.flush()
    return store


async def _ensure_near_postcode(work: UnitOfWork, position: Position, postcode_centre: Position) -> None:
    distance_km = build_distance_km(literal(position.lat), literal(position.lng), postcode_centre)
    if await work.session.scalar(select(distance_km > MAX_POSTCODE_DISTANCE_KM)):
        raise StorePositionTooFarError(f"position is over {MAX_POSTCODE_DISTANCE_KM} km from postcode")


def validate_store_changes(store: Store, changes: StoreChanges) -> dict[str, Any]:
    """Return the column values that `changes` sets on `store`, or raise."""
    values = changes.model_dump(exclude_none=True, by_alias=False)
    is_online = store.kind is StoreKind.ONLINE
    if changes.kind is not None and (changes.kind is StoreKind.ONLINE) != is_online:
        raise OnlineStoreMismatchError("kind cannot change between online and physical")
    if is_online and any(values.get(name) for name in PHYSICAL_STORE_FIELDS):
        raise OnlineStoreMismatchError(f"An online retailer has no {', '.join(PHYSICAL_STORE_FIELDS)}")
    if changes.status is StoreStatus.PENDING:
        raise InvalidRequestError("status cannot return to pending", field="body.status")
    if {"url", "url_verified"} & changes.model_fields_set:
        # The link and its verification are set together, so that a reload cannot swap a verified link.
        url = changes.url if "url" in changes.model_fields_set else store.url
        values.setdefault("url_verified", store.url_verified and url == store.url)
        values["url"] = url
        if url is None and (is_online or values["url_verified"]):
            raise StoreLinkRequiredError("url is required for an online retailer or a verified link")
    position = values.pop("position", {})
    return {**values, **position}


async def update_store(work: UnitOfWork, store_id: UUID, changes: StoreChanges) -> Store:
    """Apply a moderator's changes to a store of any status. A changed URL loses its verification."""
    store = await work.session.get(
        Store, store_id, with_for_update={"key_share": True}, populate_existing=True
    )
    if store is None:
        raise StoreNotFoundError(f"Store {store_id} does not exist")
    values = validate_store_changes(store, changes)
    if changes.position is not None:
        # Refuses a position outside the four countries, such as swapped coordinates.
        await get_nearest_place(work, changes.position)
    apply_edited_values(store, values)
    store.search_text = build_search_text(store.name, store.address)
    await work.session.flush()
    return store
