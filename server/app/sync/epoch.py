from uuid import uuid4

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from app.account.access import Account
from app.account.models import User
from app.errors import ApiError, ErrorCode


async def check_epoch_and_cursor(
    session: AsyncSession, account: Account, client_epoch: str | None, cursor: int
) -> None:
    """Raise EPOCH_MISMATCH if the device has synced with a history that the database lost."""
    if client_epoch not in (None, account.epoch):
        raise ApiError(ErrorCode.EPOCH_MISMATCH, "epoch is outdated after a database restore")
    if cursor <= account.latest_revision:
        return
    if client_epoch is not None:
        # Once this device has resent its journal, the cursors of the others would look valid.
        await session.execute(
            update(User).filter_by(id=account.user_id).values(epoch_suffix=f":{uuid4()}")
        )
        await session.commit()
    raise ApiError(ErrorCode.EPOCH_MISMATCH, "cursor is above the account's latest revision")
