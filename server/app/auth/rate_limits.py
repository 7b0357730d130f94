import math
from datetime import datetime, timedelta
from ipaddress import IPv6Address, IPv6Network

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from app.auth.models import SignInCode
from app.database import acquire_advisory_lock
from app.errors import ApiError, ErrorCode
from app.settings import Settings

HOURLY_WINDOW = timedelta(hours=1)
DAILY_WINDOW = timedelta(days=1)


def get_client_network(client_host: str) -> str:
    """Reduce an IPv6 address to its /64 prefix, which one subscriber controls entirely."""
    try:
        address = IPv6Address(client_host)
    except ValueError:
        return client_host
    return str(address.ipv4_mapped or IPv6Network((int(address), 64), strict=False))


def get_network_limit(total_limit: int) -> int:
    """Return one network's part of an address's limit. The owner keeps the rest."""
    return max(1, total_limit * 4 // 5)


async def check_code_rate_limits(
    session: AsyncSession, settings: Settings, email_hash: str, ip_hash: str, now: datetime
) -> None:
    """Raise if a limit is reached. Parallel requests wait until this transaction ends."""
    await acquire_advisory_lock(session, email_hash)
    await acquire_advisory_lock(session, ip_hash)
    is_same_email = SignInCode.email_hash == email_hash
    is_same_network = SignInCode.ip_hash == ip_hash
    is_same_pair = is_same_email & is_same_network
    limits = [
        (is_same_email, DAILY_WINDOW, settings.daily_codes_per_email),
        (is_same_pair, DAILY_WINDOW, get_network_limit(settings.daily_codes_per_email)),
        (is_same_email, HOURLY_WINDOW, settings.hourly_codes_per_email),
        (is_same_pair, HOURLY_WINDOW, get_network_limit(settings.hourly_codes_per_email)),
        (is_same_network, HOURLY_WINDOW, settings.hourly_codes_per_ip),
    ]
    for condition, window, max_count in limits:
        oldest_counted_at = await session.scalar(
            select(SignInCode.created_at)
            .where(condition, SignInCode.created_at > now - window)
            .order_by(SignInCode.created_at.desc())
            .offset(max_count - 1)
            .limit(1)
        )
        if oldest_counted_at is not None:
            retry_seconds = math.ceil((oldest_counted_at + window - now).total_seconds())
            raise ApiError(
                ErrorCode.RATE_LIMITED,
                f"limit of {max_count} codes reached; retry in {retry_seconds} seconds",
                headers={"Retry-After": str(retry_seconds)},
            )
