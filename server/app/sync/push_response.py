from dataclasses import dataclass
from uuid import UUID

from app.sync.schemas import CursorRange, PushItem, PushResponse, RejectedResult
from app.sync.serialization import serialize_with_items


@dataclass(frozen=True)
class PushOutcome:
    epoch: str
    # The JSON text of the version that is now stored, for each accepted record.
    documents_by_id: dict[UUID, str]
    cursor_range: CursorRange | None


def serialize_push_response(items: list[PushItem], outcome: PushOutcome) -> str:
    envelope = PushResponse(epoch=outcome.epoch, results=[], cursor_range=outcome.cursor_range)
    results = [_serialize_result(item, outcome) for item in items]
    return serialize_with_items(envelope, "results", results)


def _serialize_result(item: PushItem, outcome: PushOutcome) -> str:
    if isinstance(item, RejectedResult):
        return item.model_dump_json()
    return f'{{"id":"{item.id}","status":"accepted","record":{outcome.documents_by_id[item.id]}}}'
