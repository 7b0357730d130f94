"""A push above a limit gets a 413, which the app bisects. One valid record is below each limit."""

from datetime import timedelta

import pytest

from tests.support.factories import (
    build_photo,
    build_reading,
    create_id,
    delete_record,
    edit_record,
)
from tests.support.requests import get_error

TOO_LARGE = (413, "payload_too_large")


def build_large_reading():
    return build_reading(interpretation="<br>" * 50_000)


def build_reading_with_ancestors(ancestor_count):
    return build_reading() | {"ancestorMutationIds": [create_id() for _ in range(ancestor_count)]}


def test_authentication_precedes_parsing(device):
    device.headers = {}

    assert get_error(device.send_raw_push(b"{")) == (401, "unauthorized")


@pytest.mark.parametrize("value", [b"[]", b"{}", b"0"])
def test_body_with_too_many_values_is_rejected(device, value):
    content = b'{"records": [[%b]]}' % b",".join([value] * 500_000)

    assert get_error(device.send_raw_push(content)) == TOO_LARGE


def test_record_with_many_unknown_fields_is_rejected_alone(device):
    record = build_reading() | dict.fromkeys(map(str, range(10_000)))

    results = device.push_records(record, build_reading())

    assert [result["status"] for result in results] == ["rejected", "accepted"]


def test_record_edited_10_000_times_offline_replaces_its_base(device):
    edited = build_reading_with_ancestors(10_000)
    base = build_reading(notes="base") | {
        "id": edited["id"],
        "mutationId": edited["ancestorMutationIds"][0],
    }
    device.push_records(base)

    device.push_records(edited)

    assert device.pull_live_notes() == {"original"}


def test_push_with_too_many_ancestors_stores_nothing(device):
    records = [build_reading_with_ancestors(count) for count in (10_000, 1)]

    assert get_error(device.send_push({"records": records})) == TOO_LARGE
    assert device.pull_records() == []


def test_push_that_repeats_a_large_records_id_is_rejected(device):
    reading = build_large_reading()
    device.push_records(reading)
    replay = reading | {"content": build_reading()["content"]}

    assert get_error(device.send_push({"records": [replay] * 500})) == TOO_LARGE


@pytest.mark.parametrize(("record_count", "expected_status"), [(41, 200), (42, 413)])
def test_push_loads_at_most_8_megabytes(device, record_count, expected_status):
    readings = [build_large_reading() for _ in range(record_count)]
    for batch in (readings[:20], readings[20:]):
        device.push_records(*batch)

    tombstones = [delete_record(reading) | {"content": None} for reading in readings]

    assert device.send_push({"records": tombstones}).status_code == expected_status


def test_pull_lists_a_bounded_number_of_missing_keys(device, execute_sql):
    device.push_records(build_reading(photos=[build_photo()]))
    execute_sql(
        "INSERT INTO media_files SELECT user_id, gen_random_uuid(), NULL, 1, updated_at "
        "FROM media_files, generate_series(1, 50000)"
    )

    assert len(device.pull_page()["missingMediaKeys"]) == 50_000


class TestFullAccount:
    READING = build_reading(notes="moon " * 1000)

    @pytest.fixture(autouse=True)
    def fill_account(self, device, settings):
        settings.record_quota_bytes = 5000
        device.push_records(self.READING)

    @pytest.mark.parametrize("record", [build_reading(), edit_record(READING)], ids=["new", "edit"])
    def test_live_record_is_rejected(self, device, record):
        [result] = device.push_records(record)

        assert result["errorCode"] == "record_quota_exceeded"
        assert device.pull_records() == [self.READING]

    @pytest.mark.parametrize(
        "record", [READING, delete_record(READING)], ids=["replay", "deletion"]
    )
    def test_record_that_adds_nothing_is_accepted(self, device, record):
        assert device.push_records(record)[0]["status"] == "accepted"

    def test_deletions_end_at_twice_the_quota(self, device):
        device.push_records(delete_record(build_reading_with_ancestors(50)))

        assert device.push_records(delete_record(build_reading()))[0]["status"] == "rejected"

    def test_purged_content_frees_quota(self, device, run_purge):
        device.push_records(delete_record(self.READING))
        run_purge(after=timedelta(days=30))

        assert device.push_records(build_reading())[0]["status"] == "accepted"

    def test_other_account_is_unaffected(self, other_user_device):
        assert other_user_device.push_records(build_reading())[0]["status"] == "accepted"
