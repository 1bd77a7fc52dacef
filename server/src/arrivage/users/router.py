from fastapi import APIRouter

from arrivage.core.dependencies import Work
from arrivage.users import service
from arrivage.users.dependencies import AccountHolder, CurrentUser
from arrivage.users.schemas import HomeInput, Profile, ProfileUpdate

router = APIRouter(tags=["users"])


@router.get("/me")
async def get_profile(user: AccountHolder, work: Work) -> Profile:
    return service.build_profile(user, work.now)


@router.patch("/me")
async def update_profile(user: CurrentUser, work: Work, body: ProfileUpdate) -> Profile:
    await service.update_profile(user, body)
    return service.build_profile(user, work.now)


@router.put("/me/home")
async def move_home(user: CurrentUser, work: Work, body: HomeInput) -> Profile:
    await service.move_home(work, user, body)
    return service.build_profile(user, work.now)


@router.post("/me/adulthood")
async def confirm_adulthood(user: CurrentUser, work: Work) -> Profile:
    """State that the 18th birthday, which falls this year, has passed."""
    service.confirm_adulthood(work, user)
    return service.build_profile(user, work.now)
