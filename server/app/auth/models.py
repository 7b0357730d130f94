from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, Identity
from sqlalchemy.orm import Mapped, mapped_column

from app.account.models import UserForeignKey
from app.database import Base


class SignInCode(Base):
    """One code request. The row outlives its code, because the rate limits count rows."""

    __tablename__ = "sign_in_codes"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    email_hash: Mapped[str] = mapped_column(index=True)
    ip_hash: Mapped[str] = mapped_column(index=True)
    # None until the mail is sent, so that an undelivered code cannot be guessed.
    code_hash: Mapped[str | None]
    attempt_count: Mapped[int] = mapped_column(default=0)
    is_used: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]


class RefreshToken(Base):
    __tablename__ = "refresh_tokens"

    token_hash: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UserForeignKey] = mapped_column(index=True)
    # Shared by all tokens that descend from one sign-in.
    session_id: Mapped[UUID] = mapped_column(index=True)
    # The hash of the token's part before ".", which its successors repeat.
    family_hash: Mapped[str] = mapped_column(index=True)
    predecessor_hash: Mapped[str | None]
    expires_at: Mapped[datetime]


class OAuthIdentity(Base):
    __tablename__ = "oauth_identities"

    provider: Mapped[str] = mapped_column(primary_key=True)
    subject: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UserForeignKey] = mapped_column(index=True)
