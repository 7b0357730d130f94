from uuid import UUID, uuid5

import pytest

from tests.support.factories import (
    CREATION_TIME,
    EARLIER_TIME,
    LATER_TIME,
    build_photo,
    build_profile,
    build_reading,
    delete_record,
    edit_record,
)

BASE = build_reading()
LOSER = edit_record(BASE, EARLIER_TIME, notes="loser")
WINNER = edit_record(BASE, LATER_TIME, notes="winner")
COPY = LOSER | {
    "id": str(uuid5(UUID(BASE["id"]), LOSER["mutationId"])),
    "conflictSourceId": BASE["id"],
    "ancestorMutationIds": [],
}


@pytest.fixture(params=[list, reversed], ids=["in order", "in reverse order"])
def push_concurrent_versions(request, device):
    def push_versions(*versions, **fields):
        for version in request.param(versions):
            device.push_records(version, **fields)

    return push_versions


def test_later_version_wins_and_loser_becomes_conflict_copy(device, push_concurrent_versions):
    push_concurrent_versions(LOSER, WINNER)

    assert {record["id"]: record for record in device.pull_records()} == {
        BASE["id"]: WINNER | {"ancestorMutationIds": []},
        COPY["id"]: COPY,
    }


def test_minor_change_is_merged_into_a_concurrent_version(device, push_concurrent_versions):
    times = {"minorChangeTimes": {"isFavorite": EARLIER_TIME}}
    favorite = BASE | times | {"content": BASE["content"] | {"isFavorite": True}}

    push_concurrent_versions(favorite, WINNER, schemaVersion=2)

    content = WINNER["content"] | {"isFavorite": True}
    assert device.pull_records(schemaVersion=2) == [
        WINNER | times | {"ancestorMutationIds": [], "content": content}
    ]


@pytest.mark.parametrize(
    "changes",
    [
        {"notes": None},
        {"outcome": None},
        {"interpretation": ""},
        {"cards": [], "followUpDate": None},
        {"photos": [], "followUpDate": None},
    ],
)
def test_losing_removal_is_copied(device, push_concurrent_versions, changes):
    base = build_reading(outcome="written", photos=[build_photo()])

    push_concurrent_versions(
        edit_record(base, EARLIER_TIME, **changes), edit_record(base, LATER_TIME)
    )

    assert len(device.pull_records()) == 2


@pytest.mark.parametrize("updated_at", [EARLIER_TIME, LATER_TIME, "2025-03-01T13:00:00+02:00"])
def test_version_that_is_not_later_receives_stored_version(device, updated_at):
    device.push_records(WINNER)

    [result] = device.push_records(edit_record(BASE, updated_at, notes="incoming"))

    assert result["record"]["content"]["notes"] == "winner"


@pytest.mark.parametrize("deleted_at", [EARLIER_TIME, LATER_TIME])
def test_edit_is_kept_after_concurrent_deletion(device, push_concurrent_versions, deleted_at):
    edited = edit_record(BASE, CREATION_TIME, notes="edited")

    push_concurrent_versions(edited, delete_record(BASE, deleted_at))

    assert device.pull_live_notes() == {"edited"}


def test_losing_tombstone_is_not_copied(device, push_concurrent_versions):
    push_concurrent_versions(delete_record(BASE, EARLIER_TIME), WINNER)

    assert len(device.pull_records()) == 1


def test_losing_profile_is_not_copied(device, push_concurrent_versions):
    profile = build_profile(device.user_id)

    push_concurrent_versions(
        edit_record(profile, EARLIER_TIME, penName="Ash"),
        edit_record(profile, LATER_TIME, penName="Rowan"),
    )

    assert [record["content"]["penName"] for record in device.pull_records()] == ["Rowan"]


def test_loser_with_equal_content_is_not_copied(device, push_concurrent_versions):
    push_concurrent_versions(edit_record(BASE, EARLIER_TIME, notes="winner"), WINNER)

    assert len(device.pull_records()) == 1


def test_card_without_deck_name_equals_card_with_null_name(device, push_concurrent_versions):
    [card] = BASE["content"]["cards"]
    cards = [{key: value for key, value in card.items() if key != "deckNameText"}]

    push_concurrent_versions(edit_record(BASE, EARLIER_TIME, notes="winner", cards=cards), WINNER)

    assert len(device.pull_records()) == 1


def test_replay_of_uncopied_loser_creates_no_copy(device, push_concurrent_versions):
    equal_loser = edit_record(BASE, EARLIER_TIME, notes="winner")
    push_concurrent_versions(equal_loser, WINNER)
    device.push_records(edit_record(WINNER, notes="edited winner"))

    device.push_records(equal_loser)

    assert device.pull_live_notes() == {"edited winner"}


def test_existing_copy_is_not_overwritten(device, push_concurrent_versions):
    device.push_records(edit_record(COPY, notes="edited copy") | {"conflictSourceId": None})

    push_concurrent_versions(LOSER, WINNER)

    assert device.pull_live_notes() == {"winner", "edited copy"}


def test_unedited_copy_is_deleted_when_its_author_replaces_it(device, push_concurrent_versions):
    push_concurrent_versions(LOSER, WINNER)

    device.push_records(edit_record(LOSER, CREATION_TIME, notes="edited loser"))

    assert device.pull_live_notes() == {"winner", "edited loser"}


def test_edited_copy_is_kept_when_its_author_replaces_it(device, push_concurrent_versions):
    device.push_records(LOSER, WINNER)

    push_concurrent_versions(
        edit_record(COPY, CREATION_TIME, notes="edited copy"),
        edit_record(LOSER, CREATION_TIME, notes="edited loser"),
    )

    assert device.pull_live_notes() == {"winner", "edited copy", "edited loser"}


def test_deleted_copy_has_new_mutation_id(device):
    device.push_records(LOSER, WINNER)

    device.push_records(edit_record(LOSER, CREATION_TIME, notes="edited loser"))

    [tombstone] = [record for record in device.pull_records() if record["id"] == COPY["id"]]
    assert tombstone["mutationId"] != COPY["mutationId"]


@pytest.mark.parametrize(
    ("stored", "incoming"),
    [([WINNER], LOSER), ([LOSER], WINNER), ([WINNER, LOSER], delete_record(LOSER, CREATION_TIME))],
    ids=["copy of incoming", "copy of stored", "deleted copy"],
)
def test_push_that_changes_a_copy_has_no_cursor_range(device, stored, incoming):
    device.push_records(*stored)

    assert device.send_push({"records": [incoming]}).json()["cursorRange"] is None


def test_first_versions_with_one_id_conflict(device, push_concurrent_versions):
    push_concurrent_versions(BASE, build_reading(notes="other") | {"id": BASE["id"]})

    assert device.pull_live_notes() == {"original", "other"}


def test_first_versions_with_one_id_conflict_within_a_batch(device):
    device.push_records(BASE, build_reading(notes="other") | {"id": BASE["id"]})

    assert device.pull_live_notes() == {"original", "other"}
