import re

import pytest
from pydantic import ValidationError

from arrivage.core.settings import ROOT_DIRECTORY, ConfigurationError, Settings


@pytest.mark.parametrize("secret_key", ["short", "a" * 64, "changethis-0123456789-0123456789-0123456789"])
def test_weak_secret_is_refused(secret_key):
    with pytest.raises(ValidationError, match="placeholder"):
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
        Settings(_env_file=None, environment="production")


def test_env_file_may_hold_variables_of_other_tools(tmp_path):
    (tmp_path / ".env").write_text("EXPO_PORT=8082\nCONTACT_EMAIL=team@example.com\n")

    assert Settings(_env_file=tmp_path / ".env").contact_email == "team@example.com"


def test_relative_media_directory_ignores_working_directory(tmp_path, monkeypatch):
    monkeypatch.chdir(tmp_path)

    assert Settings(media_directory="media").media_directory == ROOT_DIRECTORY / "media"


def test_public_url_loses_trailing_slash():
    assert Settings(public_url="https://api.example.com/").public_url == "https://api.example.com"


def test_incomplete_apple_settings_are_refused():
    with pytest.raises(ValidationError, match="APPLE_TEAM_ID"):
        Settings(_env_file=None, apple_client_id="com.example.arrivage")


def test_unreadable_apple_key_is_refused():
    with pytest.raises(ValidationError, match="PEM"):
        Settings(apple_private_key="AuthKey.p8")


def test_env_example_lists_every_setting():
    listed_names = re.findall(r"^# ([A-Z_]+)=", (ROOT_DIRECTORY / ".env.example").read_text(), re.MULTILINE)

    assert {name.upper() for name in Settings.model_fields} - set(listed_names) == set()
