import pytest
from pydantic import ValidationError

from arrivage.core.errors import ApiError
from arrivage.core.geo import offset_position
from arrivage.core.unit_of_work import open_unit_of_work
from arrivage.stores.editing import create_pending_store, update_store
from arrivage.stores.schemas import NewStore, StoreChanges
from tests.factories.stores import build_online_store, build_store
from tests.factories.users import LYON, build_postcode


@pytest.fixture
def edit_store(resources, save_rows):
    async def _edit_store(store, **changes):
        await save_rows(store, build_postcode())
        async with open_unit_of_work(resources) as work:
            return await update_store(work, store.id, StoreChanges(**changes))

    return _edit_store


async def test_changed_url_loses_its_verification(edit_store):
    store = await edit_store(build_online_store(), url="other.example")

    assert (store.url, store.url_verified) == ("https://other.example/", False)


async def test_unchanged_url_keeps_its_verification(edit_store):
    store = build_online_store()

    assert (await edit_store(store, url=store.url)).url_verified


async def test_renamed_store_is_found_by_its_new_name(edit_store, collector):
    await edit_store(build_store(), name="Planète Cartes")

    assert len((await collector.get("/stores/search", params={"query": "planete"})).json()) == 1


async def test_edited_position_is_no_longer_approximate(edit_store, collector):
    store = await edit_store(build_store(), position=LYON)

    assert (await collector.get(f"/stores/{store.id}")).json()["positionApproximate"] is False


@pytest.fixture
def create_store(resources, save_rows):
    async def _create_store(position):
        await save_rows(build_postcode())
        new_store = NewStore(
            name="Pioche", kind="toy", country="FR", street="1 rue Neuve", postcode="69003", position=position
        )
        async with open_unit_of_work(resources) as work:
            store = await create_pending_store(work, new_store)
            return await update_store(work, store.id, StoreChanges(status="active"))

    return _create_store


async def test_new_store_keeps_its_given_position(create_store, collector):
    position = offset_position(LYON, north_km=29, east_km=0)
    store = await create_store(position)

    detail = (await collector.get(f"/stores/{store.id}")).json()

    assert (detail["lat"], detail["positionApproximate"]) == (position.lat, False)


async def test_position_over_30_km_from_postcode_is_refused(create_store):
    with pytest.raises(ApiError) as refusal:
        await create_store(offset_position(LYON, north_km=31, east_km=0))

    assert refusal.value.code == "store_position_too_far"


@pytest.mark.parametrize(
    ("build", "changes", "expected_code"),
    [
        (build_store, {"kind": "online"}, "online_store_mismatch"),
        (build_online_store, {"kind": "toy"}, "online_store_mismatch"),
        (build_online_store, {"verified_public": True}, "online_store_mismatch"),
        (build_online_store, {"url": None}, "store_link_required"),
        (build_store, {"url_verified": True}, "store_link_required"),
        (build_store, {"position": {"lat": LYON.lng, "lng": LYON.lat}}, "position_not_covered"),
        (build_store, {"status": "pending"}, "invalid_request"),
    ],
)
async def test_inconsistent_change_is_refused(edit_store, build, changes, expected_code):
    with pytest.raises(ApiError) as refusal:
        await edit_store(build(), **changes)

    assert refusal.value.code == expected_code


@pytest.mark.parametrize(
    "url",
    ["http://a.example", "javascript:alert(1)", "https://a.example@b.example", "boutique", "a b.example"],
)
def test_unsafe_or_malformed_url_is_refused(url):
    with pytest.raises(ValidationError):
        StoreChanges(url=url)
