from dataclasses import replace

import pytest
from anyio import to_thread

from app.sync import pull
from tests.support.factories import build_reading, edit_record
from tests.support.requests import get_error

READING = build_reading()


@pytest.fixture(autouse=True)
def set_server_version(client):
    def set_version(schema_version):
        client.app.state.context = replace(client.app.state.context, schema_version=schema_version)

    set_version(2)
    return set_version


def test_request_without_version_is_version_1(device):
    device.push_records(READING)

    assert device.send_pull(schemaVersion=1).json()["records"] == [READING]


def test_newer_pull_keeps_account_version(device):
    device.send_pull(schemaVersion=2).raise_for_status()

    assert device.send_pull().status_code == 200


def test_failed_push_keeps_account_version(device):
    device.send_push({"schemaVersion": 2, "epoch": "outdated", "records": [READING]})

    assert device.send_pull().status_code == 200


def test_version_is_per_account(device, other_user_device):
    other_user_device.push_records(READING, schemaVersion=2)

    assert device.send_pull().status_code == 200


def test_outdated_app_cannot_pull(device):
    device.push_records(READING, schemaVersion=2)

    assert get_error(device.send_pull()) == (426, "update_required")


def test_push_of_outdated_app_stores_nothing(device):
    device.push_records(READING, schemaVersion=2)

    response = device.send_push({"records": [edit_record(READING, notes="edited")]})

    assert get_error(response) == (426, "update_required")
    assert device.pull_records(schemaVersion=2) == [READING]


def test_pending_edit_merges_after_app_update(device):
    edited = edit_record(READING, notes="edited")
    device.push_records(READING, schemaVersion=2)
    device.send_push({"records": [edited]})

    device.push_records(edited, schemaVersion=2)

    assert device.pull_records(schemaVersion=2) == [edited | {"ancestorMutationIds": []}]


def test_pull_omits_record_written_after_its_version_check(device, monkeypatch):
    device.push_records(READING)
    load_page = pull._load_page

    async def push_and_load_page(*args):
        await to_thread.run_sync(lambda: device.push_records(build_reading(), schemaVersion=2))
        return await load_page(*args)

    monkeypatch.setattr(pull, "_load_page", push_and_load_page)

    assert device.pull_records() == [READING]


def test_server_below_request_version_rejects_pull(device):
    assert get_error(device.send_pull(schemaVersion=3)) == (503, "server_outdated")


def test_server_below_request_version_changes_nothing(device):
    records = [READING, build_reading(unknownField=1)]

    response = device.send_push({"schemaVersion": 3, "records": records})

    assert get_error(response) == (503, "server_outdated")
    assert device.pull_records() == []


def test_server_below_account_version_rejects_pull(device, set_server_version):
    device.push_records(READING, schemaVersion=2)
    set_server_version(1)

    assert get_error(device.send_pull()) == (503, "server_outdated")


def test_server_below_account_version_changes_nothing(device, set_server_version):
    device.push_records(READING, schemaVersion=2)
    set_server_version(1)

    response = device.send_push({"records": [edit_record(READING, notes="edited")]})

    assert get_error(response) == (503, "server_outdated")
    set_server_version(2)
    assert device.pull_records(schemaVersion=2) == [READING]


@pytest.mark.parametrize("schema_version", [0, 1.5, "two", None])
def test_invalid_version_is_rejected(device, schema_version):
    responses = [
        device.send_pull(schemaVersion=schema_version),
        device.send_push({"schemaVersion": schema_version, "records": []}),
    ]

    assert [get_error(response) for response in responses] == [(422, "invalid_request")] * 2
