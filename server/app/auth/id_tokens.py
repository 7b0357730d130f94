from dataclasses import dataclass
from typing import Protocol

from app.auth.schemas import Provider


@dataclass(frozen=True)
class VerifiedIdentity:
    subject: str
    # None unless the provider is authoritative for the address.
    email: str | None


class IdTokenVerifier(Protocol):
    async def verify_id_token(
        self, provider: Provider, id_token: str, nonce: str, /
    ) -> VerifiedIdentity:
        """Return the identity that `id_token` proves, or raise ApiError."""
