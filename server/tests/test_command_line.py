import pytest

from arrivage.cli import main
from arrivage.core.runner import get_process_runtime
from tests.support.databases import build_database_url, create_temporary_database


@pytest.fixture
def get_error_message(monkeypatch, tmp_path):
    monkeypatch.chdir(tmp_path)
    monkeypatch.setattr(main, "configure_logging", lambda: None)

    def run_command(command, **environment):
        monkeypatch.setattr("sys.argv", ["arrivage", *command.split()])
        for name, value in environment.items():
            monkeypatch.setenv(name, value)
        with pytest.raises(SystemExit) as exit_info:
            main.run_command()
        return exit_info.value.code

    yield run_command
    get_process_runtime.cache_clear()


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("REDIS_URL", "REDIS_URL must start with redis://"),
        ("DATABASE_URL", "DATABASE_URL must start with postgresql://"),
        ("SMTP_PORT", "SMTP_PORT Input should be a valid integer"),
        ("TRUSTED_PROXIES", "expected a JSON list"),
    ],
)
def test_invalid_setting_is_named(get_error_message, name, expected):
    assert expected in get_error_message("migrate", **{name: "invalid"})


def test_missing_database_is_named(get_error_message):
    message = get_error_message("data load postcodes", DATABASE_URL=build_database_url("arrivage_missing"))

    assert 'database "arrivage_missing" does not exist' in message


def test_unmigrated_database_points_to_migrate(get_error_message):
    with create_temporary_database() as url:
        assert "arrivage migrate" in get_error_message(
            "users set-role a@example.com moderator", DATABASE_URL=url
        )
