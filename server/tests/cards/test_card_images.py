import io
import shutil

import pytest
from PIL import Image

from arrivage.cards.image_loader import load_images
from arrivage.cards.loader import load_cards
from tests.support.card_sources import build_webp

FRENCH_IMAGE_PATH = "assets/fr/sv01-1/high.webp"


@pytest.fixture(autouse=True)
async def loaded_card(resources, sources):
    sources.add_card("sv01", "1")
    await load_cards(resources, None)


async def fetch_card(collector):
    return (await collector.get("/cards/sv01-1")).json()["card"]


@pytest.fixture
async def thumbnail_response(resources, sources, collector, client):
    """The response to an anonymous request."""
    sources.files[FRENCH_IMAGE_PATH] = build_webp()
    await load_images(resources, None)
    return await client.get((await fetch_card(collector))["thumbnailPath"])


async def test_thumbnail_is_300_pixels_wide(thumbnail_response):
    assert Image.open(io.BytesIO(thumbnail_response.content)).width == 300


async def test_thumbnail_is_cacheable_for_a_year(thumbnail_response):
    assert "max-age=31536000" in thumbnail_response.headers["Cache-Control"]


async def test_english_image_replaces_a_missing_french_one(resources, sources, collector, client):
    sources.files["assets/en/sv01-1/high.webp"] = build_webp()
    await load_images(resources, None)

    assert (await client.get((await fetch_card(collector))["imagePath"])).content == build_webp()


async def test_card_without_a_source_has_no_image_path(resources, collector):
    await load_images(resources, None)

    assert (await fetch_card(collector))["imagePath"] is None


async def test_corrupt_image_is_counted_and_not_stored(resources, sources, collector):
    sources.files[FRENCH_IMAGE_PATH] = build_webp()[:60]

    assert (await load_images(resources, None)).endswith("1 failed")
    assert (await fetch_card(collector))["imagePath"] is None


async def test_stored_image_is_not_downloaded_again(resources, sources):
    sources.files[FRENCH_IMAGE_PATH] = build_webp()

    await load_images(resources, None)
    await load_images(resources, None)

    assert sources.requested_paths.count(FRENCH_IMAGE_PATH) == 1


async def test_deleted_media_directory_is_restored(resources, sources, collector, client):
    sources.files[FRENCH_IMAGE_PATH] = build_webp()
    await load_images(resources, None)
    shutil.rmtree(resources.settings.media_directory)

    await load_images(resources, None)

    assert (await client.get((await fetch_card(collector))["imagePath"])).status_code == 200


async def test_image_of_an_id_with_symbols_is_copied_from_a_directory(
    resources, sources, collector, client, tmp_path
):
    sources.add_card("sv01", "%3F")
    await load_cards(resources, None)
    (tmp_path / "card_images").mkdir()
    (tmp_path / "card_images" / "sv01-%3F.webp").write_bytes(build_webp())

    await load_images(resources, tmp_path)

    card = (await collector.get("/cards/sv01-%253F")).json()["card"]
    assert (await client.get(card["imagePath"])).status_code == 200


@pytest.mark.parametrize("file_name", ["unknown.webp", "..%2Fprivate.webp"])
async def test_file_outside_the_card_images_is_not_found(resources, client, file_name):
    directory = resources.settings.media_directory / "cards"
    (directory / "large").mkdir(parents=True)
    (directory / "private.webp").write_bytes(build_webp())

    assert (await client.get(f"/media/cards/large/{file_name}")).status_code == 404
