"""The test logins and the other fictional collectors. Their sign-in codes arrive in the SMTP sink."""

from datetime import timedelta
from typing import NamedTuple

from sqlalchemy import select

from arrivage.core.geo import offset_position
from arrivage.core.unit_of_work import UnitOfWork
from arrivage.users.models import Role, User
from arrivage.users.schemas import HomeInput, NewProfile
from arrivage.users.service import create_user
from dev.sample_data.cities import LYON


class SampleUser(NamedTuple):
    email: str
    display_name: str
    age: int
    km_north_of_lyon: float
    km_east_of_lyon: float
    role: Role = Role.COLLECTOR


ADULT = SampleUser("adult@example.com", "Alex", 31, 0, 0)
SECOND_ADULT = SampleUser("second-adult@example.com", "Camille", 27, -0.9, -1.3)
MINOR = SampleUser("minor@example.com", "Noé", 15, 0.8, 0.4)
MODERATOR = SampleUser("moderator@example.com", "Inès", 38, 1.2, 2.4, Role.MODERATOR)
OTHER_COLLECTORS = (
    SampleUser("yanis@example.com", "Yanis", 24, 0.3, 0.3),
    SampleUser("margaux@example.com", "Margaux", 29, -4, 3.5),
    SampleUser("theo@example.com", "Théo", 35, 2.5, -2),
    SampleUser("lina@example.com", "Lina", 22, -2.5, 0.5),
    SampleUser("baptiste@example.com", "Baptiste", 41, 5, 4),
    SampleUser("salome@example.com", "Salomé", 33, -6, -2),
    SampleUser("hugo@example.com", "Hugo", 26, 1, 7),
    SampleUser("maelle@example.com", "Maëlle", 30, 3, 1),
)


async def seed_users(work: UnitOfWork) -> None:
    for sample in (ADULT, SECOND_ADULT, MINOR, MODERATOR, *OTHER_COLLECTORS):
        position = offset_position(
            LYON.centre, north_km=sample.km_north_of_lyon, east_km=sample.km_east_of_lyon
        )
        profile = NewProfile(
            display_name=sample.display_name,
            birth_year=work.now.year - sample.age,
            home=HomeInput(position=position),
        )
        user = await create_user(work, profile, email=sample.email)
        user.role = sample.role
        user.created_at = work.now - timedelta(days=sample.age * 4)


async def get_sample_user(work: UnitOfWork, sample: SampleUser) -> User:
    return (await work.session.scalars(select(User).filter_by(email=sample.email))).one()
