import pytest
from sqlalchemy import select

from arrivage.restocks.models import RestockReport
from tests.factories.restocks import post_report


@pytest.fixture
def report_url(collector, online_store, etb):
    return lambda url: post_report(collector, online_store, etb, purchaseMode="in_stock", url=url)


@pytest.mark.parametrize(
    "url", ["https://cartes-express.example/etb?id=1", "https://shop.cartes-express.example/"]
)
async def test_https_url_on_verified_domain_is_shown(report_url, url):
    assert (await report_url(url)).json()["created"]["url"] == url


@pytest.mark.parametrize(
    "url",
    [
        "http://cartes-express.example/etb",
        "https://fakecartes-express.example/",
        "https://cartes-express.example.other.example/",
        "https://other.example/cartes-express.example",
        "https://other.example\\@cartes-express.example/",
        "https://c\u0430rtes-express.example/",
    ],
)
async def test_other_url_waits_for_moderator(report_url, fetch_all, url):
    assert (await report_url(url)).json()["created"]["url"] is None
    assert await fetch_all(select(RestockReport.url_status)) == ["pending"]


@pytest.mark.parametrize(
    "url", ["javascript:alert(1)", "etb", "https://cartes-express.example@other.example/"]
)
async def test_malformed_url_is_refused(report_url, url):
    assert (await report_url(url)).status_code == 422


async def test_url_is_hidden_once_store_loses_verification(report_url, online_store, save_rows, get_feed):
    await report_url("https://cartes-express.example/etb")
    online_store.url_verified = False
    await save_rows(online_store)

    assert (await get_feed())[0]["url"] is None


@pytest.mark.parametrize(
    ("url", "url_status", "is_shown"),
    [("https://other.example/", "approved", True), ("https://cartes-express.example/", "rejected", False)],
)
async def test_moderator_decision_prevails(online_store, save_report, get_feed, url, url_status, is_shown):
    await save_report(online_store, purchase_mode="in_stock", url=url, url_status=url_status)

    assert ((await get_feed())[0]["url"] == url) is is_shown
