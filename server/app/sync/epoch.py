from uuid import uuid4

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from app.errors import ApiError, ErrorCode
from app.sync.models import SyncEpoch


async def load_epoch(session: AsyncSession) -> str:
    return (await session.scalars(select(SyncEpoch.value))).one()


def check_epoch(client_epoch: str | None, current_epoch: str) -> None:
    if client_epoch is not None and client_epoch != current_epoch:
        raise ApiError(ErrorCode.EPOCH_MISMATCH, "epoch is outdated after a database restore")


async def replace_epoch(session: AsyncSession) -> str:
    # Random, because a counter would repeat a value when the same backup is restored twice.
    epoch = str(uuid4())
    await session.execute(update(SyncEpoch).values(value=epoch))
    await session.commit()
    return epoch
