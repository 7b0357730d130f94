import pytest

from tests.support.factories import (
    EARLIER_TIME,
    LATER_TIME,
    build_deck,
    build_photo,
    build_profile,
    build_reading,
    delete_record,
    edit_record,
)


def test_new_records_are_stored_unchanged(device):
    records = [build_reading(photos=[build_photo()]), build_deck(), build_profile(device.user_id)]

    device.push_records(*records)

    assert device.pull_records() == records


def test_version_8_mutation_id_is_stored_unchanged(device):
    reading = build_reading() | {"mutationId": "3f2b8c1e-7d4a-8b6f-9c2e-5a1d0e7b4c93"}

    device.push_records(reading)

    assert device.pull_records() == [reading]


def test_accepted_result_contains_stored_record(device):
    reading = build_reading()

    results = device.push_records(reading)

    assert results == [{"id": reading["id"], "status": "accepted", "record": reading}]


@pytest.mark.parametrize("updated_at", [EARLIER_TIME, LATER_TIME])
def test_descendant_replaces_stored_version_regardless_of_updated_at(device, updated_at):
    reading = build_reading()
    device.push_records(reading)
    edited = edit_record(edit_record(reading), updated_at, notes="edited")

    device.push_records(edited)

    assert device.pull_records() == [edited | {"ancestorMutationIds": []}]


def test_replay_does_not_increment_revision(device):
    reading = build_reading()
    device.push_records(reading)

    device.push_records(reading)

    assert device.pull_page()["cursor"] == 1


def test_replay_of_replaced_version_returns_current_version(device):
    reading = build_reading()
    device.push_records(reading)
    device.push_records(edit_record(reading, EARLIER_TIME, notes="edited"))

    [result] = device.push_records(reading)

    assert result["record"]["content"]["notes"] == "edited"
    assert device.pull_live_notes() == {"edited"}


def test_ancestor_that_arrives_after_its_descendant_is_a_replay(device):
    reading = build_reading()
    device.push_records(edit_record(reading, EARLIER_TIME, notes="edited"))

    device.push_records(reading)

    assert device.pull_live_notes() == {"edited"}


def test_replay_does_not_restore_deleted_record(device):
    reading = build_reading()
    device.push_records(reading)
    device.push_records(delete_record(reading))

    device.push_records(reading)

    assert device.pull_live_notes() == set()


def test_versions_of_one_record_in_one_batch_apply_in_order(device):
    reading = build_reading()

    device.push_records(reading, edit_record(reading, notes="edited"), reading)

    assert device.pull_live_notes() == {"edited"}


def test_tombstone_without_content_is_stored(device):
    tombstone = build_reading() | {"deletedAt": LATER_TIME, "content": None}

    device.push_records(tombstone)

    assert device.pull_records() == [tombstone]


def test_cursor_range_spans_the_revisions_of_the_push(device):
    replayed = build_reading()
    device.push_records(replayed)

    response = device.send_push({"records": [replayed, build_reading(), build_deck()]})

    assert response.json()["cursorRange"] == {"start": 1, "end": 3}


def test_empty_batch_has_no_results(device):
    assert device.push_records() == []


def test_new_record_in_a_batch_with_a_replay_is_stored(device):
    replayed, new = build_reading(), build_reading()
    device.push_records(replayed)

    device.push_records(new, replayed)

    assert device.pull_records() == [replayed, new]


def test_failure_in_last_statement_rolls_back_whole_batch(device, monkeypatch):
    async def raise_connection_error(*_args):
        raise ConnectionResetError

    monkeypatch.setattr("app.sync.push.update_reference_counts", raise_connection_error)

    response = device.send_push({"records": [build_reading(photos=[build_photo()])]})

    assert response.status_code == 503
    assert device.pull_records() == []
