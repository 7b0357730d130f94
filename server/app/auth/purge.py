from datetime import datetime

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncEngine

from app.auth.models import RefreshToken, SignInCode
from app.auth.rate_limits import DAILY_WINDOW


async def purge_expired_codes(engine: AsyncEngine, now: datetime) -> int:
    """Delete the codes that no rate limit counts any longer."""
    statement = delete(SignInCode).where(SignInCode.created_at <= now - DAILY_WINDOW)
    async with engine.begin() as connection:
        return (await connection.execute(statement)).rowcount


async def purge_expired_refresh_tokens(engine: AsyncEngine, now: datetime) -> int:
    statement = delete(RefreshToken).where(RefreshToken.expires_at <= now)
    async with engine.begin() as connection:
        return (await connection.execute(statement)).rowcount
