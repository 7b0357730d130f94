from typing import Literal

from fastapi import APIRouter

from app.dependencies import Session
from app.error_responses import describe_errors
from app.schemas import ApiModel
from app.sync.epoch import load_epoch

router = APIRouter(tags=["health"])


class HealthResponse(ApiModel):
    status: Literal["ok"]


@router.get("/health", responses=describe_errors())
async def check_health(session: Session) -> HealthResponse:
    """Succeeds when this worker can query the database."""
    # Reads a table, so that a database without the schema fails.
    await load_epoch(session)
    return HealthResponse(status="ok")
