from typing import Annotated

from fastapi import APIRouter, Path, Query
from fastapi.responses import FileResponse

from arrivage.cards import service
from arrivage.cards.images import ImageSize, get_image_directory
from arrivage.cards.schemas import CardDetail, CardId, CardSummary, SetDetail, SetId, SetSummary
from arrivage.cards.search import find_card_ids
from arrivage.core.dependencies import AppResources, Work
from arrivage.core.errors import NotFoundError
from arrivage.core.pagination import PageSize
from arrivage.users.dependencies import CurrentUser

router = APIRouter(tags=["cards"])


@router.get("/cards")
async def search_cards(
    work: Work,
    _: CurrentUser,
    query: Annotated[str, Query(min_length=1, max_length=100)],
    limit: PageSize = 30,
) -> list[CardSummary]:
    """Search by French or English name, set, set abbreviation and number. The best match is first."""
    card_ids = await find_card_ids(work, query, limit)
    return await service.list_card_summaries(work, card_ids)


@router.get("/cards/{card_id}")
async def get_card(work: Work, _: CurrentUser, card_id: CardId) -> CardDetail:
    return await service.get_card_detail(work, card_id)


@router.get("/sets")
async def list_sets(work: Work, _: CurrentUser) -> list[SetSummary]:
    """The newest set is first."""
    return await service.list_sets(work)


@router.get("/sets/{set_id}")
async def get_set(work: Work, _: CurrentUser, set_id: SetId) -> SetDetail:
    return await service.get_set_detail(work, set_id)


@router.get("/media/cards/{size}/{file_name}", include_in_schema=False)
def get_card_image(
    resources: AppResources,
    size: ImageSize,
    file_name: Annotated[str, Path(pattern=r"^[A-Za-z0-9._-]+\.webp$", max_length=200)],
) -> FileResponse:
    path = get_image_directory(resources.settings, size) / file_name
    if not path.is_file():
        raise NotFoundError(f"Image {file_name!r} does not exist")
    return FileResponse(
        path, media_type="image/webp", headers={"Cache-Control": "public, max-age=31536000, immutable"}
    )
