from typing import Annotated

import orjson
from fastapi import APIRouter, Query, Response

from app.dependencies import Claims, Context, Session
from app.error_responses import describe_errors
from app.errors import ErrorCode
from app.schemas import ApiModel
from app.sync.content import MAX_SAFE_INTEGER
from app.sync.pull import load_changes
from app.sync.push import apply_push
from app.sync.push_route import PushRoute
from app.sync.schema_versions import FIRST_SCHEMA_VERSION
from app.sync.schemas import PullResponse, PushRequest, PushResponse

COMMON_ERRORS = (
    ErrorCode.UNAUTHORIZED,
    ErrorCode.EPOCH_MISMATCH,
    ErrorCode.INVALID_REQUEST,
    ErrorCode.UPDATE_REQUIRED,
    ErrorCode.SERVER_OUTDATED,
)

push_router = APIRouter(prefix="/sync", tags=["sync"], route_class=PushRoute)
pull_router = APIRouter(prefix="/sync", tags=["sync"])


class DocumentResponse(Response):
    """Serializes a model with RecordDocument fields, which FastAPI's serializer cannot embed."""

    media_type = "application/json"

    def render(self, content: ApiModel) -> bytes:
        # `default` converts asyncpg's UUID subclass.
        return orjson.dumps(content.model_dump(), default=str)


@push_router.post(
    "/push",
    response_model=PushResponse,
    responses=describe_errors(*COMMON_ERRORS, ErrorCode.PAYLOAD_TOO_LARGE),
)
async def push_records(
    session: Session, context: Context, claims: Claims, body: PushRequest
) -> DocumentResponse:
    """Merges the records in one transaction. An invalid record is rejected on its own."""
    return DocumentResponse(await apply_push(session, context, claims, body))


@pull_router.get("/pull", response_model=PullResponse, responses=describe_errors(*COMMON_ERRORS))
async def pull_records(
    session: Session,
    context: Context,
    claims: Claims,
    since: Annotated[
        int, Query(ge=0, le=MAX_SAFE_INTEGER, description="The `cursor` of the previous pull.")
    ] = 0,
    epoch: str | None = None,
    schema_version: Annotated[
        int,
        Query(
            alias="schemaVersion", ge=FIRST_SCHEMA_VERSION, description="The app's schema version."
        ),
    ] = FIRST_SCHEMA_VERSION,
) -> DocumentResponse:
    """Returns one page of the records that changed after the cursor, oldest change first."""
    page = await load_changes(session, context, claims, since, epoch, schema_version)
    return DocumentResponse(page, headers={"Cache-Control": "no-store"})
