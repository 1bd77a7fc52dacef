"""Age from the birth year. In the year of a threshold, the lower age applies until the user confirms."""

from datetime import datetime

from sqlalchemy import ColumnElement, and_, or_

from arrivage.core.clock import PARIS
from arrivage.users.models import User

MINIMUM_AGE = 13
GEOLOCATION_AGE = 15
ADULT_AGE = 18


def get_calendar_year(now: datetime) -> int:
    return now.astimezone(PARIS).year


def has_reached_age(user: User, age: int, now: datetime) -> bool:
    year = get_calendar_year(now)
    birthday_year = user.birth_year + age
    return birthday_year < year or birthday_year == year == user.birthday_confirmed_year


def is_minor(user: User, now: datetime) -> bool:
    return not has_reached_age(user, ADULT_AGE, now)


def can_confirm_adulthood(user: User, now: datetime) -> bool:
    return is_minor(user, now) and user.birth_year + ADULT_AGE == get_calendar_year(now)


def can_use_geolocation(user: User, now: datetime) -> bool:
    return user.birth_year + GEOLOCATION_AGE <= get_calendar_year(now)


def build_adult_condition(now: datetime) -> ColumnElement[bool]:
    """The SQL form of `not is_minor`."""
    year = get_calendar_year(now)
    return or_(
        User.birth_year < year - ADULT_AGE,
        and_(User.birth_year == year - ADULT_AGE, User.birthday_confirmed_year == year),
    )
