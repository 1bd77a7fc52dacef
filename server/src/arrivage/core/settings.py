from pathlib import Path
from typing import Literal, Self

from cryptography.hazmat.primitives.serialization import load_pem_private_key
from pydantic import Field, SecretStr, ValidationInfo, field_validator, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

SERVER_DIRECTORY = Path(__file__).parents[3]
ROOT_DIRECTORY = SERVER_DIRECTORY.parent
LOOPBACK_HOSTS = {"localhost", "127.0.0.1", "::1"}
MIN_SECRET_LENGTH = 32
MIN_SECRET_DISTINCT_CHARACTERS = 10
PLACEHOLDER_MARKERS = ("change", "example", "placeholder", "secret")
REQUIRED_IN_PRODUCTION = (
    "database_url",
    "redis_url",
    "public_url",
    "media_directory",
    "smtp_host",
    "mail_from",
    "contact_email",
)
APPLE_SETTING_NAMES = ("apple_client_id", "apple_team_id", "apple_key_id", "apple_private_key")
SCHEMES_BY_SETTING = {
    "database_url": ("postgresql://", "postgres://"),
    "redis_url": ("redis://", "rediss://"),
    "public_url": ("https://", "http://"),
}


class ConfigurationError(Exception):
    pass


class Settings(BaseSettings):
    """Each field is read from the environment variable of the same name in upper case, or from `.env`."""

    model_config = SettingsConfigDict(
        # The file is shared with the app's tools, whose variables are ignored here.
        env_file=ROOT_DIRECTORY / ".env",
        extra="ignore",
        env_ignore_empty=True,
        hide_input_in_errors=True,
    )

    environment: Literal["development", "production"] = "development"
    secret_key: SecretStr | None = None

    database_url: str = "postgresql://localhost/arrivage"
    # The dispatch of an online report uses three connections at once.
    database_pool_size: int = Field(10, ge=3)
    redis_url: str = "redis://localhost:6379/0"
    redis_prefix: str = "arrivage"
    media_directory: Path = SERVER_DIRECTORY / "var" / "media"

    public_url: str = "http://localhost:8000"
    cors_origins: list[str] = []
    trusted_proxies: list[str] = []
    metrics_token: SecretStr | None = None
    contact_email: str = "contact@example.com"
    sign_in_codes_per_address_per_hour: int = Field(30, ge=1)

    smtp_host: str = "localhost"
    smtp_port: int = 587
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    mail_from: str = "Arrivage <no-reply@example.com>"

    apple_url: str = "https://appleid.apple.com"
    apple_client_id: str | None = None
    apple_team_id: str | None = None
    apple_key_id: str | None = None
    apple_private_key: SecretStr | None = None

    geonames_url: str = "https://download.geonames.org/export/zip"
    overpass_url: str = "https://overpass-api.de/api/interpreter"
    tcgdex_url: str = "https://api.tcgdex.net/v2"
    cardmarket_url: str = "https://downloads.s3.cardmarket.com/productCatalog"

    @field_validator(*SCHEMES_BY_SETTING)
    @classmethod
    def normalize_url(cls, url: str, info: ValidationInfo) -> str:
        schemes = SCHEMES_BY_SETTING[str(info.field_name)]
        if not url.startswith(schemes):
            raise ValueError(f"must start with {' or '.join(schemes)}")
        return url.rstrip("/") if info.field_name == "public_url" else url

    @field_validator("media_directory")
    @classmethod
    def resolve_directory(cls, directory: Path) -> Path:
        """Every process must find the same files, whatever its working directory."""
        return ROOT_DIRECTORY / directory

    @field_validator("apple_private_key")
    @classmethod
    def reject_unreadable_key(cls, private_key: SecretStr | None) -> SecretStr | None:
        if private_key is not None:
            try:
                load_pem_private_key(private_key.get_secret_value().encode(), password=None)
            except (ValueError, TypeError) as error:
                raise ValueError("must be the PEM text of the .p8 file") from error
        return private_key

    @field_validator("secret_key")
    @classmethod
    def reject_weak_secret(cls, secret_key: SecretStr | None) -> SecretStr | None:
        if secret_key is None:
            return None
        value = secret_key.get_secret_value()
        if (
            len(value) < MIN_SECRET_LENGTH
            or len(set(value)) < MIN_SECRET_DISTINCT_CHARACTERS
            or any(marker in value.lower() for marker in PLACEHOLDER_MARKERS)
        ):
            raise ValueError("is short or a placeholder; generate one with `openssl rand -hex 32`")
        return secret_key

    @model_validator(mode="after")
    def reject_unsafe_combinations(self) -> Self:
        if self.smtp_security == "none" and self.smtp_host not in LOOPBACK_HOSTS:
            raise ValueError(f"SMTP_SECURITY=none requires a loopback SMTP_HOST, got {self.smtp_host!r}")
        missing_names = [name.upper() for name in APPLE_SETTING_NAMES if getattr(self, name) is None]
        if 0 < len(missing_names) < len(APPLE_SETTING_NAMES):
            raise ValueError(f"Sign in with Apple also requires {', '.join(missing_names)}")
        missing_names = [name.upper() for name in REQUIRED_IN_PRODUCTION if name not in self.model_fields_set]
        if self.environment == "production" and missing_names:
            raise ValueError(f"ENVIRONMENT=production requires {', '.join(missing_names)}")
        return self

    def get_secret_key(self) -> str:
        """The API and the workers need the key; the data commands run without it."""
        if self.secret_key is None:
            raise ConfigurationError("SECRET_KEY is not set; generate one with `openssl rand -hex 32`")
        return self.secret_key.get_secret_value()
