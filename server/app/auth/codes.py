"""One-time codes sent by mail. A code is valid only for the purpose that its mail states."""

import hmac
import secrets
from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from app.account.service import find_or_create_user
from app.auth.hashing import compute_keyed_hash
from app.auth.models import SignInCode
from app.auth.rate_limits import check_code_rate_limits, get_client_network, get_network_limit
from app.auth.schemas import CodePurpose, TokenResponse
from app.auth.sessions import start_auth_session
from app.context import AppContext
from app.errors import ApiError, ErrorCode
from app.mailer import Mail, SmtpConnectionError
from app.restore import recover_from_restore
from app.settings import Settings
from app.translations import TRANSLATIONS, Language

CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPT_COUNT = 5
HASH_PURPOSES: dict[CodePurpose, str] = {"sign_in": "code", "account_deletion": "deletion_code"}


async def send_code(
    session: AsyncSession,
    context: AppContext,
    email: str,
    language: Language,
    client_host: str,
    purpose: CodePurpose,
) -> None:
    """Mail a new code. A failed send keeps the previous code valid."""
    code = f"{secrets.randbelow(1_000_000):06d}"
    template = TRANSLATIONS[language]["mail"][purpose]
    body = template["body"].format(code=code, minutes=CODE_LIFETIME_MINUTES)
    sign_in_code = await _reserve_code(session, context, email, client_host)
    # No transaction spans the send: a slow mail server would exhaust the connection pool.
    await session.commit()
    try:
        await context.mailer.send_mail(Mail(email, template["subject"], body))
    except SmtpConnectionError:
        # An outage must not lock users out. A rejected mail still counts against the limits.
        await session.delete(sign_in_code)
        await session.commit()
        raise
    sign_in_code.code_hash = _hash_code(context.settings, purpose, email, code)
    await session.commit()


async def sign_in_with_code(
    session: AsyncSession, context: AppContext, email: str, code: str, client_host: str
) -> TokenResponse:
    await redeem_code(session, context, email, code, client_host, "sign_in")
    user_id = await find_or_create_user(session, email, context.clock())
    tokens = start_auth_session(session, context, user_id)
    await session.commit()
    return tokens


async def redeem_code(
    session: AsyncSession,
    context: AppContext,
    email: str,
    code: str,
    client_host: str,
    purpose: CodePurpose,
) -> None:
    """Mark `code` as used, or count a failed attempt and raise. The caller commits a success."""
    await recover_from_restore(session, context.media_storage)
    ip_hash = _hash_network(context.settings, client_host)
    code_hash = _hash_code(context.settings, purpose, email, code)
    for stored_code in await _lock_active_codes(session, context, email, ip_hash):
        stored_code.attempt_count += 1
        if hmac.compare_digest(stored_code.code_hash or "", code_hash):
            if stored_code.is_used:
                raise ApiError(ErrorCode.CODE_USED, "code has already been used")
            stored_code.is_used = True
            return
    # A rollback would erase the failed attempt.
    await session.commit()
    raise ApiError(ErrorCode.CODE_INVALID, "code does not match the latest code for email")


async def _reserve_code(
    session: AsyncSession, context: AppContext, email: str, client_host: str
) -> SignInCode:
    now = context.clock()
    email_hash = _hash_email(context.settings, email)
    ip_hash = _hash_network(context.settings, client_host)
    await check_code_rate_limits(session, context.settings, email_hash, ip_hash, now)
    sign_in_code = SignInCode(email_hash=email_hash, ip_hash=ip_hash, created_at=now)
    session.add(sign_in_code)
    return sign_in_code


async def _lock_active_codes(
    session: AsyncSession, context: AppContext, email: str, ip_hash: str
) -> list[SignInCode]:
    """Return the latest code of `email`, and the latest that this network requested, or raise.

    Another network can therefore neither replace a user's code nor use all of its attempts.
    """
    result = await session.scalars(
        select(SignInCode)
        .where(
            SignInCode.email_hash == _hash_email(context.settings, email),
            SignInCode.code_hash.is_not(None),
        )
        .order_by(SignInCode.id.desc())
        .with_for_update()
    )
    sent_codes = list(result)
    if not sent_codes:
        return []
    own_codes = [code for code in sent_codes if code.ip_hash == ip_hash]
    latest_codes = {sent_codes[0], *own_codes[:1]}

    min_created_at = context.clock() - timedelta(minutes=CODE_LIFETIME_MINUTES)
    unexpired_codes = [code for code in latest_codes if code.created_at > min_created_at]
    if not unexpired_codes:
        message = f"code expired after {CODE_LIFETIME_MINUTES} minutes"
        raise ApiError(ErrorCode.CODE_EXPIRED, message)
    active_codes = [code for code in unexpired_codes if _has_attempts_left(code, ip_hash)]
    if not active_codes:
        raise ApiError(ErrorCode.CODE_ATTEMPTS_EXCEEDED, "code locked after too many attempts")
    return active_codes


def _has_attempts_left(code: SignInCode, ip_hash: str) -> bool:
    is_requester = code.ip_hash == ip_hash
    max_count = MAX_ATTEMPT_COUNT if is_requester else get_network_limit(MAX_ATTEMPT_COUNT)
    return code.attempt_count < max_count


def _hash_network(settings: Settings, client_host: str) -> str:
    return compute_keyed_hash(settings, "ip", get_client_network(client_host))


def _hash_email(settings: Settings, email: str) -> str:
    return compute_keyed_hash(settings, "email", email)


def _hash_code(settings: Settings, purpose: CodePurpose, email: str, code: str) -> str:
    return compute_keyed_hash(settings, HASH_PURPOSES[purpose], f"{email}:{code}")
