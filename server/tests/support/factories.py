"""Builds records in their JSON form, as the app sends them."""

from io import BytesIO
from uuid import uuid4

from PIL import Image

EARLIER_TIME = "2025-03-01T09:00:00.000Z"
CREATION_TIME = "2025-03-01T10:00:00.000Z"
LATER_TIME = "2025-03-01T12:00:00.000Z"


def create_id() -> str:
    return str(uuid4())


def build_card(**overrides) -> dict:
    return {
        "id": create_id(),
        "order": 0,
        "name": "The Star",
        "position": None,
        "reversed": False,
        "cardKey": "the_star",
        "deckId": None,
        "deckNameText": None,
    } | overrides


def build_photo(**overrides) -> dict:
    return {"id": create_id(), "order": 0, "width": 1600, "height": 1200} | overrides


def build_reading(**content_overrides) -> dict:
    content = {
        "occurredAt": CREATION_TIME,
        "utcOffsetMinutes": 60,
        "question": "What needs my attention?",
        "type": "single",
        "customTypeLabel": None,
        "deckId": None,
        "deckNameText": None,
        "interpretation": "<p>Hope</p>",
        "notes": "original",
        "followUpDate": "2025-04-01",
        "outcome": None,
        "cards": [build_card()],
        "photos": [],
    }
    return _build_record("reading", content | content_overrides)


def build_deck(**content_overrides) -> dict:
    content = {
        "name": "Moon Garden",
        "kind": "oracle",
        "status": "owned",
        "cardSystem": "custom",
        "cardCount": 44,
        "themes": ["botanical"],
        "notes": None,
        "photos": [],
    }
    return _build_record("deck", content | content_overrides)


def build_profile(user_id: str, **content_overrides) -> dict:
    content = {
        "id": create_id(),
        "penName": "Traveler",
        "archetype": "wanderer",
        "pace": "weekly",
        "reminderTime": "08:00",
        "locale": "en",
    }
    return _build_record("profile", content | content_overrides) | {"id": user_id}


def build_deck_card(**content_overrides) -> dict:
    content = {
        "deckId": create_id(),
        "cardKey": None,
        "name": "The Heron",
        "formerNames": [],
        "meaning": None,
        "photo": None,
    }
    return _build_record("deckCard", content | content_overrides)


def build_position(**overrides) -> dict:
    return {"label": "Past", "x": -1.25, "y": 0, "scale": 1, "isSideways": False} | overrides


def build_spread(**content_overrides) -> dict:
    content = {"name": "New moon", "layout": [build_position()], "notes": None}
    return _build_record("spread", content | content_overrides)


def build_suit_names(name: str | None) -> dict:
    return dict.fromkeys(("wands", "cups", "swords", "pentacles"), name)


def edit_record(base_record: dict, updated_at: str = LATER_TIME, **content_overrides) -> dict:
    return base_record | {
        "mutationId": create_id(),
        "ancestorMutationIds": [*base_record["ancestorMutationIds"], base_record["mutationId"]],
        "updatedAt": updated_at,
        "content": base_record["content"] | content_overrides,
    }


def delete_record(base_record: dict, deleted_at: str = LATER_TIME) -> dict:
    return edit_record(base_record, deleted_at) | {"deletedAt": deleted_at}


def encode_image(color: str = "indigo", size=(64, 48), image_format: str = "JPEG") -> bytes:
    output = BytesIO()
    Image.new("RGB", size, color).save(output, image_format)
    return output.getvalue()


def _build_record(record_type: str, content: dict) -> dict:
    return {
        "id": create_id(),
        "recordType": record_type,
        "mutationId": create_id(),
        "ancestorMutationIds": [],
        "createdAt": CREATION_TIME,
        "updatedAt": CREATION_TIME,
        "deletedAt": None,
        "conflictSourceId": None,
        "content": content,
    }
