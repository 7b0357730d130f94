from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID

import jwt

from app.errors import ApiError, ErrorCode
from app.settings import Settings

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
ALGORITHM = "HS256"


@dataclass(frozen=True)
class AccessClaims:
    user_id: UUID
    # None in a token from the first release.
    session_id: UUID | None
    expires_at: datetime


def encode_access_token(settings: Settings, user_id: UUID, session_id: UUID, now: datetime) -> str:
    claims = {"sub": str(user_id), "sid": str(session_id), "exp": now + ACCESS_TOKEN_LIFETIME}
    return jwt.encode(claims, settings.secret_key.get_secret_value(), ALGORITHM)


def decode_access_token(settings: Settings, access_token: str) -> AccessClaims:
    """Verify the signature. The caller checks the expiry and the session."""
    try:
        claims = jwt.decode(
            access_token,
            settings.secret_key.get_secret_value(),
            algorithms=[ALGORITHM],
            options={"require": ["sub", "exp"], "verify_exp": False},
        )
    except jwt.InvalidTokenError as error:
        raise ApiError(ErrorCode.UNAUTHORIZED, "access token failed verification") from error
    return AccessClaims(
        user_id=UUID(claims["sub"]),
        session_id=UUID(claims["sid"]) if "sid" in claims else None,
        expires_at=datetime.fromtimestamp(claims["exp"], UTC),
    )
