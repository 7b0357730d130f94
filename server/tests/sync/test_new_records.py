import pytest

from tests.support.factories import LATER, build_deck, build_reading


@pytest.mark.parametrize("record_count", [1, 200])
def test_new_records_take_one_statement(device, capture_statements, record_count):
    statements = capture_statements()

    device.push_records(*(build_reading() for _ in range(record_count)))

    assert len(statements) == 1


def test_cursor_range_spans_the_new_records(device):
    device.push_records(build_reading())

    response = device.send_push({"records": [build_reading(), build_deck()]})

    assert response.json()["cursorRange"] == {"start": 1, "end": 3}


def test_new_record_in_a_batch_with_a_replay_is_stored(device):
    replayed, new = build_reading(), build_reading()
    device.push_records(replayed)

    device.push_records(new, replayed)

    assert device.pull_records() == [replayed, new]


def test_first_version_with_a_stored_id_is_a_conflict(device):
    stored = build_reading(notes="stored")
    device.push_records(stored)

    device.push_records(build_reading(notes="pushed") | {"id": stored["id"], "updatedAt": LATER})

    assert device.pull_live_notes() == {"stored", "pushed"}


def test_first_versions_with_one_id_in_one_batch_are_a_conflict(device):
    first = build_reading(notes="first")

    device.push_records(first, build_reading(notes="second") | {"id": first["id"]})

    assert device.pull_live_notes() == {"first", "second"}
