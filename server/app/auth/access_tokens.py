from datetime import UTC, datetime, timedelta
from uuid import UUID

import jwt

from app.errors import ApiError, ErrorCode
from app.settings import Settings

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
ALGORITHM = "HS256"


def encode_access_token(settings: Settings, user_id: UUID, now: datetime) -> str:
    claims = {"sub": str(user_id), "exp": now + ACCESS_TOKEN_LIFETIME}
    return jwt.encode(claims, settings.secret_key.get_secret_value(), ALGORITHM)


def decode_access_token(settings: Settings, access_token: str, now: datetime) -> UUID:
    user_id, expires_at = _decode_claims(access_token, settings.secret_key.get_secret_value())
    if expires_at <= now:
        raise ApiError(ErrorCode.UNAUTHORIZED, "access token expired")
    return user_id


def decode_user_id(settings: Settings, access_token: str) -> UUID:
    """Return the user id that `access_token` was issued for, even if the token has expired."""
    user_id, _ = _decode_claims(access_token, settings.secret_key.get_secret_value())
    return user_id


def _decode_claims(access_token: str, secret_key: str) -> tuple[UUID, datetime]:
    """Return the token's user id and expiry. The caller checks the expiry."""
    try:
        claims = jwt.decode(
            access_token,
            secret_key,
            algorithms=[ALGORITHM],
            options={"require": ["sub", "exp"], "verify_exp": False},
        )
    except jwt.InvalidTokenError as error:
        raise ApiError(ErrorCode.UNAUTHORIZED, "access token failed verification") from error
    return UUID(claims["sub"]), datetime.fromtimestamp(claims["exp"], UTC)
