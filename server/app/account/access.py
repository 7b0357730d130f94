"""The query that starts every authenticated request."""

from dataclasses import dataclass
from typing import Literal
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from app.account.models import User
from app.auth.access_tokens import AccessClaims
from app.auth.models import RefreshToken
from app.context import AppContext
from app.errors import ApiError, ErrorCode
from app.restore import recover_from_restore, select_epoch

LockMode = Literal["none", "key_share", "no_key_update"]


@dataclass(frozen=True)
class Account:
    user_id: UUID
    latest_revision: int
    schema_version: int
    record_byte_count: int
    epoch: str


async def load_account(
    session: AsyncSession, context: AppContext, claims: AccessClaims, lock_mode: LockMode = "none"
) -> Account:
    """Return the account, or raise UNAUTHORIZED. Must be the first query of its transaction."""
    auth_sessions = select(RefreshToken.session_id).filter_by(user_id=claims.user_id)
    if claims.session_id is not None:
        auth_sessions = auth_sessions.filter_by(session_id=claims.session_id)
    statement = select(
        User.id,
        User.latest_revision,
        User.schema_version,
        User.record_byte_count,
        (select_epoch().scalar_subquery() + User.epoch_suffix).label("epoch"),
    ).where(User.id == claims.user_id, auth_sessions.exists())
    if lock_mode != "none":
        statement = statement.with_for_update(read=lock_mode == "key_share", key_share=True)

    row = (await session.execute(statement)).first()
    if row is not None and row.epoch is None:
        await session.rollback()
        await recover_from_restore(session, context.media_storage)
        row = (await session.execute(statement)).first()
    if row is None:
        raise ApiError(ErrorCode.UNAUTHORIZED, "session of the access token has ended")
    return Account(*row)
