import asyncio
from collections.abc import Mapping
from typing import Any

import jwt

from app.auth.hashing import compute_hash
from app.auth.id_tokens import VerifiedIdentity
from app.auth.schemas import Provider
from app.errors import ApiError, ErrorCode
from app.settings import Settings

JWKS_URLS: dict[Provider, str] = {
    "apple": "https://appleid.apple.com/auth/keys",
    "google": "https://www.googleapis.com/oauth2/v3/certs",
}
ISSUERS: dict[Provider, list[str]] = {
    "apple": ["https://appleid.apple.com"],
    "google": ["https://accounts.google.com", "accounts.google.com"],
}
JWKS_TIMEOUT_SECONDS = 5
CLOCK_SKEW_SECONDS = 30


class JwksIdTokenVerifier:
    """Verifies ID tokens against the key set that each provider publishes."""

    def __init__(self, settings: Settings, jwks_urls: Mapping[Provider, str] = JWKS_URLS) -> None:
        self._client_ids = {"apple": settings.apple_client_id, "google": settings.google_client_id}
        self._jwks_clients = {
            provider: jwt.PyJWKClient(url, timeout=JWKS_TIMEOUT_SECONDS)
            for provider, url in jwks_urls.items()
        }

    async def verify_id_token(
        self, provider: Provider, id_token: str, nonce: str
    ) -> VerifiedIdentity:
        if not self._client_ids[provider]:
            raise ApiError(
                ErrorCode.PROVIDER_NOT_CONFIGURED, f"{provider.upper()}_CLIENT_ID is not set"
            )
        try:
            claims = jwt.decode(
                id_token,
                await asyncio.to_thread(self._fetch_signing_key, provider, id_token),
                algorithms=["RS256"],
                audience=self._client_ids[provider],
                issuer=ISSUERS[provider],
                leeway=CLOCK_SKEW_SECONDS,
                options={"require": ["sub", "exp", "nonce"]},
            )
        except (jwt.InvalidTokenError, jwt.PyJWKClientError) as error:
            raise ApiError(ErrorCode.ID_TOKEN_INVALID, "idToken failed verification") from error
        if claims["nonce"] != compute_hash(nonce):
            raise ApiError(ErrorCode.ID_TOKEN_INVALID, "nonce does not match idToken")
        return VerifiedIdentity(claims["sub"], _get_authoritative_email(provider, claims))

    def _fetch_signing_key(self, provider: Provider, id_token: str) -> jwt.PyJWK:
        client = self._jwks_clients[provider]
        message = f"failed to fetch or parse the JWKS of {provider}"
        # An invalid JWKS and an unknown key id both raise PyJWKClientError, so load it first.
        try:
            client.get_signing_keys()
        except (jwt.PyJWTError, OSError, ValueError) as error:
            raise ApiError(ErrorCode.PROVIDER_UNAVAILABLE, message) from error
        try:
            return client.get_signing_key_from_jwt(id_token)
        except (jwt.PyJWKClientConnectionError, OSError) as error:
            raise ApiError(ErrorCode.PROVIDER_UNAVAILABLE, message) from error


def _get_authoritative_email(provider: Provider, claims: dict[str, Any]) -> str | None:
    email: str = (claims.get("email") or "").strip().lower()
    is_verified = claims.get("email_verified") in (True, "true")
    if provider == "google":
        # Google verifies a third-party address once; the mailbox may have changed owner since.
        is_authoritative = email.endswith("@gmail.com") or (is_verified and bool(claims.get("hd")))
    else:
        is_authoritative = is_verified
    return email if email and is_authoritative else None
