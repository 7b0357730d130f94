from datetime import datetime
from typing import Annotated
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from app.database import Base

UserForeignKey = Annotated[UUID, mapped_column(ForeignKey("users.id", ondelete="CASCADE"))]


class User(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str | None] = mapped_column(unique=True)
    latest_revision: Mapped[int] = mapped_column(BigInteger, default=0)
    created_at: Mapped[datetime]
    # The highest schema version that has pushed to this account.
    schema_version: Mapped[int] = mapped_column(server_default="1")
    # Appended to the server's epoch, so that one account's cursors can be invalidated.
    epoch_suffix: Mapped[str] = mapped_column(server_default="")
    # An upper bound of the records' storage: each push adds to it, and a recount corrects it.
    record_byte_count: Mapped[int] = mapped_column(BigInteger, server_default="0")


class DeletedAccount(Base):
    """A deleted account whose files await the next purge."""

    __tablename__ = "deleted_accounts"

    user_id: Mapped[UUID] = mapped_column(primary_key=True)
