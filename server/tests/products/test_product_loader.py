from datetime import date
from decimal import Decimal

import pytest
from sqlalchemy import select

from arrivage.core.errors import DataSourceError
from arrivage.core.unit_of_work import open_unit_of_work
from arrivage.products.editing import create_product, update_product
from arrivage.products.loader import load_products
from arrivage.products.models import Product
from arrivage.products.schemas import NewProduct, ProductChanges

PRODUCTS = select(Product).order_by(Product.name)


@pytest.fixture
def load_csv(resources, tmp_path, fetch_all):
    async def _load_csv(text, encoding="utf-8", subtype_prices=None):
        directory = tmp_path / "sealed"
        directory.mkdir(exist_ok=True)
        (directory / "products.csv").write_bytes(text.encode(encoding))
        if subtype_prices:
            (directory / "rrp_by_type.csv").write_text(subtype_prices)
        await load_products(resources, tmp_path)
        return await fetch_all(PRODUCTS)

    return _load_csv


async def test_second_load_of_the_shipped_list_changes_nothing(resources, fetch_all):
    await load_products(resources, None)
    product_count = len(await fetch_all(PRODUCTS))

    assert (
        await load_products(resources, None) == f"0 added, 0 updated, {product_count} unchanged, 0 unlisted"
    )


async def test_shipped_list_reaches_the_catalogue_newest_first(resources, collector):
    await load_products(resources, None)

    release_dates = [product["releaseDate"] or "" for product in (await collector.get("/products")).json()]

    assert len(release_dates) > 100
    assert release_dates == sorted(release_dates, reverse=True)


@pytest.mark.parametrize(
    ("cells", "expected_rrp", "is_estimate"),
    [
        ("etb,49.99,recommended", Decimal("49.99"), False),
        ("etb,49.99,", Decimal("49.99"), False),
        ("etb,59.99,observed", Decimal("59.99"), True),
        ("etb,,", Decimal("55.99"), True),
        ("tin,,", None, False),
        (",,", None, False),
    ],
)
async def test_rrp_falls_back_only_on_a_recommended_subtype_price(load_csv, cells, expected_rrp, is_estimate):
    (product,) = await load_csv(
        f"name,type,subtype,rrp_eur,price_kind\nA,box,{cells}\n",
        subtype_prices="subtype,price_eur,price_kind\netb,55.99,recommended\netb,70,observed\ntin,28,observed\n",
    )

    assert (product.rrp_eur, product.rrp_estimated) == (expected_rrp, is_estimate)


@pytest.mark.parametrize(("encoding", "delimiter"), [("utf-8-sig", ";"), ("cp1252", ";"), ("utf-16", "\t")])
async def test_csv_loads_as_a_french_spreadsheet_saves_it(load_csv, encoding, delimiter):
    rows = [
        ["Name", "Type", "RRP EUR", "EAN", "Release date"],
        ["Coffret d’élite", "ETB", "1\u00a0055,90 €", "196214143913", "06/11/2026"],
        ["", "", "", "", ""],
    ]

    (product,) = await load_csv("".join(delimiter.join(row) + "\r\n" for row in rows), encoding)

    assert (product.name, product.type, product.rrp_eur) == ("Coffret d’élite", "etb", Decimal("1055.90"))
    assert (product.ean, product.release_date) == ("0196214143913", date(2026, 11, 6))


async def test_set_id_gives_the_name_and_release_date(load_csv):
    (product,) = await load_csv("name,type,set\nA,etb,sv08.5\n")

    assert (product.set_name, product.release_date) == ("Évolutions Prismatiques", date(2025, 1, 17))


@pytest.mark.parametrize(
    ("text", "expected_message"),
    [
        ("name,type\nA,etb\nB,tin\n", "row 3, column type"),
        ("nom,type\nA,etb\n", "row 2, column name"),
        ("name,type,rrp_eur\nA,etb,0.10\n", "row 2, column rrp_eur"),
        ("name,type,rrp_eur\nA,etb,55,99\n", "row 2: more cells"),
        ("name;type;ean\nA;etb;1,96214E+11\n", "format its column as text"),
        ("name,type,ean\nA,etb,0196214143914\n", "check digit"),
        ("name,type\nA,etb\na,box\n", "two different rows"),
        ("", "has no rows"),
    ],
)
async def test_bad_csv_is_explained_and_loads_nothing(load_csv, fetch_all, text, expected_message):
    with pytest.raises(DataSourceError, match=expected_message):
        await load_csv(text)

    assert await fetch_all(PRODUCTS) == []


async def test_reload_keeps_a_moderators_rrp(load_csv, resources):
    (product,) = await load_csv("name,type,subtype\nA,etb,etb\n")
    async with open_unit_of_work(resources) as work:
        await update_product(work, product.id, ProductChanges(rrp_eur=Decimal(50)))

    (product,) = await load_csv("name,type,subtype\nA,box,etb\n")

    assert (product.rrp_eur, product.rrp_estimated, product.type) == (50, False, "box")


async def test_renamed_product_is_recognised_by_its_ean(load_csv):
    (product,) = await load_csv("name,type,ean\nOld,etb,0196214143913\n")

    products = await load_csv("name,type,ean\nNew,etb,0196214143913\n")

    assert [(row.id, row.name, row.listed) for row in products] == [(product.id, "New", True)]


async def test_product_that_left_the_list_leaves_the_catalogue(load_csv, collector):
    await load_csv("name,type\nA,etb\nB,etb\n")

    await load_csv("name,type\nA,etb\n")

    assert [product["name"] for product in (await collector.get("/products")).json()] == ["A"]


async def test_moderators_products_are_neither_unlisted_nor_duplicated(load_csv, resources):
    async with open_unit_of_work(resources) as work:
        for name in ("A", "B"):
            await create_product(work, NewProduct(name=name, type="etb"))

    products = await load_csv("name,type\nA,etb\n")

    assert [(product.name, product.listed) for product in products] == [("A", True), ("B", True)]
