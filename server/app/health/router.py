from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from app.dependencies import Context
from app.error_responses import describe_errors
from app.schemas import ApiModel
from app.sync.epoch import CURRENT_EPOCH

router = APIRouter(tags=["health"])


class HealthResponse(ApiModel):
    status: Literal["ok"]


@router.get("/health", responses=describe_errors())
async def check_health(context: Context) -> HealthResponse:
    """Succeeds when this worker can query the database."""
    async with context.engine.connect() as connection:
        # Reads a table, so that a database without the schema fails.
        await connection.execute(select(CURRENT_EPOCH))
    return HealthResponse(status="ok")
