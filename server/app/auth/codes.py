"""Sign-in with a one-time code sent by mail."""

import hmac
import secrets
from datetime import timedelta

from sqlalchemy import delete, insert, select, update
from sqlalchemy.ext.asyncio import AsyncConnection

from app.account.service import find_or_create_user
from app.auth.code_mail import build_code_mail
from app.auth.hashing import compute_keyed_hash
from app.auth.models import SignInCode
from app.auth.rate_limits import check_code_rate_limits, get_client_network
from app.auth.schemas import Language, TokenResponse
from app.auth.sessions import start_session
from app.context import AppContext
from app.errors import ApiError, ErrorCode
from app.settings import Settings

CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPT_COUNT = 5


async def send_code(context: AppContext, email: str, language: Language, client_host: str) -> None:
    """Mail a new code. A failed send keeps the previous code valid and counts against no limit."""
    code = f"{secrets.randbelow(1_000_000):06d}"
    # No transaction spans the send: a slow mail server would exhaust the connection pool.
    code_id = await _reserve_code(context, email, client_host)
    try:
        await context.mailer.send_mail(
            build_code_mail(email, language, code, CODE_LIFETIME_MINUTES)
        )
    except ApiError:
        async with context.engine.begin() as connection:
            await connection.execute(delete(SignInCode).filter_by(id=code_id))
        raise
    async with context.engine.begin() as connection:
        await connection.execute(
            update(SignInCode)
            .filter_by(id=code_id)
            .values(code_hash=_hash_code(context.settings, email, code))
        )


async def sign_in_with_code(context: AppContext, email: str, code: str) -> TokenResponse:
    async with context.engine.begin() as connection:
        if await _attempt_code(context, connection, email, code):
            user_id = await find_or_create_user(connection, email, context.clock())
            return await start_session(context, connection, user_id)
    # Raised after the commit, because a rollback would erase the attempt.
    raise ApiError(ErrorCode.CODE_INVALID, "code does not match the latest code for this email.")


async def _reserve_code(context: AppContext, email: str, client_host: str) -> int:
    now = context.clock()
    email_hash = _hash_email(context.settings, email)
    ip_hash = compute_keyed_hash(context.settings, "ip", get_client_network(client_host))
    async with context.engine.begin() as connection:
        await check_code_rate_limits(connection, context.settings, email_hash, ip_hash, now)
        result = await connection.execute(
            insert(SignInCode)
            .values(email_hash=email_hash, ip_hash=ip_hash, created_at=now)
            .returning(SignInCode.id)
        )
        return result.scalar_one()


async def _attempt_code(
    context: AppContext, connection: AsyncConnection, email: str, code: str
) -> bool:
    """Count one attempt on the latest code of `email`, and return whether `code` matches it."""
    result = await connection.execute(
        select(SignInCode)
        .where(
            SignInCode.email_hash == _hash_email(context.settings, email),
            SignInCode.code_hash.is_not(None),
        )
        .order_by(SignInCode.id.desc())
        .limit(1)
        .with_for_update()
    )
    latest_code = result.first()
    if latest_code is None:
        return False
    if context.clock() >= latest_code.created_at + timedelta(minutes=CODE_LIFETIME_MINUTES):
        raise ApiError(ErrorCode.CODE_EXPIRED, f"A code lasts {CODE_LIFETIME_MINUTES} minutes.")
    if latest_code.attempt_count >= MAX_ATTEMPT_COUNT:
        raise ApiError(
            ErrorCode.CODE_ATTEMPTS_EXCEEDED, f"A code allows {MAX_ATTEMPT_COUNT} attempts."
        )

    is_match = hmac.compare_digest(latest_code.code_hash, _hash_code(context.settings, email, code))
    if is_match and latest_code.is_used:
        raise ApiError(ErrorCode.CODE_USED, "code has already been exchanged for tokens.")
    await connection.execute(
        update(SignInCode)
        .filter_by(id=latest_code.id)
        .values(attempt_count=SignInCode.attempt_count + 1, is_used=latest_code.is_used or is_match)
    )
    return is_match


def _hash_email(settings: Settings, email: str) -> str:
    return compute_keyed_hash(settings, "email", email)


def _hash_code(settings: Settings, email: str, code: str) -> str:
    return compute_keyed_hash(settings, "code", f"{email}:{code}")
