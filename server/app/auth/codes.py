"""Sign-in with a one-time code sent by mail."""

import hmac
import secrets
from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from app.account.service import find_or_create_user
from app.auth.code_mail import build_code_mail
from app.auth.hashing import compute_keyed_hash
from app.auth.models import SignInCode
from app.auth.rate_limits import check_code_rate_limits, get_client_network
from app.auth.schemas import Language, TokenResponse
from app.auth.sessions import start_auth_session
from app.context import AppContext
from app.errors import ApiError, ErrorCode
from app.restore import recover_from_restore
from app.settings import Settings

CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPT_COUNT = 5


async def send_code(
    session: AsyncSession, context: AppContext, email: str, language: Language, client_host: str
) -> None:
    """Mail a new code. A failed send keeps the previous code valid and counts against no limit."""
    code = f"{secrets.randbelow(1_000_000):06d}"
    sign_in_code = await _reserve_code(session, context, email, client_host)
    # No transaction spans the send: a slow mail server would exhaust the connection pool.
    await session.commit()
    try:
        await context.mailer.send_mail(
            build_code_mail(email, language, code, CODE_LIFETIME_MINUTES)
        )
    except ApiError:
        await session.delete(sign_in_code)
        await session.commit()
        raise
    sign_in_code.code_hash = _hash_code(context.settings, email, code)
    await session.commit()


async def sign_in_with_code(
    session: AsyncSession, context: AppContext, email: str, code: str
) -> TokenResponse:
    await recover_from_restore(session, context.media_storage)
    if not await _attempt_code(session, context, email, code):
        # A rollback would erase the failed attempt.
        await session.commit()
        raise ApiError(ErrorCode.CODE_INVALID, "code does not match the latest code for email")
    user_id = await find_or_create_user(session, email, context.clock())
    tokens = start_auth_session(session, context, user_id)
    await session.commit()
    return tokens


async def _reserve_code(
    session: AsyncSession, context: AppContext, email: str, client_host: str
) -> SignInCode:
    now = context.clock()
    email_hash = _hash_email(context.settings, email)
    ip_hash = compute_keyed_hash(context.settings, "ip", get_client_network(client_host))
    await check_code_rate_limits(session, context.settings, email_hash, ip_hash, now)
    sign_in_code = SignInCode(email_hash=email_hash, ip_hash=ip_hash, created_at=now)
    session.add(sign_in_code)
    return sign_in_code


async def _attempt_code(session: AsyncSession, context: AppContext, email: str, code: str) -> bool:
    """Count one attempt on the latest code of `email`, and return whether `code` matches it."""
    latest_code = await session.scalar(
        select(SignInCode)
        .where(
            SignInCode.email_hash == _hash_email(context.settings, email),
            SignInCode.code_hash.is_not(None),
        )
        .order_by(SignInCode.id.desc())
        .limit(1)
        .with_for_update()
    )
    if latest_code is None or latest_code.code_hash is None:
        return False
    if context.clock() >= latest_code.created_at + timedelta(minutes=CODE_LIFETIME_MINUTES):
        raise ApiError(
            ErrorCode.CODE_EXPIRED, f"code expired after {CODE_LIFETIME_MINUTES} minutes"
        )
    if latest_code.attempt_count >= MAX_ATTEMPT_COUNT:
        raise ApiError(
            ErrorCode.CODE_ATTEMPTS_EXCEEDED, f"code locked after {MAX_ATTEMPT_COUNT} attempts"
        )

    is_match = hmac.compare_digest(latest_code.code_hash, _hash_code(context.settings, email, code))
    if is_match and latest_code.is_used:
        raise ApiError(ErrorCode.CODE_USED, "code has already been exchanged for tokens")
    latest_code.attempt_count += 1
    latest_code.is_used = latest_code.is_used or is_match
    return is_match


def _hash_email(settings: Settings, email: str) -> str:
    return compute_keyed_hash(settings, "email", email)


def _hash_code(settings: Settings, email: str, code: str) -> str:
    return compute_keyed_hash(settings, "code", f"{email}:{code}")
