import httpx2
import pytest

from tests.support.factories import create_id, encode_image
from tests.support.requests import get_error, request_code

MEGABYTE = 1024**2


@pytest.mark.parametrize(("extra_bytes", "expected_status"), [(0, 200), (1, 413)])
def test_push_limit_is_8_megabytes(device, extra_bytes, expected_status):
    content = b'{"records": []}'.ljust(8 * MEGABYTE + extra_bytes)

    assert device.send_raw_push(content).status_code == expected_status


@pytest.mark.parametrize(("extra_bytes", "expected_status"), [(0, 204), (1, 413)])
def test_photo_limit_is_5_megabytes(device, extra_bytes, expected_status):
    content = encode_image().ljust(5 * MEGABYTE + extra_bytes)

    assert device.upload_photo(create_id(), content).status_code == expected_status


def test_other_routes_refuse_more_than_64_kilobytes(client):
    assert get_error(request_code(client, "a" * 64 * 1024)) == (413, "payload_too_large")


@pytest.mark.parametrize(
    ("headers", "expected_chunk_count"),
    [({}, 9), ({"Content-Length": str(100 * MEGABYTE)}, 0)],
    ids=["chunked", "declared length"],
)
def test_oversized_body_is_rejected_while_it_streams(client, device, headers, expected_chunk_count):
    chunk_count = 0

    async def generate_chunks():
        nonlocal chunk_count
        for _ in range(100):
            chunk_count += 1
            yield b" " * MEGABYTE

    # TestClient would read the whole body before it calls the app.
    async def stream_push():
        async with httpx2.AsyncClient(transport=httpx2.ASGITransport(client.app)) as async_client:
            url = client.base_url.join("/sync/push")
            return await async_client.post(
                url, content=generate_chunks(), headers=device.headers | headers
            )

    assert get_error(client.portal.call(stream_push)) == (413, "payload_too_large")
    assert chunk_count == expected_chunk_count
