import zipfile

import pytest
from starlette.staticfiles import StaticFiles

from arrivage.core.errors import DataSourceError
from arrivage.postcodes.loader import load_postcodes
from tests.support.servers import serve_app

ROWS = {
    "FR": [
        ("69003", "Lyon 03", 45.76, 4.85),
        ("69003", "Lyon", 45.75, 4.84),
        ("69421 CEDEX 03", "Lyon 03", 45.76, 4.85),
        ("01999", "Nordville", 46.2, 5.0),
        ("01999", "Sudville", 46.0, 5.0),
        ("01999", "Villecentre", 46.1, 5.0),
    ],
    "BE": [("1000", "Bruxelles", 50.85, 4.35)],
    "CH": [("1000", "Lausanne 16", 46.52, 6.63), ("1000", "Lausanne 10", 46.52, 6.63)],
    "LU": [("L-1111", "Luxembourg", 49.6, 6.12)],
}


@pytest.fixture
def source_directory(tmp_path):
    (tmp_path / "postcodes").mkdir()
    for country, rows in ROWS.items():
        lines = [f"{country}\t{code}\t{name}\t\t\t\t\t\t\t{lat}\t{lng}\t\n" for code, name, lat, lng in rows]
        with zipfile.ZipFile(tmp_path / "postcodes" / f"{country}.zip", "w") as archive:
            archive.writestr("readme.txt", "Not data")
            archive.writestr(f"{country}.txt", "".join(lines))
    return tmp_path


async def list_place_names(client, country, postcode):
    response = await client.get("/places", params={"country": country, "postcode": postcode})
    return [place["name"] for place in response.json()]


@pytest.mark.parametrize(
    ("country", "postcode", "expected_names"),
    [
        ("FR", "69003", ["Lyon 3e"]),
        ("FR", " 69 003", ["Lyon 3e"]),
        ("BE", "1000", ["Bruxelles"]),
        ("CH", "1000", ["Lausanne"]),
        ("LU", "1111", ["Luxembourg"]),
        ("LU", "l-1111", ["Luxembourg"]),
    ],
)
async def test_postcode_is_found_in_any_notation(
    resources, client, source_directory, country, postcode, expected_names
):
    await load_postcodes(resources, source_directory)

    assert await list_place_names(client, country, postcode) == expected_names


async def test_most_central_place_is_first(resources, client, source_directory):
    await load_postcodes(resources, source_directory)

    assert (await list_place_names(client, "FR", "01999"))[0] == "Villecentre"


async def test_unknown_postcode_has_error_code(client):
    response = await client.get("/places", params={"country": "FR", "postcode": "00000"})

    assert response.json()["code"] == "postcode_not_found"


async def test_nearest_place_is_found(resources, client, source_directory):
    await load_postcodes(resources, source_directory)

    response = await client.get("/places/nearest", params={"lat": 46.19, "lng": 5.01})

    assert response.json()["name"] == "Nordville"


async def test_archives_are_downloaded_without_directory(resources, source_directory):
    async with serve_app(StaticFiles(directory=source_directory / "postcodes")) as address:
        resources.settings.geonames_url = f"http://{address}"

        assert await load_postcodes(resources, None) == "7 places"


async def test_corrupt_archive_keeps_previous_places(resources, client, source_directory):
    await load_postcodes(resources, source_directory)
    (source_directory / "postcodes" / "LU.zip").write_bytes(b"<html>")

    with pytest.raises(DataSourceError, match=r"LU\.zip"):
        await load_postcodes(resources, source_directory)

    assert await list_place_names(client, "FR", "69003") == ["Lyon 3e"]
