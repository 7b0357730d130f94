import json

import pytest

from tests.support.factories import (
    build_card,
    build_deck,
    build_deck_card,
    build_photo,
    build_position,
    build_profile,
    build_reading,
    build_spread,
    build_suit_names,
    create_id,
)
from tests.support.requests import get_error

# Outside the Basic Multilingual Plane: one code point, two UTF-16 units, four bytes.
ASTRAL_CHARACTER = "\N{CRESCENT MOON}"

LIMITS = {
    "question": (500, lambda size: build_reading(question=ASTRAL_CHARACTER * size)),
    "notes": (5000, lambda size: build_reading(notes=ASTRAL_CHARACTER * size)),
    "outcome": (5000, lambda size: build_reading(outcome=ASTRAL_CHARACTER * size)),
    "type label": (60, lambda size: build_reading(customTypeLabel=ASTRAL_CHARACTER * size)),
    "deck name text": (80, lambda size: build_reading(deckNameText=ASTRAL_CHARACTER * size)),
    "visible text": (
        10_000,
        lambda size: build_reading(interpretation=f"<p>{ASTRAL_CHARACTER * size}\n</p>"),
    ),
    "entities": (10_000, lambda size: build_reading(interpretation="<b>&amp;</b>" * size)),
    "markup": (50_000, lambda size: build_reading(interpretation="<br>" * size)),
    "card name": (80, lambda size: build_reading(cards=[build_card(name=ASTRAL_CHARACTER * size)])),
    "position": (
        60,
        lambda size: build_reading(cards=[build_card(position=ASTRAL_CHARACTER * size)]),
    ),
    "cards": (100, lambda size: build_reading(cards=[build_card() for _ in range(size)])),
    "photos": (6, lambda size: build_reading(photos=[build_photo() for _ in range(size)])),
    "deck name": (80, lambda size: build_deck(name=ASTRAL_CHARACTER * size)),
    "deck notes": (5000, lambda size: build_deck(notes=ASTRAL_CHARACTER * size)),
    "deck photos": (4, lambda size: build_deck(photos=[build_photo() for _ in range(size)])),
    "theme": (24, lambda size: build_deck(themes=[ASTRAL_CHARACTER * size])),
    "themes": (10, lambda size: build_deck(themes=["moon"] * size)),
    "tag": (40, lambda size: build_reading(tags=["a" * size])),
    "tags": (20, lambda size: build_reading(tags=["a"] * size)),
    "querent": (60, lambda size: build_reading(querent="a" * size)),
    "layout": (100, lambda size: build_reading(layout=[build_position()] * size)),
    "layout label": (60, lambda size: build_spread(layout=[build_position(label="a" * size)])),
    "card note": (1000, lambda size: build_reading(cards=[build_card(note="a" * size)])),
    "author": (80, lambda size: build_deck(author="a" * size)),
    "url": (2000, lambda size: build_deck(url="HTTPS://example.com/".ljust(size, "a"))),
    "price": (24, lambda size: build_deck(priceText="a" * size)),
    "suit name": (24, lambda size: build_deck(suitNames=build_suit_names("a" * size))),
    "former name": (80, lambda size: build_deck(formerNames=["a" * size])),
    "former names": (20, lambda size: build_deck(formerNames=["a"] * size)),
    "deck card name": (80, lambda size: build_deck_card(name="a" * size)),
    "deck card key": (80, lambda size: build_deck_card(cardKey="a" * size)),
    "meaning": (5000, lambda size: build_deck_card(meaning="a" * size)),
    "spread name": (60, lambda size: build_spread(name="a" * size)),
    "spread notes": (5000, lambda size: build_spread(notes="a" * size)),
}

INVALID_RECORDS = {
    "id is not a UUID": build_reading() | {"id": "1"},
    "unknown record type": build_reading() | {"recordType": "ritual"},
    "content of other type": build_reading() | {"recordType": "deck"},
    "live record without content": build_reading() | {"content": None},
    "unknown field": build_reading(mood="calm"),
    "time without offset": build_reading(occurredAt="2025-03-01T10:00:00"),
    "time is a year": build_reading(occurredAt="2025"),
    "time is a number": build_reading(occurredAt=1740823200),
    "time overflows in UTC": build_reading(occurredAt="0001-01-01T00:00:00+14:00"),
    "impossible time": build_reading(occurredAt="2025-02-30T10:00:00.000Z"),
    "impossible date": build_reading(followUpDate="2025-02-30"),
    "empty card name": build_reading(cards=[build_card(name="")]),
    "duplicate card id": build_reading(cards=[build_card()] * 2),
    "duplicate photo id": build_deck(photos=[build_photo()] * 2),
    "profile of other user": build_profile(create_id()),
    "unknown answer": build_reading(answer="maybe"),
    "empty layout": build_reading(layout=[]),
    "coordinate out of range": build_spread(layout=[build_position(x=100.5)]),
    "coordinate is NaN": build_spread(layout=[build_position(y=float("nan"))]),
    "scale out of range": build_spread(layout=[build_position(scale=0.4)]),
    "URL with other scheme": build_deck(url="javascript:alert('https://')"),
    "empty suit name": build_deck(suitNames=build_suit_names("")),
}


def build_records_with_text(user_id: str, text: str) -> list[dict]:
    """Build a record of each type, with `text` in every free-text field."""
    card = build_card(name=text, position=text, cardKey=text, deckNameText=text, note=text)
    reading_fields = ("question", "customTypeLabel", "deckNameText", "interpretation", "outcome")
    return [
        build_reading(**dict.fromkeys(reading_fields, text), notes=text, cards=[card]),
        build_reading(tags=[text], querent=text),
        build_deck(name=text, themes=[text], notes=text),
        build_deck(author=text, url=f"https://{text}", priceText=text),
        build_deck(suitNames=build_suit_names(text), formerNames=[text]),
        build_deck_card(cardKey=text, name=text, formerNames=[text], meaning=text),
        build_spread(name=text, layout=[build_position(label=text)], notes=text),
        build_profile(user_id, penName=text, locale=text),
    ]


@pytest.mark.parametrize(("limit", "build_record"), LIMITS.values(), ids=list(LIMITS))
def test_limit_is_exact(device, limit, build_record):
    at_limit, above_limit = device.push_records(
        build_record(limit), build_record(limit + 1), schemaVersion=2
    )

    assert at_limit["status"] == "accepted"
    assert above_limit["errorCode"] == "limit_exceeded"


@pytest.mark.parametrize("record", INVALID_RECORDS.values(), ids=list(INVALID_RECORDS))
def test_invalid_record_is_rejected_without_failing_the_batch(device, record):
    valid_record = build_reading()

    result, _ = device.push_records(record, valid_record, schemaVersion=2)

    assert result == {"id": record["id"], "status": "rejected", "errorCode": "invalid_record"}
    assert device.pull_records(schemaVersion=2) == [valid_record]


@pytest.mark.parametrize("field", ["notes", "interpretation"])
@pytest.mark.parametrize(
    ("text", "expected_text"),
    [
        pytest.param("Ho\0pe", "Hope", id="NUL"),
        pytest.param(
            f"\ud83c{ASTRAL_CHARACTER}", ASTRAL_CHARACTER, id="high surrogate before pair"
        ),
        pytest.param(f"{ASTRAL_CHARACTER}\udf19", ASTRAL_CHARACTER, id="low surrogate after pair"),
        pytest.param("\ud83c\0\udf19", "", id="NUL inside pair"),
    ],
)
def test_nul_and_unpaired_surrogates_are_removed(device, field, text, expected_text):
    device.push_records(build_reading(**{field: text}))

    assert device.pull_records()[0]["content"][field] == expected_text


def test_every_text_field_is_sanitized(device):
    records = build_records_with_text(device.user_id, "a\0\ud83c")

    device.push_records(*records, schemaVersion=2)

    assert device.pull_records(schemaVersion=2) == json.loads(
        json.dumps(records).replace(r"\u0000\ud83c", "")
    )


def test_id_of_rejected_record_is_sanitized(device):
    [result] = device.push_records({"id": "a\ud83c", "recordType": "deck", "\ud83c": 1})

    assert result == {"id": "a", "status": "rejected", "errorCode": "invalid_record"}


@pytest.mark.parametrize(
    "text", ["<b>a</b> & b", "'; DROP TABLE records; --", "\\u0000", " a\r\nb "]
)
def test_plain_text_is_stored_verbatim(device, text):
    device.push_records(build_reading(notes=text))

    assert device.pull_live_notes() == {text}


@pytest.mark.parametrize(
    "markup",
    [
        "",
        "<p><b>a</b><i>b</i><u>c</u><s>d</s><br>e<br/>f</p>",
        "<ul><li>a</li></ul><ol><li>b</li></ol><blockquote><p>c</p></blockquote>",
        '<p>&lt;script&gt; &amp; "L’Étoile"\N{NO-BREAK SPACE}!</p>',
    ],
)
def test_allowed_markup_is_stored_verbatim(device, markup):
    device.push_records(build_reading(interpretation=markup))

    assert device.pull_records()[0]["content"]["interpretation"] == markup


@pytest.mark.parametrize(
    "markup",
    [
        "<script>alert(1)</script>",
        '<p onclick="alert(1)">a</p>',
        "<p/onclick=alert(1)>",
        "<img src=x",
        "<<b>script>",
        "<!-- a -->",
    ],
)
def test_other_markup_is_rejected(device, markup):
    [result] = device.push_records(build_reading(interpretation=markup))

    assert result["errorCode"] == "invalid_record"


def test_timestamp_is_returned_in_utc_with_milliseconds(device):
    device.push_records(build_reading(occurredAt="2025-03-01T00:30:00+13:00"))

    assert device.pull_records()[0]["content"]["occurredAt"] == "2025-02-28T11:30:00.000Z"


def test_batch_of_501_records_stores_nothing(device):
    response = device.send_push({"records": [build_reading() for _ in range(501)]})

    assert get_error(response) == (422, "invalid_request")
    assert device.pull_records() == []
