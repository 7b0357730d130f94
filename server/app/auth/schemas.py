from typing import Annotated, Literal
from uuid import UUID

from email_validator import validate_email
from pydantic import AfterValidator, BaseModel, Field, StringConstraints

from app.schemas import ApiModel
from app.translations import Language

CodePurpose = Literal["sign_in", "account_deletion"]
Provider = Literal["apple", "google"]


def _normalize_email(email: str) -> str:
    address = validate_email(email, check_deliverability=False, allow_smtputf8=False)
    # Python's email package would decode an encoded word, and mail the code to another address.
    if "=?" in address.local_part:
        raise ValueError("email must not contain an RFC 2047 encoded word")
    return f"{address.local_part}@{address.ascii_domain}".lower()


Email = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=254), AfterValidator(_normalize_email)
]


class CodeRequest(ApiModel):
    email: Email
    language: Language | None = Field(default=None, description="The mail's language. Default: en.")


class CodeVerificationRequest(ApiModel):
    email: Email
    code: Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[0-9]{6}$")]


class OAuthRequest(ApiModel):
    provider: Provider
    id_token: str = Field(min_length=1, max_length=8192)
    nonce: str = Field(
        min_length=1,
        max_length=256,
        description="The raw value, whose hexadecimal SHA-256 digest was sent to the provider.",
    )


class OAuthCallbackForm(BaseModel):
    """The provider's form post, with the field names of OpenID Connect."""

    id_token: str | None = Field(default=None, max_length=8192)
    state: str | None = Field(default=None, max_length=1024)
    error: str | None = Field(default=None, max_length=1024)


class RefreshTokenRequest(ApiModel):
    refresh_token: str = Field(min_length=1, max_length=256)


class RefreshRequest(RefreshTokenRequest):
    access_token: str | None = Field(
        default=None,
        max_length=1024,
        description="The session's access token, which may have expired. "
        "Required for a 401 to report account_deleted.",
    )


class TokenResponse(ApiModel):
    access_token: str
    refresh_token: str
    user_id: UUID


class OAuthResponse(TokenResponse):
    email: str | None = Field(description="The account's address, if it has one.")
