import copy

import pytest
from hypothesis import HealthCheck, given, seed, settings
from hypothesis import strategies as st

from tests.support.factories import (
    LATER_TIME,
    build_deck,
    build_deck_card,
    build_photo,
    build_reading,
    build_spread,
    create_id,
    edit_record,
)
from tests.support.requests import get_error

# The examples of one test share an account, so each one pulls from its own cursor.
fuzz_settings = settings(
    max_examples=100,
    deadline=None,
    database=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)

texts = st.text(st.characters(codec=None) | st.sampled_from("\0\ud800\udfff<>&"))
timestamps = st.builds(
    "{}{}".format,
    st.sampled_from(["0001-01-01T00:00:00", "0001-01-02T00:00:00", "9999-12-31T00:00:00"]),
    st.sampled_from(["Z", "+23:59", "-23:59", "+00:00:00.5", ""]),
)
scalars = st.none() | st.booleans() | st.integers() | st.floats() | texts | timestamps
json_values = scalars | st.recursive(
    scalars, lambda values: st.lists(values) | st.dictionaries(texts, values), max_leaves=5
)

VALID_RECORDS = [
    edit_record(build_reading(photos=[build_photo()])),
    build_deck(photos=[build_photo()]) | {"deletedAt": LATER_TIME},
    build_deck_card(photo=build_photo()),
    build_spread(),
]


def list_fields(container) -> list[tuple]:
    """Return (container, key) for every value nested in `container`."""
    keys = container if isinstance(container, dict) else range(len(container))
    fields = [(container, key) for key in keys]
    for key in keys:
        if isinstance(container[key], dict | list):
            fields += list_fields(container[key])
    return fields


@st.composite
def corrupt_record(draw):
    record = copy.deepcopy(draw(st.sampled_from(VALID_RECORDS))) | {"id": create_id()}
    container, key = draw(st.sampled_from(list_fields(record)))
    if draw(st.booleans()):
        container[key] = draw(json_values)
    else:
        del container[key]
    return record


@seed(1)
@fuzz_settings
@given(malformed_records=st.lists(corrupt_record(), min_size=3, max_size=6), value=json_values)
def test_exactly_the_accepted_records_are_stored(device, execute_sql, malformed_records, value):
    cursor = execute_sql("SELECT latest_revision FROM users").scalar_one()

    results = device.push_records(*malformed_records, value, build_reading(), schemaVersion=2)

    assert results[-1]["status"] == "accepted"
    accepted = [result["record"] for result in results if result["status"] == "accepted"]
    assert device.pull_page(cursor, schemaVersion=2)["records"] == accepted


@seed(2)
@fuzz_settings
@given(body=json_values | st.fixed_dictionaries({"epoch": json_values, "records": json_values}))
def test_arbitrary_body_causes_no_server_error_and_no_write(device, body):
    assert device.send_push(body).status_code in (200, 409, 422)
    assert device.pull_records() == []


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"", id="empty"),
        pytest.param(b'{"records": [', id="truncated"),
        pytest.param(b'{"records": ["\xff"]}', id="invalid UTF-8"),
        pytest.param(b"[" * 100_000, id="deeply nested"),
        pytest.param(b'{"records": [' + b"9" * 10_000 + b"]}", id="huge integer"),
    ],
)
def test_unparsable_body_is_rejected(device, content):
    assert get_error(device.send_raw_push(content)) == (422, "invalid_request")
