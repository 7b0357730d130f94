from typing import Literal

from fastapi import APIRouter

from app.dependencies import Context, Session
from app.error_responses import describe_errors
from app.restore import recover_from_restore
from app.schemas import ApiModel

router = APIRouter(tags=["health"])


class HealthResponse(ApiModel):
    status: Literal["ok"]


@router.get("/health", responses=describe_errors())
async def check_health(session: Session, context: Context) -> HealthResponse:
    """Succeeds when this worker can query the database."""
    # Reads a table, so that a database without the schema fails.
    await recover_from_restore(session, context.media_storage)
    return HealthResponse(status="ok")
