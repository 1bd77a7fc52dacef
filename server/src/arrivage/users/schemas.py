import unicodedata
from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints, model_validator

from arrivage.core.geo import Position
from arrivage.core.schemas import ApiModel, Country, Language
from arrivage.postcodes.schemas import PlaceReference
from arrivage.users.models import Role

ZERO_WIDTH_JOINER = "\u200d"
# Unicode classes them as letters, but they are blank.
HANGUL_FILLERS = "\u115f\u1160\u3164\uffa0"


def clean_display_name(name: str) -> str:
    name = " ".join(unicodedata.normalize("NFC", name).split())
    # The joiner is part of emoji; other control and format characters hide or reverse text.
    if any(
        unicodedata.category(character) in ("Cc", "Cf") for character in name.replace(ZERO_WIDTH_JOINER, "")
    ):
        raise ValueError("must not contain control characters")
    if not any(character.isalnum() and character not in HANGUL_FILLERS for character in name):
        raise ValueError("must contain a letter or a digit")
    return name


DisplayName = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=2, max_length=30),
    AfterValidator(clean_display_name),
]


class HomeInput(ApiModel):
    """Either the position that the device snapped to the grid, or a place of a postcode."""

    position: Position | None = None
    place: PlaceReference | None = None

    @model_validator(mode="after")
    def require_one_source(self) -> Self:
        if (self.position is None) == (self.place is None):
            raise ValueError("exactly one of position and place is required")
        return self


class NewProfile(ApiModel):
    display_name: DisplayName
    birth_year: int = Field(ge=1900, le=2200)
    birthday_passed: bool = Field(False, description="Whether this year's birthday has passed.")
    home: HomeInput
    language: Language = Language.FR


class ProfileUpdate(ApiModel):
    display_name: DisplayName | None = None
    language: Language | None = None


class HomeArea(ApiModel):
    name: str
    country: Country
    position: Position


class Suspension(ApiModel):
    suspended_at: datetime
    reason: str | None


class Profile(ApiModel):
    """The caller's own account. It is never returned to another user."""

    id: UUID
    display_name: str
    email: str | None
    language: Language
    role: Role
    is_minor: bool
    can_confirm_adulthood: bool
    can_use_geolocation: bool
    home: HomeArea
    alert_radius_km: int
    completed_trade_count: int
    suspension: Suspension | None
    created_at: datetime
