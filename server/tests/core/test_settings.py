import pytest
from pydantic import ValidationError

from arrivage.core.settings import ConfigurationError, Settings


@pytest.mark.parametrize("secret_key", ["short", "a" * 64, "changethis-0123456789-0123456789-0123456789"])
def test_weak_secret_is_refused(secret_key):
    with pytest.raises(ValidationError, match="SECRET_KEY"):
        Settings(secret_key=secret_key)


def test_missing_secret_is_refused_on_use():
    with pytest.raises(ConfigurationError, match="SECRET_KEY"):
        Settings(secret_key=None).get_secret_key()


def test_plaintext_smtp_requires_loopback_host():
    with pytest.raises(ValidationError, match="loopback"):
        Settings(smtp_security="none", smtp_host="mail.example.com")


def test_production_has_no_default_database(monkeypatch):
    monkeypatch.delenv("DATABASE_URL", raising=False)

    with pytest.raises(ValidationError, match="DATABASE_URL"):
        Settings(environment="production")
