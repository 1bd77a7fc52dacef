import random
from datetime import datetime, timedelta

from sqlalchemy import select

from arrivage.core.errors import ConflictError, ForbiddenError, NotFoundError, RateLimitedError
from arrivage.core.geo import snap_to_grid
from arrivage.core.rate_limits import RateLimit, consume_rate_limit
from arrivage.core.unit_of_work import UnitOfWork
from arrivage.core.word_filter import ensure_acceptable_text
from arrivage.postcodes.service import get_nearest_place, get_place
from arrivage.users import age
from arrivage.users.blur import draw_offset_km, set_blurred_home
from arrivage.users.models import Role, User
from arrivage.users.schemas import HomeArea, HomeInput, NewProfile, Profile, ProfileUpdate, Suspension


class UnderMinimumAgeError(ForbiddenError):
    code = "under_minimum_age"


class GeolocationNotAllowedError(ForbiddenError):
    code = "geolocation_not_allowed"


class HomeChangeLimitError(RateLimitedError):
    code = "home_change_limit"


# Distances to other users could otherwise be sampled from many origins.
HOME_CHANGE_LIMIT = RateLimit("home changes", 5, timedelta(days=1), HomeChangeLimitError)


def build_profile(user: User, now: datetime) -> Profile:
    suspension = user.suspended_at and Suspension(
        suspended_at=user.suspended_at, reason=user.suspension_reason
    )
    return Profile(
        id=user.id,
        display_name=user.display_name,
        email=user.email,
        language=user.language,
        role=user.role,
        is_minor=age.is_minor(user, now),
        can_confirm_adulthood=age.can_confirm_adulthood(user, now),
        can_use_geolocation=age.can_use_geolocation(user, now),
        home=HomeArea(name=user.home_area_name, country=user.home_country, position=user.home),
        alert_radius_km=user.alert_radius_km,
        completed_trade_count=user.completed_trade_count,
        suspension=suspension,
        created_at=user.created_at,
    )


async def create_user(
    work: UnitOfWork, profile: NewProfile, *, email: str | None, apple_subject: str | None = None
) -> User:
    await ensure_acceptable_text(profile.display_name)
    offset_north_km, offset_east_km = draw_offset_km(random.SystemRandom())
    user = User(
        email=email,
        apple_subject=apple_subject,
        display_name=profile.display_name,
        language=profile.language,
        birth_year=profile.birth_year,
        birthday_confirmed_year=age.get_calendar_year(work.now) if profile.birthday_passed else None,
        offset_north_km=offset_north_km,
        offset_east_km=offset_east_km,
        created_at=work.now,
    )
    if not age.has_reached_age(user, age.MINIMUM_AGE, work.now):
        raise UnderMinimumAgeError(f"birthYear gives an age under {age.MINIMUM_AGE}")
    await _set_home(work, user, profile.home)
    work.session.add(user)
    await work.session.flush()
    return user


async def update_profile(user: User, update: ProfileUpdate) -> None:
    if update.display_name is not None:
        await ensure_acceptable_text(update.display_name)
        user.display_name = update.display_name
    user.language = update.language or user.language


async def move_home(work: UnitOfWork, user: User, home: HomeInput) -> None:
    await work.session.refresh(user, with_for_update={"key_share": True})
    previous_cell_id = user.home_cell_id
    await _set_home(work, user, home)
    if user.home_cell_id != previous_cell_id:
        await consume_rate_limit(work, HOME_CHANGE_LIMIT, user.id)


def confirm_adulthood(work: UnitOfWork, user: User) -> None:
    year = age.get_calendar_year(work.now)
    if user.birth_year + age.ADULT_AGE != year:
        raise ConflictError(f"The user does not turn {age.ADULT_AGE} in {year}")
    user.birthday_confirmed_year = year


async def find_user_by_email(work: UnitOfWork, email: str) -> User | None:
    return await work.session.scalar(select(User).where(User.email == email.lower()))


async def set_role(work: UnitOfWork, email: str, role: Role) -> None:
    user = await find_user_by_email(work, email)
    if user is None:
        raise NotFoundError(f"No account has the email {email!r}; its owner must sign in once first")
    user.role = role


async def _set_home(work: UnitOfWork, user: User, home: HomeInput) -> None:
    if home.place is not None:
        place = await get_place(work, home.place)
        position = place.position
    elif home.position is not None and age.can_use_geolocation(user, work.now):
        position = snap_to_grid(home.position)
        place = await get_nearest_place(work, position)
    else:
        raise GeolocationNotAllowedError(f"home.position is refused under age {age.GEOLOCATION_AGE}")
    set_blurred_home(user, position)
    user.home_area_name, user.home_country = place.name, place.country
