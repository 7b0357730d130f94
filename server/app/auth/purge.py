from datetime import datetime

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from app.auth.models import RefreshToken, SignInCode
from app.auth.rate_limits import DAILY_WINDOW


async def purge_expired_codes(session: AsyncSession, now: datetime) -> int:
    """Delete the codes that no rate limit counts any longer."""
    code_ids = await session.scalars(
        delete(SignInCode)
        .where(SignInCode.created_at <= now - DAILY_WINDOW)
        .returning(SignInCode.id)
    )
    await session.commit()
    return len(code_ids.all())


async def purge_expired_refresh_tokens(session: AsyncSession, now: datetime) -> int:
    token_hashes = await session.scalars(
        delete(RefreshToken)
        .where(RefreshToken.expires_at <= now)
        .returning(RefreshToken.token_hash)
    )
    await session.commit()
    return len(token_hashes.all())
