"""An auth session is the chain of refresh tokens that descends from one sign-in."""

import secrets
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.account.deletion import confirm_deletion
from app.account.models import User
from app.auth.access_tokens import decode_user_id, encode_access_token
from app.auth.hashing import compute_hash
from app.auth.models import RefreshToken
from app.auth.schemas import TokenResponse
from app.context import AppContext
from app.errors import ApiError, ErrorCode
from app.restore import recover_from_restore

REFRESH_TOKEN_LIFETIME = timedelta(days=365)


def start_auth_session(session: AsyncSession, context: AppContext, user_id: UUID) -> TokenResponse:
    """Issue the first tokens of a sign-in. The caller commits."""
    return _issue_tokens(session, context, user_id, uuid4(), predecessor_hash=None)


async def refresh_auth_session(
    session: AsyncSession, context: AppContext, refresh_token: str, access_token: str | None
) -> TokenResponse:
    """Issue a successor of `refresh_token`, which stays valid until a successor is used."""
    await recover_from_restore(session, context.media_storage)
    token_hash = compute_hash(refresh_token)
    await _lock_token_owner(session, token_hash)
    token = await session.get(RefreshToken, token_hash)
    if token is None or token.expires_at <= context.clock():
        if access_token is not None:
            await _check_not_deleted(session, context, access_token)
        raise ApiError(ErrorCode.UNAUTHORIZED, "refreshToken is unknown, revoked or expired")
    await session.execute(
        delete(RefreshToken).where(
            RefreshToken.session_id == token.session_id,
            RefreshToken.token_hash != token_hash,
            # A late duplicate of this request must not revoke the successor that the app holds.
            RefreshToken.predecessor_hash.is_distinct_from(token_hash),
        )
    )
    tokens = _issue_tokens(session, context, token.user_id, token.session_id, token_hash)
    await session.commit()
    return tokens


async def end_auth_session(session: AsyncSession, refresh_token: str) -> None:
    token_hash = compute_hash(refresh_token)
    await _lock_token_owner(session, token_hash)
    if token := await session.get(RefreshToken, token_hash):
        await session.execute(delete(RefreshToken).filter_by(session_id=token.session_id))
    await session.commit()


async def _check_not_deleted(session: AsyncSession, context: AppContext, access_token: str) -> None:
    user_id = decode_user_id(context.settings, access_token)
    if await confirm_deletion(session, context.media_storage, user_id):
        raise ApiError(ErrorCode.ACCOUNT_DELETED, "account of accessToken was deleted")


async def _lock_token_owner(session: AsyncSession, token_hash: str) -> None:
    """Prevent a refresh from adding a token while a logout or account deletion revokes them."""
    user_id = select(RefreshToken.user_id).filter_by(token_hash=token_hash).scalar_subquery()
    await session.execute(select(User.id).filter_by(id=user_id).with_for_update(key_share=True))


def _issue_tokens(
    session: AsyncSession,
    context: AppContext,
    user_id: UUID,
    auth_session_id: UUID,
    predecessor_hash: str | None,
) -> TokenResponse:
    now = context.clock()
    refresh_token = secrets.token_urlsafe(32)
    session.add(
        RefreshToken(
            token_hash=compute_hash(refresh_token),
            user_id=user_id,
            session_id=auth_session_id,
            predecessor_hash=predecessor_hash,
            expires_at=now + REFRESH_TOKEN_LIFETIME,
        )
    )
    return TokenResponse(
        access_token=encode_access_token(context.settings, user_id, now),
        refresh_token=refresh_token,
        user_id=user_id,
    )
