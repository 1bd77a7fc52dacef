"""Client of the Sign in with Apple REST API."""

from datetime import timedelta
from typing import Any, TypeVar

import httpx2
import jwt
import structlog
from cryptography.fernet import InvalidToken
from pydantic import BaseModel, Field, ValidationError

from arrivage.core.crypto import create_cipher
from arrivage.core.errors import InvalidRequestError, UnavailableError
from arrivage.core.resources import Resources

ISSUER = "https://appleid.apple.com"
CLIENT_SECRET_LIFETIME = timedelta(minutes=5)
REQUEST_TIMEOUT_SECONDS = 10
REFRESH_TOKEN_KEY_PURPOSE = "apple-refresh-token"

ResponseT = TypeVar("ResponseT", bound=BaseModel)

logger = structlog.get_logger()


class InvalidAppleTokenError(InvalidRequestError):
    code = "apple_token_invalid"


class AppleUnavailableError(UnavailableError):
    code = "apple_unavailable"


class AppleClaims(BaseModel):
    sub: str
    exp: int
    nonce: str
    email: str | None = None
    # Apple sends a boolean or the string "true" or "false"; pydantic accepts both.
    email_verified: bool = False


class KeysResponse(BaseModel):
    keys: list[dict[str, Any]] = Field(min_length=1)


class TokenResponse(BaseModel):
    refresh_token: str


async def verify_identity_token(resources: Resources, identity_token: str) -> AppleClaims:
    client_id = _build_client_credentials(resources)["client_id"]
    response = await _send_request(resources, "GET", "/auth/keys")
    key_set = jwt.PyJWKSet(_parse_response(response, KeysResponse).keys)
    try:
        key = key_set[jwt.get_unverified_header(identity_token)["kid"]]
        # The expiry is checked below, against the injected clock.
        payload = jwt.decode(
            identity_token,
            key,
            ["RS256"],
            audience=client_id,
            issuer=ISSUER,
            options={"verify_exp": False, "verify_iat": False},
        )
        claims = AppleClaims.model_validate(payload)
    except (jwt.InvalidTokenError, KeyError, ValidationError) as error:
        raise InvalidAppleTokenError(f"identityToken is invalid: {type(error).__name__}") from error
    if claims.exp <= resources.clock().timestamp():
        raise InvalidAppleTokenError("identityToken has expired")
    return claims


async def exchange_authorization_code(resources: Resources, authorization_code: str) -> str:
    """Return the encrypted refresh token, which account deletion revokes."""
    form = _build_client_credentials(resources) | {
        "code": authorization_code,
        "grant_type": "authorization_code",
    }
    response = await _send_request(resources, "POST", "/auth/token", data=form)
    refresh_token = _parse_response(response, TokenResponse).refresh_token
    return (
        create_cipher(resources.settings, REFRESH_TOKEN_KEY_PURPOSE).encrypt(refresh_token.encode()).decode()
    )


async def revoke_refresh_token(resources: Resources, encrypted_refresh_token: str) -> None:
    """A failure is logged and not raised, because it must not block an account deletion."""
    try:
        token = create_cipher(resources.settings, REFRESH_TOKEN_KEY_PURPOSE).decrypt(encrypted_refresh_token)
        form = _build_client_credentials(resources) | {
            "token": token.decode(),
            "token_type_hint": "refresh_token",
        }
        await _send_request(resources, "POST", "/auth/revoke", data=form)
    except (AppleUnavailableError, InvalidAppleTokenError, InvalidToken) as error:
        logger.warning("apple_revocation_failed", error=type(error).__name__)


def _build_client_credentials(resources: Resources) -> dict[str, str]:
    settings = resources.settings
    if not (settings.apple_client_id and settings.apple_team_id and settings.apple_private_key):
        raise AppleUnavailableError("The APPLE_* settings are not configured", retry_after_seconds=3600)
    now = resources.clock()
    payload = {
        "iss": settings.apple_team_id,
        "sub": settings.apple_client_id,
        "aud": ISSUER,
        "iat": now,
        "exp": now + CLIENT_SECRET_LIFETIME,
    }
    private_key = jwt.Key.load(settings.apple_private_key.get_secret_value(), "ES256")
    client_secret = jwt.encode(payload, private_key, "ES256", headers={"kid": settings.apple_key_id})
    return {"client_id": settings.apple_client_id, "client_secret": client_secret}


async def _send_request(resources: Resources, method: str, path: str, **options: Any) -> httpx2.Response:
    url = resources.settings.apple_url + path
    try:
        response = await resources.http_client.request(
            method, url, timeout=REQUEST_TIMEOUT_SECONDS, **options
        )
        if response.status_code == httpx2.codes.BAD_REQUEST:
            # The body tells a used code (invalid_grant) from wrong APPLE_* settings (invalid_client).
            logger.warning("apple_request_refused", path=path, body=response.text[:100])
            raise InvalidAppleTokenError(f"Apple refused the request to {path}")
        return response.raise_for_status()
    except httpx2.HTTPError as error:
        raise AppleUnavailableError(
            f"The request to Apple's {path} failed", retry_after_seconds=10
        ) from error


def _parse_response(response: httpx2.Response, response_class: type[ResponseT]) -> ResponseT:
    try:
        return response_class.model_validate_json(response.content)
    except ValidationError as error:
        raise AppleUnavailableError(
            f"Apple's response to {response.url.path} is malformed", retry_after_seconds=10
        ) from error
