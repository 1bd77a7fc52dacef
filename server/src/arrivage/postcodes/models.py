from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from arrivage.core.database import Base
from arrivage.core.schemas import Country


class Postcode(Base):
    """One place served by a postcode. A rural postcode serves several."""

    __tablename__ = "postcodes"
    __table_args__ = (Index(None, "lat", "lng"),)

    country: Mapped[Country] = mapped_column(primary_key=True)
    code: Mapped[str] = mapped_column(primary_key=True)
    place_name: Mapped[str] = mapped_column(primary_key=True)
    lat: Mapped[float]
    lng: Mapped[float]
