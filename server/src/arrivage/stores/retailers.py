from pathlib import Path
from urllib.parse import urlsplit

from pydantic import BaseModel, field_validator

from arrivage.core.edited_fields import SingleLineText
from arrivage.core.operator_csv import read_operator_csv
from arrivage.core.schemas import Country
from arrivage.stores.schemas import StoreUrl

SHIPPED_LIST_PATH = Path(__file__).with_name("online_retailers.csv")


class Retailer(BaseModel):
    name: SingleLineText
    domain: StoreUrl
    country: Country | None = None

    @field_validator("country", mode="before")
    @classmethod
    def convert_to_upper_case(cls, country: str) -> str:
        return country.upper()

    @property
    def host(self) -> str:
        return (urlsplit(self.domain).hostname or "").removeprefix("www.")

    def get_country(self) -> Country:
        top_level_domain = self.host.rpartition(".")[2].upper()
        return self.country or Country.__members__.get(top_level_domain, Country.FR)


def read_retailers(source_directory: Path | None) -> list[Retailer]:
    """The operator's list when `source_directory` has one, or else the shipped list."""
    path = source_directory / "stores" / SHIPPED_LIST_PATH.name if source_directory else SHIPPED_LIST_PATH
    return read_operator_csv(path if path.exists() else SHIPPED_LIST_PATH, Retailer)
