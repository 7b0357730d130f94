from concurrent.futures import ThreadPoolExecutor
from threading import Event

import pytest

from dev.settings import DevSettings
from tests.support.factories import create_id, encode_image
from tests.support.requests import get_error

STALL_TIMEOUT_SECONDS = 30


@pytest.fixture
def settings():
    return DevSettings(database_pool_size=2)


@pytest.fixture
def device(create_client, sign_in):
    with create_client() as client:
        yield sign_in(client=client)


@pytest.fixture(autouse=True)
def stall_two_uploads(device, media_storage, monkeypatch):
    write_started, test_finished = Event(), Event()

    def block_write(*_args):
        write_started.set()
        test_finished.wait(STALL_TIMEOUT_SECONDS)

    monkeypatch.setattr(media_storage, "write_file", block_write)
    with ThreadPoolExecutor() as executor:
        for _ in range(2):
            executor.submit(device.upload_photo, create_id(), encode_image())
        write_started.wait(STALL_TIMEOUT_SECONDS)
        yield
        test_finished.set()


def test_sync_continues(device):
    assert device.send_pull().status_code == 200


def test_queued_upload_times_out(device, monkeypatch):
    monkeypatch.setattr("app.media.upload_limiter.QUEUE_TIMEOUT_SECONDS", 0)

    response = device.upload_photo(create_id(), encode_image())

    assert get_error(response) == (503, "storage_unavailable")
