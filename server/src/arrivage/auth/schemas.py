from typing import Annotated, Literal

from pydantic import AfterValidator, BaseModel, EmailStr, Field

from arrivage.core.events import Event
from arrivage.core.schemas import ApiModel, Language
from arrivage.users.schemas import NewProfile, Profile


def normalize_email(email: str) -> str:
    # A mail header would decode an RFC 2047 encoded word, and so name another recipient.
    if "=?" in email:
        raise ValueError("must not contain an encoded word")
    return email.lower()


Email = Annotated[EmailStr, AfterValidator(normalize_email)]
OpaqueToken = Annotated[str, Field(pattern=r"^[A-Za-z0-9._=-]+$", max_length=4000)]


class SignInCodeRequest(ApiModel):
    email: Email
    language: Language = Language.FR


class EmailSignInRequest(ApiModel):
    email: Email
    code: str = Field(pattern=r"^[0-9]{6}$")


class AppleNonceResponse(ApiModel):
    nonce: str


class AppleSignInRequest(ApiModel):
    identity_token: OpaqueToken
    authorization_code: OpaqueToken


class SignedIn(ApiModel):
    status: Literal["signed_in"] = "signed_in"
    token: str
    user: Profile


class RegistrationRequired(ApiModel):
    """The identity is verified and has no account yet."""

    status: Literal["registration_required"] = "registration_required"
    registration_token: str


class RegistrationRequest(NewProfile):
    registration_token: OpaqueToken


class VerifiedIdentity(BaseModel):
    email: str | None
    apple_subject: str | None = None
    encrypted_apple_refresh_token: str | None = None


class AuthMessage(BaseModel):
    type: Literal["auth"]
    token: OpaqueToken


class PingMessage(BaseModel):
    type: Literal["ping"]


class ReadyEvent(Event):
    type: Literal["ready"] = "ready"


class PongEvent(Event):
    type: Literal["pong"] = "pong"
