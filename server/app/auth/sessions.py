"""An auth session is the chain of refresh tokens that descends from one sign-in.

A refresh token is `<family>.<random value>`. Its successors keep the family, so a replaced token
still identifies its session after its own row is deleted.
"""

import secrets
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.account.deletion import confirm_deletion
from app.account.models import User
from app.auth.access_tokens import decode_access_token, encode_access_token
from app.auth.hashing import compute_hash
from app.auth.models import RefreshToken
from app.auth.schemas import TokenResponse
from app.context import AppContext
from app.errors import ApiError, ErrorCode
from app.restore import recover_from_restore

REFRESH_TOKEN_LIFETIME = timedelta(days=365)
MAX_SUCCESSOR_COUNT = 20


def start_auth_session(session: AsyncSession, context: AppContext, user_id: UUID) -> TokenResponse:
    """Issue the first tokens of a sign-in. The caller commits."""
    return _issue_tokens(session, context, user_id, uuid4(), predecessor=None)


async def refresh_auth_session(
    session: AsyncSession, context: AppContext, refresh_token: str, access_token: str | None
) -> TokenResponse:
    """Issue a successor of `refresh_token`, which stays valid until a successor is used."""
    await recover_from_restore(session, context.media_storage)
    await _lock_token_owner(session, refresh_token)
    token = await session.get(RefreshToken, compute_hash(refresh_token))
    if token is None or token.expires_at <= context.clock():
        # A replaced token was copied, and either of its holders may be the owner.
        await end_auth_session(session, refresh_token)
        if access_token is not None:
            await _check_not_deleted(session, context, access_token)
        raise ApiError(ErrorCode.UNAUTHORIZED, "refreshToken is unknown, revoked or expired")
    await _delete_replaced_tokens(session, token)
    tokens = _issue_tokens(session, context, token.user_id, token.session_id, refresh_token)
    await session.commit()
    return tokens


async def end_auth_session(session: AsyncSession, refresh_token: str) -> None:
    """Revoke the refresh and access tokens of the session that issued `refresh_token`."""
    await _lock_token_owner(session, refresh_token)
    session_ids = select(RefreshToken.session_id).filter_by(family_hash=_hash_family(refresh_token))
    await session.execute(delete(RefreshToken).where(RefreshToken.session_id.in_(session_ids)))
    await session.commit()


async def _delete_replaced_tokens(session: AsyncSession, token: RefreshToken) -> None:
    # A late duplicate of this request must not revoke the successor that the app holds.
    latest_successors = (
        select(RefreshToken.token_hash)
        .filter_by(session_id=token.session_id, predecessor_hash=token.token_hash)
        .order_by(RefreshToken.expires_at.desc())
        .limit(MAX_SUCCESSOR_COUNT - 1)
    )
    await session.execute(
        delete(RefreshToken).where(
            RefreshToken.session_id == token.session_id,
            RefreshToken.token_hash != token.token_hash,
            RefreshToken.token_hash.not_in(latest_successors),
        )
    )


async def _check_not_deleted(session: AsyncSession, context: AppContext, access_token: str) -> None:
    claims = decode_access_token(context.settings, access_token)
    if await confirm_deletion(session, context.media_storage, claims.user_id):
        raise ApiError(ErrorCode.ACCOUNT_DELETED, "account of accessToken was deleted")


async def _lock_token_owner(session: AsyncSession, refresh_token: str) -> None:
    """Prevent a refresh from adding a token while a logout or account deletion revokes them."""
    user_ids = select(RefreshToken.user_id).filter_by(family_hash=_hash_family(refresh_token))
    await session.execute(
        select(User.id).where(User.id.in_(user_ids)).with_for_update(key_share=True)
    )


def _get_family(refresh_token: str) -> str:
    return refresh_token.partition(".")[0]


def _hash_family(refresh_token: str) -> str:
    return compute_hash(_get_family(refresh_token))


def _issue_tokens(
    session: AsyncSession,
    context: AppContext,
    user_id: UUID,
    auth_session_id: UUID,
    predecessor: str | None,
) -> TokenResponse:
    now = context.clock()
    family = _get_family(predecessor) if predecessor else secrets.token_urlsafe(32)
    refresh_token = f"{family}.{secrets.token_urlsafe(32)}"
    session.add(
        RefreshToken(
            token_hash=compute_hash(refresh_token),
            user_id=user_id,
            session_id=auth_session_id,
            family_hash=_hash_family(refresh_token),
            predecessor_hash=compute_hash(predecessor) if predecessor else None,
            expires_at=now + REFRESH_TOKEN_LIFETIME,
        )
    )
    return TokenResponse(
        access_token=encode_access_token(context.settings, user_id, auth_session_id, now),
        refresh_token=refresh_token,
        user_id=user_id,
    )
