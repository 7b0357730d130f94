"""A session is the chain of refresh tokens that descends from one sign-in."""

import secrets
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import delete, insert, select
from sqlalchemy.ext.asyncio import AsyncConnection

from app.account.models import User
from app.auth.access_tokens import decode_user_id, encode_access_token
from app.auth.hashing import compute_hash
from app.auth.models import RefreshToken
from app.auth.schemas import TokenResponse
from app.context import AppContext
from app.errors import ApiError, ErrorCode

REFRESH_TOKEN_LIFETIME = timedelta(days=365)


async def start_session(
    context: AppContext, connection: AsyncConnection, user_id: UUID
) -> TokenResponse:
    return await _issue_tokens(context, connection, user_id, uuid4(), predecessor_hash=None)


async def refresh_session(
    context: AppContext, refresh_token: str, access_token: str | None
) -> TokenResponse:
    """Issue a successor of `refresh_token`, which stays valid until a successor is used."""
    token_hash = compute_hash(refresh_token)
    async with context.engine.begin() as connection:
        await _lock_token_owner(connection, token_hash)
        result = await connection.execute(
            select(RefreshToken.user_id, RefreshToken.session_id).where(
                RefreshToken.token_hash == token_hash, RefreshToken.expires_at > context.clock()
            )
        )
        token = result.first()
        if token is None:
            if access_token is not None:
                await _check_user_exists(connection, decode_user_id(context.settings, access_token))
            raise ApiError(ErrorCode.UNAUTHORIZED, "refreshToken is unknown, revoked or expired.")
        await connection.execute(
            delete(RefreshToken).where(
                RefreshToken.session_id == token.session_id,
                RefreshToken.token_hash != token_hash,
                # A late duplicate of this request must not revoke the successor that the app holds.
                RefreshToken.predecessor_hash.is_distinct_from(token_hash),
            )
        )
        return await _issue_tokens(context, connection, token.user_id, token.session_id, token_hash)


async def end_session(context: AppContext, refresh_token: str) -> None:
    token_hash = compute_hash(refresh_token)
    session_id = select(RefreshToken.session_id).filter_by(token_hash=token_hash).scalar_subquery()
    async with context.engine.begin() as connection:
        await _lock_token_owner(connection, token_hash)
        await connection.execute(delete(RefreshToken).filter_by(session_id=session_id))


async def _check_user_exists(connection: AsyncConnection, user_id: UUID) -> None:
    if await connection.scalar(select(User.id).filter_by(id=user_id)) is None:
        raise ApiError(ErrorCode.ACCOUNT_DELETED, "The account of accessToken has been deleted.")


async def _lock_token_owner(connection: AsyncConnection, token_hash: str) -> None:
    """Prevent a refresh from adding a token while a logout or account deletion revokes them."""
    user_id = select(RefreshToken.user_id).filter_by(token_hash=token_hash).scalar_subquery()
    await connection.execute(select(User.id).filter_by(id=user_id).with_for_update(key_share=True))


async def _issue_tokens(
    context: AppContext,
    connection: AsyncConnection,
    user_id: UUID,
    session_id: UUID,
    predecessor_hash: str | None,
) -> TokenResponse:
    now = context.clock()
    refresh_token = secrets.token_urlsafe(32)
    await connection.execute(
        insert(RefreshToken).values(
            token_hash=compute_hash(refresh_token),
            user_id=user_id,
            session_id=session_id,
            predecessor_hash=predecessor_hash,
            expires_at=now + REFRESH_TOKEN_LIFETIME,
        )
    )
    return TokenResponse(
        access_token=encode_access_token(context.settings, user_id, now),
        refresh_token=refresh_token,
        user_id=user_id,
    )
