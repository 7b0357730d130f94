from datetime import datetime, timedelta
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
    try:
        claims = jwt.decode(
            access_token,
            settings.secret_key.get_secret_value(),
            algorithms=[ALGORITHM],
            # PyJWT would compare exp with the system time instead of `now`.
            options={"require": ["sub", "exp"], "verify_exp": False},
        )
    except jwt.InvalidTokenError as error:
        raise ApiError(ErrorCode.UNAUTHORIZED, "The access token is invalid.") from error
    if claims["exp"] <= now.timestamp():
        raise ApiError(ErrorCode.UNAUTHORIZED, "The access token has expired.")
    return UUID(claims["sub"])
