"""The query that starts every authenticated request."""

from dataclasses import dataclass
from typing import Literal
from uuid import UUID

from sqlalchemy import Uuid, bindparam, exists, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.account.models import User
from app.auth.access_tokens import AccessClaims
from app.auth.models import RefreshToken
from app.context import AppContext
from app.errors import ApiError, ErrorCode
from app.restore import SELECT_EPOCH, recover_from_restore

LockMode = Literal["none", "key_share", "no_key_update"]

SESSION_ID = bindparam("session_id", type_=Uuid)
HAS_SESSION = exists().where(
    RefreshToken.user_id == User.id,
    or_(RefreshToken.session_id == SESSION_ID, SESSION_ID.is_(None)),
)
SELECT_ACCOUNT = select(
    User.id,
    User.latest_revision,
    User.schema_version,
    User.record_byte_count,
    (SELECT_EPOCH.scalar_subquery() + User.epoch_suffix).label("epoch"),
).where(User.id == bindparam("user_id"), HAS_SESSION)
STATEMENTS_BY_LOCK_MODE = {
    "none": SELECT_ACCOUNT,
    "key_share": SELECT_ACCOUNT.with_for_update(read=True, key_share=True),
    "no_key_update": SELECT_ACCOUNT.with_for_update(key_share=True),
}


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
    statement = STATEMENTS_BY_LOCK_MODE[lock_mode]
    parameters = {"user_id": claims.user_id, "session_id": claims.session_id}
    row = (await session.execute(statement, parameters)).first()
    if row is not None and row.epoch is None:
        await session.rollback()
        await recover_from_restore(session, context.media_storage)
        row = (await session.execute(statement, parameters)).first()
    if row is None:
        raise ApiError(ErrorCode.UNAUTHORIZED, "session of the access token has ended")
    return Account(*row)
