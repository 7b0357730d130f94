import re

from app.auth.id_tokens import VerifiedIdentity
from app.auth.schemas import Provider
from app.errors import ApiError, ErrorCode


class FakeIdTokenVerifier:
    """Accepts `test:<subject>` with any nonce. A subject with an "@" is also the address."""

    async def verify_id_token(
        self, _provider: Provider, id_token: str, _nonce: str
    ) -> VerifiedIdentity:
        match = re.fullmatch(r"test:([\w.@+-]{1,254})", id_token)
        if match is None:
            raise ApiError(ErrorCode.ID_TOKEN_INVALID, "idToken must have the form test:<subject>")
        subject = match[1].lower()
        return VerifiedIdentity(subject, email=subject if "@" in subject else None)
