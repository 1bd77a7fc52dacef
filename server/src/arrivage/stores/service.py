from uuid import UUID

from arrivage.core.errors import ConflictError, NotFoundError
from arrivage.core.text import normalize_text
from arrivage.core.unit_of_work import UnitOfWork
from arrivage.stores.models import Store, StoreStatus
from arrivage.stores.schemas import StoreSummary

STORE_SUMMARY_COLUMNS = tuple(getattr(Store, name) for name in StoreSummary.model_fields)


class StoreNotFoundError(NotFoundError):
    code = "store_not_found"


class StoreClosedError(ConflictError):
    code = "store_closed"


def build_search_text(name: str, address: str) -> str:
    return normalize_text(f"{name} {address}")


async def get_store(work: UnitOfWork, store_id: UUID) -> Store:
    """An active or closed store. A pending one is visible to moderators only."""
    store = await work.session.get(Store, store_id)
    if store is None or store.status is StoreStatus.PENDING:
        raise StoreNotFoundError(f"Store {store_id} does not exist")
    return store


async def get_active_store(work: UnitOfWork, store_id: UUID) -> Store:
    store = await get_store(work, store_id)
    if store.status is StoreStatus.CLOSED:
        raise StoreClosedError(f"Store {store_id} is closed")
    return store
