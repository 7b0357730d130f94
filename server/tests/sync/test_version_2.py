from datetime import timedelta

import pytest

from tests.support.factories import (
    EARLIER_TIME,
    LATER_TIME,
    build_card,
    build_deck,
    build_deck_card,
    build_photo,
    build_position,
    build_reading,
    build_spread,
    build_suit_names,
    delete_record,
    edit_record,
    encode_image,
)

READING_DEFAULTS = {
    "cardSystem": None,
    "layout": None,
    "tags": [],
    "querent": None,
    "isFavorite": False,
    "answer": None,
}
CARD_DEFAULTS = {"cardSystem": None, "isFreeText": False, "note": None}
DECK_DEFAULTS = {
    "author": None,
    "url": None,
    "priceText": None,
    "suitNames": None,
    "formerNames": [],
}
VERSION_2_RECORDS = {
    **{
        f"reading.{name}": build_reading(**{name: value})
        for name, value in READING_DEFAULTS.items()
    },
    **{
        f"card.{name}": build_reading(cards=[build_card(**{name: value})])
        for name, value in CARD_DEFAULTS.items()
    },
    **{f"deck.{name}": build_deck(**{name: value}) for name, value in DECK_DEFAULTS.items()},
    "deckCard": build_deck_card(),
    "spread": build_spread(),
    "purged spread": build_spread() | {"deletedAt": LATER_TIME, "content": None},
}
PHOTO = build_photo()
DECK_CARD = build_deck_card(photo=PHOTO)


@pytest.mark.parametrize("record", VERSION_2_RECORDS.values(), ids=list(VERSION_2_RECORDS))
def test_field_or_record_type_requires_version_2(device, record):
    [version_1_result] = device.push_records(record)
    [version_2_result] = device.push_records(record, schemaVersion=2)

    assert version_1_result["errorCode"] == "invalid_record"
    assert version_2_result["status"] == "accepted"


def test_version_2_records_are_stored_unchanged(device):
    records = [
        build_reading(
            cardSystem="thoth",
            layout=[build_position()],
            tags=["work"],
            querent="Rowan",
            isFavorite=True,
            answer="unclear",
            cards=[build_card(cardSystem="custom", isFreeText=True, note="Wait")],
        ),
        build_deck(
            author="Ash",
            url="https://example.com",
            priceText="24 €",
            suitNames=build_suit_names("Rods"),
            formerNames=["Garden"],
        ),
        build_deck_card(cardKey="the_star", formerNames=["Crane"], meaning="Hope", photo=PHOTO),
        build_spread(notes="Monthly"),
    ]

    device.push_records(*records, schemaVersion=2)

    assert device.pull_records(schemaVersion=2) == records


def test_version_1_conflict_copy_has_no_version_2_field(device):
    reading = build_reading()
    device.push_records(edit_record(reading, EARLIER_TIME))

    device.push_records(edit_record(reading, notes="edited"))

    [copy] = [record for record in device.pull_records() if record["conflictSourceId"]]
    assert copy["content"] == reading["content"]


def test_version_1_reading_equals_reading_with_defaults(device):
    card = build_card()
    reading = build_reading(cards=[card])
    device.push_records(edit_record(reading))

    upgraded = edit_record(reading, **READING_DEFAULTS, cards=[card | CARD_DEFAULTS])
    device.push_records(upgraded, schemaVersion=2)

    assert len(device.pull_records(schemaVersion=2)) == 1


def test_version_1_deck_equals_deck_with_defaults(device):
    deck = build_deck()
    device.push_records(edit_record(deck))

    device.push_records(edit_record(deck, **DECK_DEFAULTS), schemaVersion=2)

    assert len(device.pull_records(schemaVersion=2)) == 1


def test_deck_card_photo_is_missing_before_its_upload(device):
    device.push_records(DECK_CARD, schemaVersion=2)

    assert device.pull_page(schemaVersion=2)["missingMediaKeys"] == [PHOTO["id"]]


@pytest.mark.parametrize(
    ("next_version", "expected_status"),
    [
        pytest.param(edit_record(DECK_CARD, name="Crane"), 200, id="photo kept"),
        pytest.param(edit_record(DECK_CARD, photo=None), 404, id="photo removed"),
        pytest.param(delete_record(DECK_CARD), 404, id="record deleted"),
    ],
)
def test_purge_deletes_deck_card_photo_only_if_unreferenced(
    device, run_purge, next_version, expected_status
):
    device.push_records(DECK_CARD, schemaVersion=2)
    device.upload_photo(PHOTO["id"], encode_image())
    device.push_records(next_version, schemaVersion=2)

    run_purge(after=timedelta(days=30))

    assert device.download_photo(PHOTO["id"]).status_code == expected_status
