from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from arrivage.core.database import Base


class SignInCode(Base):
    """The latest code of an address. Only keyed hashes are stored, of the address too."""

    __tablename__ = "sign_in_codes"

    email_hash: Mapped[bytes] = mapped_column(primary_key=True)
    code_hash: Mapped[bytes]
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]


class AppleNonce(Base):
    __tablename__ = "apple_nonces"

    value: Mapped[str] = mapped_column(primary_key=True)
    expires_at: Mapped[datetime]


class RegistrationBan(Base):
    """The keyed hash of an email address or Apple subject whose account was deleted while suspended."""

    __tablename__ = "registration_bans"

    identity_hash: Mapped[bytes] = mapped_column(primary_key=True)
    expires_at: Mapped[datetime]
