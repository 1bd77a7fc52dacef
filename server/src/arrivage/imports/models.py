from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from arrivage.core.database import Base


class ImportedFile(Base):
    """Lets the preview warn about a file that was imported before. The file itself is not kept."""

    __tablename__ = "imported_files"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True)
    content_hash: Mapped[bytes] = mapped_column(primary_key=True)
    imported_at: Mapped[datetime]
