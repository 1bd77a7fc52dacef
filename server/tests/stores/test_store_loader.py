import gzip
import json

import pytest
from fastapi import FastAPI, Request
from sqlalchemy import select

from arrivage.core.errors import DataSourceError
from arrivage.core.unit_of_work import open_unit_of_work
from arrivage.stores.editing import update_store
from arrivage.stores.loader import load_stores
from arrivage.stores.models import Store
from arrivage.stores.schemas import StoreChanges
from tests.factories.users import LYON, build_postcode
from tests.support.servers import serve_app

PHYSICAL_STORES = select(Store).where(Store.kind != "online").order_by(Store.name)
ONLINE_STORES = select(Store).filter_by(kind="online", status="active")


def build_node(osm_id=1, lat=LYON.lat, lon=LYON.lng, tags=None, **simple_tags):
    all_tags = {"shop": "toys", "name": "Toupie"} | simple_tags | (tags or {})
    return {"type": "node", "id": osm_id, "lat": lat, "lon": lon, "tags": all_tags}


def build_feature(name):
    return {"properties": {"name": name}, "geometry": {"type": "Point", "coordinates": [LYON.lng, LYON.lat]}}


@pytest.fixture
def load_file(resources, tmp_path, fetch_all):
    """Load a directory that holds only this file, and return the physical stores."""

    async def _load_file(file_name, content):
        directory = tmp_path / file_name / "stores"
        directory.mkdir(parents=True, exist_ok=True)
        (directory / file_name).write_bytes(
            content if isinstance(content, bytes) else json.dumps(content).encode()
        )
        await load_stores(resources, directory.parent)
        return await fetch_all(PHYSICAL_STORES)

    return _load_file


@pytest.fixture
def load_elements(load_file):
    return lambda *elements, country="fr": load_file(
        f"stores_{country}.overpass.json", {"elements": elements}
    )


@pytest.fixture
def edit_store(resources):
    async def _edit_store(store, **changes):
        async with open_unit_of_work(resources) as work:
            await update_store(work, store.id, StoreChanges(**changes))

    return _edit_store


async def test_shop_types_are_classified(load_elements):
    shop_types = ["books", "department_store", "games", "gift;toys", "supermarket"]

    stores = await load_elements(*(build_node(shop, shop=shop, name=shop) for shop in shop_types))

    assert [store.kind for store in stores] == [
        "specialist",
        "supermarket",
        "specialist",
        "toy",
        "supermarket",
    ]


async def test_drive_depots_are_dropped(load_elements):
    names = ["E.Leclerc DRIVE", "Chronodrive", "Collect&Go", "Le Collectionneur"]

    stores = await load_elements(
        *(build_node(name, name=name) for name in names), build_node(drive_through="only")
    )

    assert [store.name for store in stores] == ["Le Collectionneur"]


async def test_unnamed_shop_takes_its_brand_or_is_dropped(load_elements):
    stores = await load_elements(build_node(1, name="", brand="Coop"), build_node(2, name=" "))

    assert [store.name for store in stores] == ["Coop"]


async def test_overseas_shop_and_fuel_station_are_dropped(load_elements):
    assert await load_elements(build_node(1, lat=-20.9, lon=55.5), build_node(2, shop="fuel")) == []


async def test_building_is_placed_at_its_centre(load_elements):
    way = {"type": "way", "id": 1, "center": {"lat": 45.5, "lon": 4.5}, "tags": build_node()["tags"]}

    (store,) = await load_elements(way)

    assert (store.lat, store.lng) == (45.5, 4.5)


@pytest.mark.parametrize(
    ("country", "tags", "expected_address"),
    [
        (
            "fr",
            {"housenumber": "3", "street": "Rue Neuve", "postcode": "69002", "city": "Lyon"},
            "3 Rue Neuve, 69002 Lyon",
        ),
        ("ch", {"housenumber": "3", "street": "Rue Neuve", "city": "Genève"}, "Rue Neuve 3, Genève"),
        ("fr", {}, "Lyon 3e"),
        ("fr", {"city": "Lyon"}, "Lyon 3e"),
        ("fr", {"city": "Bron", "housenumber": "3"}, "Bron"),
    ],
)
async def test_address_is_completed_from_the_nearest_place(
    load_elements, save_rows, country, tags, expected_address
):
    await save_rows(build_postcode())
    node = build_node(tags={f"addr:{key}": value for key, value in tags.items()})

    (store,) = await load_elements(node, country=country)

    assert store.address == expected_address


async def test_country_comes_from_the_nearest_place_when_the_file_names_none(load_file, save_rows):
    await save_rows(build_postcode(country="LU"))

    (store,) = await load_file("export.overpass.json", {"elements": [build_node()]})

    assert store.country == "LU"


async def test_website_is_loaded_unverified(load_elements):
    (store,) = await load_elements(build_node(website="http://WWW.toupie.example"))

    assert (store.url, store.url_verified) == ("https://www.toupie.example/", False)


async def test_features_without_ids_load_once(load_file):
    content = gzip.compress(json.dumps({"features": [build_feature("Okay"), build_feature("Spar")]}).encode())
    first_stores = await load_file("supermarkets_be.geojson.gz", content)

    stores = await load_file("supermarkets_be.geojson.gz", content)

    assert [(store.id, store.kind, store.country) for store in stores] == [
        (store.id, "supermarket", "BE") for store in first_stores
    ]


async def test_store_keeps_its_id_when_it_gains_an_osm_id(load_file, load_elements):
    (store,) = await load_file("supermarkets_be.geojson", {"features": [build_feature("Okay")]})

    stores = await load_elements(
        build_node(name="OKay", shop="supermarket", lat=LYON.lat + 0.0003), country="be"
    )

    assert [(row.id, row.source_key) for row in stores] == [(store.id, "osm:node/1")]


async def test_reload_keeps_edited_fields_and_updates_the_others(load_elements, edit_store):
    (store,) = await load_elements(build_node())
    await edit_store(store, name="Toupie & Cie", status="closed", verified_public=True)

    (store,) = await load_elements(build_node(name="Toupies", shop="games"))

    assert (store.name, store.status, store.verified_public) == ("Toupie & Cie", "closed", True)
    assert store.kind == "specialist"


async def test_reload_cannot_replace_a_verified_link(load_elements, edit_store):
    (store,) = await load_elements(build_node(website="https://toupie.example"))
    await edit_store(store, url_verified=True)

    (store,) = await load_elements(build_node(website="https://other.example"))

    assert store.url == "https://toupie.example/"


async def test_store_that_left_the_source_is_closed(load_elements):
    await load_elements(build_node(1, name="A"), build_node(2, name="B"))

    stores = await load_elements(build_node(1, name="A"))

    assert [store.status for store in stores] == ["active", "closed"]


async def test_loading_one_country_closes_nothing_in_another(load_elements):
    await load_elements(build_node(1, name="A"))

    stores = await load_elements(build_node(2, name="B"), country="be")

    assert [store.status for store in stores] == ["active", "active"]


@pytest.mark.parametrize(
    ("file_name", "content", "expected_message"),
    [
        ("a.overpass.json", {"remark": "timed out", "elements": [build_node()]}, "partial Overpass result"),
        ("a.overpass.json", b"<html>", "not Overpass JSON"),
        ("a.overpass.json", {"elements": [{"type": "way", "id": 1}]}, "not Overpass JSON"),
        ("a.overpass.json", {"elements": []}, "has no store"),
        ("a.geojson.gz", gzip.compress(b"{}", mtime=0)[:12], "not a valid gzip"),
        ("notes.txt", b"", r"has no \*.overpass.json"),
        ("online_retailers.csv", b"name,domain\nShop,http://a.example\n", "row 2, column domain"),
    ],
)
async def test_bad_source_is_named_and_loads_nothing(
    load_file, fetch_all, file_name, content, expected_message
):
    with pytest.raises(DataSourceError, match=expected_message):
        await load_file(file_name, content)

    assert await fetch_all(select(Store)) == []


async def test_shipped_retailers_load_as_verified(load_elements, fetch_all):
    await load_elements(build_node())

    assert {store.url_verified for store in await fetch_all(ONLINE_STORES)} == {True}


async def test_operator_list_replaces_the_shipped_retailers(load_elements, load_file, fetch_all):
    await load_elements(build_node())

    await load_file("online_retailers.csv", "Name;Domain\r\nCartes d’Or;www.cartes.ch\r\n".encode("cp1252"))

    assert [(store.name, store.country) for store in await fetch_all(ONLINE_STORES)] == [
        ("Cartes d’Or", "CH")
    ]


async def test_overpass_is_queried_once_per_country(resources, fetch_all):
    overpass = FastAPI()

    @overpass.post("/interpreter")
    async def answer_query(request: Request):
        country = str((await request.form())["data"]).partition('"ISO3166-1"="')[2][:2]
        return {"elements": [build_node(country, name=country)]}

    async with serve_app(overpass) as address:
        resources.settings.overpass_url = f"http://{address}/interpreter"
        await load_stores(resources, None)

    assert {store.name: store.country for store in await fetch_all(PHYSICAL_STORES)} == {
        code: code for code in ("BE", "CH", "FR", "LU")
    }
