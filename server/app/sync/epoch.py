from uuid import uuid4

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncEngine

from app.errors import ApiError, ErrorCode
from app.sync.models import SyncEpoch

CURRENT_EPOCH = select(SyncEpoch.value).label("epoch")


def check_epoch(client_epoch: str | None, current_epoch: str) -> None:
    if client_epoch is not None and client_epoch != current_epoch:
        raise ApiError(ErrorCode.EPOCH_MISMATCH, "epoch is outdated: the database was restored.")


async def replace_epoch(engine: AsyncEngine) -> str:
    # Random, because a counter would repeat a value when the same backup is restored twice.
    epoch = str(uuid4())
    async with engine.begin() as connection:
        await connection.execute(update(SyncEpoch).values(value=epoch))
    return epoch
