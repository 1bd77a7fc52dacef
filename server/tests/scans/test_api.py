import asyncio
from io import BytesIO

import numpy as np
import pytest
from PIL import ExifTags, Image

from arrivage.core import upload_jobs
from arrivage.scans.photos import MAX_PHOTO_BYTES
from arrivage.scans.router import SCAN_QUEUE, SCAN_RATE_LIMIT
from tests.factories.scans import draw_card, draw_page, draw_single, encode_photo

IMAGE = draw_single(draw_card("001"))
PHOTO = encode_photo(IMAGE)


@pytest.fixture
def worker(job_queue, catalogue):
    job_queue.is_eager = True


async def post_photo(client, photo=PHOTO, mode="single"):
    return await client.post("/scans", files={"photo": ("photo", photo)}, data={"mode": mode})


def get_refusal(response):
    return response.status_code, response.json()["code"]


async def list_scan_keys(resources):
    return await resources.redis.keys(resources.build_redis_key("uploads:*"))


async def test_result_has_the_dated_value_of_the_card(collector, worker):
    [card] = (await post_photo(collector)).json()["cards"]

    assert (card["cardId"], card["needsCheck"]) == ("sv03.5-001", False)
    assert (card["indicativePriceEur"], card["priceDate"]) == ("12.50", "2027-01-01")


async def test_same_name_and_illustrator_without_image_needs_a_check(collector, worker):
    [card] = (await post_photo(collector, encode_photo(draw_single(draw_card("002"))))).json()["cards"]

    assert card["needsCheck"]
    assert [alternative["id"] for alternative in card["alternatives"]] == ["sv03.5-003"]


async def test_page_mode_returns_every_card(collector, worker):
    response = await post_photo(
        collector, encode_photo(draw_page([draw_card("002"), draw_card("001")])), "page"
    )

    assert [card["cardId"] for card in response.json()["cards"]] == ["sv03.5-002", "sv03.5-001"]


@pytest.mark.parametrize("image_format", ["PNG", "WEBP", "HEIF"])
async def test_other_formats_are_recognized(collector, worker, image_format):
    response = await post_photo(collector, encode_photo(IMAGE, image_format))

    assert response.json()["cards"][0]["cardId"] == "sv03.5-001"


async def test_outline_refers_to_the_photo_after_exif_rotation(collector, worker):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    response = await post_photo(collector, encode_photo(np.rot90(IMAGE), exif=exif))

    assert response.json()["cards"][0]["outline"][0] == pytest.approx({"x": 0.14, "y": 0.11}, abs=0.02)


async def test_photo_is_not_kept(collector, worker, resources):
    await post_photo(collector)

    assert await list_scan_keys(resources) == []


@pytest.mark.parametrize("photo", [b"", b"<svg/>", encode_photo(IMAGE, "GIF")], ids=["empty", "svg", "gif"])
async def test_unsupported_format_is_refused(collector, photo):
    assert get_refusal(await post_photo(collector, photo)) == (415, "unsupported_photo")


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "HEIF"])
async def test_truncated_photo_is_refused(collector, worker, image_format):
    photo = encode_photo(IMAGE, image_format)

    assert get_refusal(await post_photo(collector, photo[: len(photo) // 2])) == (422, "corrupt_photo")


@pytest.mark.parametrize("side", [7100, 14000])
async def test_decompression_bomb_is_refused_before_the_queue(collector, job_queue, side):
    output = BytesIO()
    Image.new("1", (side, side)).save(output, "PNG", compress_level=1)

    assert get_refusal(await post_photo(collector, output.getvalue())) == (413, "photo_too_large")
    assert job_queue.pending_jobs == []


async def test_oversized_photo_is_refused(collector):
    assert (await post_photo(collector, PHOTO.ljust(MAX_PHOTO_BYTES + 1))).status_code == 413


async def test_missing_index_is_reported(collector):
    assert get_refusal(await post_photo(collector)) == (503, "scan_index_missing")


async def test_scans_are_rate_limited(collector):
    for _ in range(SCAN_RATE_LIMIT.max_count):
        await post_photo(collector, b"")

    assert get_refusal(await post_photo(collector)) == (429, "scan_rate_limited")


async def test_full_queue_refuses_the_next_scan(collector, catalogue, resources, job_queue, monkeypatch):
    monkeypatch.setattr(upload_jobs, "MAX_PENDING_COUNT", 1)
    jobs = asyncio.Queue()
    resources.send_job = lambda *job: jobs.put(job)
    first_scan = asyncio.create_task(post_photo(collector))
    name, arguments = await jobs.get()

    refusal = get_refusal(await post_photo(collector))
    await job_queue.run_job(name, **arguments)

    assert refusal == (503, "scan_queue_full")
    assert (await first_scan).status_code == 200


async def test_scan_without_worker_times_out_and_leaves_nothing(
    collector, catalogue, resources, job_queue, monkeypatch
):
    monkeypatch.setattr(SCAN_QUEUE, "timeout_seconds", 1)

    refusal = get_refusal(await post_photo(collector))
    await job_queue.run_pending_jobs()

    assert refusal == (503, "scan_timeout")
    assert await list_scan_keys(resources) == []
