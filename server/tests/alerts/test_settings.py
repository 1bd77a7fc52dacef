import pytest

from tests.factories.alerts import DEFAULT_SETTINGS, put_settings


async def test_new_user_has_defaults(collector):
    assert (await collector.get("/me/alert-settings")).json() == DEFAULT_SETTINGS


async def test_saved_settings_are_returned(collector):
    fields = {"radiusKm": 50, "productTypes": ["etb"], "quietHours": {"start": "00:00", "end": "07:30"}}

    await put_settings(collector, **fields)

    assert (await collector.get("/me/alert-settings")).json() == DEFAULT_SETTINGS | fields


@pytest.mark.parametrize(
    "fields",
    [
        {"radiusKm": 0},
        {"radiusKm": 51},
        {"productTypes": ["plush"]},
        {"quietHours": {"start": "24:00", "end": "07:00"}},
        {"quietHours": {"start": "07:00", "end": "07:00"}},
    ],
)
async def test_invalid_settings_are_refused(collector, fields):
    assert (await put_settings(collector, **fields)).status_code == 422


async def test_emails_require_address(create_client):
    apple_user = await create_client(email=None, apple_subject="apple-user")

    assert (await put_settings(apple_user, emailEnabled=True)).json()["code"] == "email_address_missing"
