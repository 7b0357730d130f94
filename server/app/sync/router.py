from typing import Annotated

import orjson
from fastapi import APIRouter, Query, Response

from app.dependencies import Context, Session, UserId
from app.error_responses import describe_errors
from app.errors import ErrorCode
from app.schemas import ApiModel
from app.sync.content import MAX_SAFE_INTEGER
from app.sync.pull import load_changes
from app.sync.push import apply_push
from app.sync.schemas import PullResponse, PushRequest, PushResponse

router = APIRouter(
    prefix="/sync",
    tags=["sync"],
    responses=describe_errors(
        ErrorCode.UNAUTHORIZED, ErrorCode.EPOCH_MISMATCH, ErrorCode.INVALID_REQUEST
    ),
)


class DocumentResponse(Response):
    """Serializes a model with RecordDocument fields, which FastAPI's serializer cannot embed."""

    media_type = "application/json"

    def render(self, content: ApiModel) -> bytes:
        # `default` converts asyncpg's UUID subclass.
        return orjson.dumps(content.model_dump(), default=str)


@router.post(
    "/push", response_model=PushResponse, responses=describe_errors(ErrorCode.PAYLOAD_TOO_LARGE)
)
async def push_records(
    session: Session, context: Context, user_id: UserId, body: PushRequest
) -> DocumentResponse:
    """Merges the records in one transaction. An invalid record is rejected on its own."""
    return DocumentResponse(await apply_push(session, user_id, body, context.clock()))


@router.get("/pull", response_model=PullResponse)
async def pull_records(
    session: Session,
    user_id: UserId,
    since: Annotated[
        int, Query(ge=0, le=MAX_SAFE_INTEGER, description="The `cursor` of the previous pull.")
    ] = 0,
    epoch: str | None = None,
) -> DocumentResponse:
    """Returns one page of the records that changed after the cursor, oldest change first."""
    page = await load_changes(session, user_id, since, epoch)
    return DocumentResponse(page, headers={"Cache-Control": "no-store"})
