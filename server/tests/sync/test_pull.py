from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.support.factories import (
    build_card,
    build_position,
    build_reading,
    create_id,
    edit_record,
)
from tests.support.requests import get_error, run_in_parallel


def list_page_sizes(device):
    pages = [device.pull_page(schemaVersion=2)]
    while pages[-1]["hasMore"]:
        pages.append(device.pull_page(pages[-1]["cursor"], schemaVersion=2))
    return [len(page["records"]) for page in pages]


def test_pull_without_changes_keeps_cursor(device):
    device.push_records(build_reading())

    page = device.pull_page(since=1)

    assert (page["records"], page["cursor"], page["hasMore"]) == ([], 1, False)


def test_pull_returns_only_changes_after_cursor(device):
    edited, unchanged = build_reading(), build_reading()
    device.push_records(edited, unchanged)
    cursor = device.pull_page()["cursor"]

    device.push_records(edit_record(edited))

    assert [record["id"] for record in device.pull_page(cursor)["records"]] == [edited["id"]]


@pytest.mark.parametrize(("extra_count", "expected_sizes"), [(0, [500]), (1, [500, 1])])
def test_page_ends_at_500_records(device, extra_count, expected_sizes):
    device.push_records(*(build_reading() for _ in range(500)))
    device.push_records(*(build_reading() for _ in range(extra_count)))

    assert list_page_sizes(device) == expected_sizes


def test_page_ends_at_one_megabyte(device):
    device.push_records(*(build_reading(interpretation="<br>" * 50_000) for _ in range(12)))

    assert list_page_sizes(device) == [5, 5, 2]


def test_largest_valid_record_fits_in_a_page(device):
    # JSON escapes this control character in six bytes, and a line break in two.
    text = "\x01" * 5000
    card_fields = dict.fromkeys(("name", "cardKey", "deckNameText"), text[:80])
    reading = build_reading(
        question=text[:500],
        interpretation=(text * 2).ljust(200_000, "\n"),
        notes=text,
        outcome=text,
        tags=[text[:40]] * 20,
        layout=[build_position(label=text[:60])] * 100,
        cards=[build_card(**card_fields, position=text[:60], note=text[:1000]) for _ in range(100)],
    ) | {"ancestorMutationIds": [create_id()] * 10_000}

    device.push_records(build_reading(), reading, build_reading(), schemaVersion=2)

    assert list_page_sizes(device) == [1, 1, 1]


@pytest.mark.parametrize("since", ["-1", "1.5", "2025-03-01", 2**63])
def test_invalid_cursor_is_rejected(device, since):
    assert get_error(device.send_pull(since=since)) == (422, "invalid_request")


def test_pulls_return_every_record_of_concurrent_writers(device):
    readings = [build_reading() for _ in range(100)]
    pulled_ids, cursor, is_complete = [], 0, False

    with ThreadPoolExecutor(max_workers=8) as executor:
        pushes = [executor.submit(device.push_records, reading) for reading in readings]
        while not is_complete:
            is_complete = all(push.done() for push in pushes)
            page = device.pull_page(cursor)
            pulled_ids += [record["id"] for record in page["records"]]
            cursor = page["cursor"]

    assert sorted(pulled_ids) == sorted(reading["id"] for reading in readings)


def test_concurrent_edits_of_one_record_are_all_stored(device):
    reading = build_reading()
    edits = [edit_record(reading, notes=notes) for notes in "abcdefgh"]

    run_in_parallel(lambda: device.push_records(edits.pop()), thread_count=8)

    assert device.pull_live_notes() == set("abcdefgh")
