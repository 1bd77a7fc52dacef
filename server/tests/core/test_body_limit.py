import pytest

from arrivage.imports import router as imports_router

KILOBYTE = 1024
MULTIPART_HEADERS = {"Content-Type": "multipart/form-data; boundary=boundary"}


async def generate_chunks(kilobyte_count):
    for _ in range(kilobyte_count):
        yield b" " * KILOBYTE


@pytest.mark.parametrize(
    "headers", [{}, {"Content-Length": str(257 * KILOBYTE)}], ids=["chunked", "declared"]
)
async def test_json_body_over_256_kb_is_refused(collector, headers):
    response = await collector.patch("/me", content=generate_chunks(257), headers=headers)

    assert (response.status_code, response.json()["code"]) == (413, "payload_too_large")
    assert response.json()["details"] == {"maxBytes": 256 * KILOBYTE}


async def test_route_can_raise_body_limit(collector):
    response = await collector.post("/scans", files={"photo": b"x" * 300 * KILOBYTE})

    assert response.json()["code"] == "unsupported_photo"


async def test_refusal_names_the_limit_of_its_route(collector):
    headers = MULTIPART_HEADERS | {"Content-Length": str(2**30)}

    response = await collector.post("/imports", content=generate_chunks(1), headers=headers)

    assert response.json()["details"] == {"maxBytes": imports_router.MAX_BODY_BYTES}


@pytest.mark.parametrize("path", ["/scans", "/imports", "/imports/preview"])
async def test_upload_without_token_is_refused_unread(client, path):
    chunks = generate_chunks(1)

    response = await client.post(path, content=chunks, headers=MULTIPART_HEADERS)

    assert (response.status_code, len([chunk async for chunk in chunks])) == (401, 1)
