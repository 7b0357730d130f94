from typing import Annotated

from fastapi import APIRouter, Query, Response

from app.dependencies import Context, UserId
from app.error_responses import describe_errors
from app.errors import ErrorCode
from app.sync.pull import load_changes_json
from app.sync.push import apply_push
from app.sync.sanitized_json import SanitizedJsonRoute
from app.sync.schemas import PullResponse, PushRequest, PushResponse

router = APIRouter(
    prefix="/sync",
    tags=["sync"],
    route_class=SanitizedJsonRoute,
    responses=describe_errors(
        ErrorCode.UNAUTHORIZED, ErrorCode.EPOCH_MISMATCH, ErrorCode.INVALID_REQUEST
    ),
)


@router.post(
    "/push", response_model=PushResponse, responses=describe_errors(ErrorCode.PAYLOAD_TOO_LARGE)
)
async def push_records(context: Context, user_id: UserId, body: PushRequest) -> Response:
    """Merges the records in one transaction. An invalid record is rejected on its own."""
    return Response(
        await apply_push(context.engine, user_id, body, context.clock()),
        media_type="application/json",
    )


@router.get("/pull", response_model=PullResponse)
async def pull_records(
    context: Context,
    user_id: UserId,
    since: Annotated[int, Query(ge=0, description="The previous cursor, or 0 at first.")] = 0,
    epoch: str | None = None,
) -> Response:
    """Returns one page of the records that changed after the cursor, oldest change first."""
    return Response(
        await load_changes_json(context.engine, user_id, since, epoch),
        media_type="application/json",
        headers={"Cache-Control": "no-store"},
    )
