from fastapi import APIRouter

from arrivage.core.dependencies import Work
from arrivage.products import service
from arrivage.products.schemas import CatalogueProduct
from arrivage.users.dependencies import CurrentUser

router = APIRouter(tags=["products"])


@router.get("/products")
async def list_products(_user: CurrentUser, work: Work) -> list[CatalogueProduct]:
    """The whole catalogue, newest first. The app keeps it and searches it offline."""
    return await service.list_products(work)
