import csv
import io
import json
from decimal import Decimal

import pytest
from sqlalchemy import func, select

from arrivage.binder.models import MAX_QUANTITY, BinderItem, WantItem
from arrivage.imports.commands import compute_preview
from tests.factories.binder import build_binder_item, build_want_item
from tests.factories.cards import build_card
from tests.factories.catalogue import build_catalogue_rows
from tests.support.import_files import GENERIC_HEADER

PIKACHU_LINE = "151;025/165;Pikachu;1"
UNKNOWN_LINE = "Unknown Set;025;Pikachu;3"
PIKACHU = build_card("025")


@pytest.fixture(autouse=True)
async def catalogue(save_rows):
    sets, cards = build_catalogue_rows()
    await save_rows(*sets, *cards)


@pytest.fixture(autouse=True)
def worker(job_queue):
    job_queue.is_eager = True


def build_file(*lines, header=GENERIC_HEADER):
    return "\n".join([header, *lines]).encode()


async def post_preview(client, content):
    return await client.post("/imports/preview", files={"file": content})


async def post_import(client, content, headers=None, **options):
    data = {"options": json.dumps({"language": "fr"} | options)}
    return await client.post("/imports", files={"file": content}, data=data, headers=headers)


@pytest.fixture
def fetch_quantities(fetch_all):
    async def _fetch_quantities():
        return {item.card_id: item.quantity for item in await fetch_all(select(BinderItem))}

    return _fetch_quantities


async def test_preview_describes_its_cards(collector):
    preview = (await post_preview(collector, build_file(PIKACHU_LINE))).json()

    assert [(card["id"], card["nameFr"]) for card in preview["cards"]] == [("sv03.5-025", "Pikachu")]


async def test_preview_leaves_the_binder_unchanged(collector, fetch_quantities):
    (await post_preview(collector, build_file(PIKACHU_LINE))).raise_for_status()

    assert await fetch_quantities() == {}


async def test_command_gives_the_preview_of_the_api(collector, resources):
    content = build_file(PIKACHU_LINE, UNKNOWN_LINE)

    preview = await compute_preview(resources, content)

    assert json.loads(preview.model_dump_json()) == (await post_preview(collector, content)).json()


async def test_number_notations_merge_into_one_item(collector, fetch_all):
    lines = [f"Mascarade Crépusculaire;{number};Poissirène;1" for number in ("44", "044", "044/167")]

    await post_import(collector, build_file(*lines))

    assert await fetch_all(select(BinderItem.quantity)) == [3]


async def test_second_import_merges_quantities(collector, fetch_quantities):
    for key in ("first-import", "second-import"):
        await post_import(collector, build_file(PIKACHU_LINE), {"Idempotency-Key": key})

    assert await fetch_quantities() == {"sv03.5-025": 2}


async def test_replayed_import_adds_nothing(collector, fetch_quantities):
    for _ in range(2):
        await post_import(collector, build_file(PIKACHU_LINE), {"Idempotency-Key": "first-import"})

    assert await fetch_quantities() == {"sv03.5-025": 1}


async def test_only_the_user_who_imported_a_file_is_warned(collector, create_client):
    await post_import(collector, build_file(PIKACHU_LINE))
    saved_again = build_file(PIKACHU_LINE).decode().replace("\n", "\r\n").encode("utf-16")

    assert (await post_preview(collector, saved_again)).json()["previouslyImportedAt"] is not None
    assert (await post_preview(await create_client(), saved_again)).json()["previouslyImportedAt"] is None


async def test_failing_row_rolls_back_the_whole_import(collector, fetch_quantities):
    content = build_file("151;1;Bulbizarre;1", PIKACHU_LINE, f"151;25;Pikachu;{MAX_QUANTITY}")

    response = await post_import(collector, content)

    assert response.json()["code"] == "binder_quantity_limit"
    assert await fetch_quantities() == {}


async def test_file_without_a_language_needs_one(collector):
    content = build_file(PIKACHU_LINE)

    assert (await post_preview(collector, content)).json()["needsLanguage"] is True
    assert (await post_import(collector, content, language=None)).json()["code"] == "import_language_required"


async def test_chosen_language_fills_only_the_rows_without_one(collector, fetch_all):
    await post_import(
        collector, build_file("151;1;", "151;25;US", header="set;number;language"), language="de"
    )

    assert await fetch_all(select(BinderItem.language).order_by(BinderItem.card_id)) == ["de", "en"]


async def test_unknown_header_is_not_imported(collector):
    response = await post_import(collector, build_file("151;25", header="a;b"))

    assert response.json()["code"] == "import_columns_required"


async def test_corrected_row_is_imported(collector, fetch_quantities):
    corrections = [{"rowIndex": 0, "cardId": "cel25-5", "quantity": 3}]

    await post_import(collector, build_file(UNKNOWN_LINE), corrections=corrections)

    assert await fetch_quantities() == {"cel25-5": 3}


@pytest.mark.parametrize("fields", [{"rowIndex": 1}, {"cardId": "unknown"}, {"quantity": 0}])
async def test_invalid_correction_is_refused(collector, fields):
    corrections = [{"rowIndex": 0, "cardId": "cel25-5", "quantity": 3} | fields]

    assert (
        await post_import(collector, build_file(UNKNOWN_LINE), corrections=corrections)
    ).status_code == 422


async def test_unmatched_rows_are_returned_as_a_file(collector):
    result = (await post_import(collector, build_file(PIKACHU_LINE, "=1+1;025;Pikachu;3"))).json()

    assert result["unmatchedFile"]["content"].splitlines() == [
        '\ufeff"set";"number";"name";"quantity"',
        '"\'=1+1";"025";"Pikachu";"3"',
    ]


async def test_existing_want_keeps_its_maximum_price(collector, save_rows, fetch_all):
    await save_rows(build_want_item(collector.user, PIKACHU, max_price_eur=5))

    await post_import(collector, build_file("151;25;oui", header="set;number;wishlist"))

    assert await fetch_all(select(WantItem.max_price_eur)) == [5]


@pytest.mark.parametrize("language", ["fr", "en"])
async def test_export_imports_back_without_loss(create_client, save_rows, fetch_all, language):
    owner, other = await create_client(language=language), await create_client()
    await save_rows(
        build_binder_item(
            owner.user, PIKACHU, variant="reverse", condition="PL", quantity=4, trade_quantity=3
        ),
        build_binder_item(owner.user, PIKACHU, variant='=Holo; "rare"', language="other", grade="'Maison"),
        build_binder_item(owner.user, PIKACHU, variant="Reverse Holofoil", grade="PSA 10.0"),
        build_want_item(
            owner.user, build_card("4", "base1"), language="en", max_price_eur=Decimal("1200.50")
        ),
        build_want_item(owner.user, PIKACHU),
    )
    content = (await owner.get("/exports/binder")).json()["content"]

    await post_import(other, content.encode(), language=None)

    for model in (BinderItem, WantItem):
        columns = [
            column for column in model.__table__.c if column.name not in ("user_id", "revision", "added_on")
        ]
        statement = select(func.concat_ws("|", *columns)).order_by(*columns)
        expected_rows = await fetch_all(statement.where(model.user_id == owner.user.id))
        assert await fetch_all(statement.where(model.user_id == other.user.id)) == expected_rows


@pytest.mark.parametrize("text", ["=1+1", "+1", "-1", "@SUM(A1)", " =1", "\t=1"])
async def test_exported_cell_cannot_run_as_a_formula(collector, save_rows, text):
    await save_rows(build_binder_item(collector.user, PIKACHU, variant=text))

    content = (await collector.get("/exports/binder")).json()["content"]

    [row] = csv.DictReader(io.StringIO(content), delimiter=";")
    assert row["Variante"] == f"'{text}"


async def test_export_suits_french_excel(collector, save_rows):
    await save_rows(build_want_item(collector.user, PIKACHU, max_price_eur=Decimal("2.50")))

    content = (await collector.get("/exports/binder")).json()["content"]

    assert content.startswith('\ufeff"Identifiant Arrivage";"Série"')
    assert ';"2,50";' in content
