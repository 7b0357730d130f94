from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, Index, and_, literal_column
from sqlalchemy.orm import Mapped, mapped_column

from app.account.models import UserForeignKey
from app.database import Base


class MediaFile(Base):
    """A photo that a record references, or that a device has uploaded, or both."""

    __tablename__ = "media_files"

    user_id: Mapped[UserForeignKey] = mapped_column(primary_key=True)
    key: Mapped[UUID] = mapped_column(primary_key=True)
    # None while the file is not in storage.
    byte_count: Mapped[int | None] = mapped_column(BigInteger)
    # Counts live records only; a tombstone references nothing.
    reference_count: Mapped[int] = mapped_column(default=0)
    updated_at: Mapped[datetime]


# PostgreSQL matches a partial index against a literal, but not against a bound parameter.
IS_MISSING = and_(MediaFile.byte_count.is_(None), MediaFile.reference_count > literal_column("0"))
IS_UNREFERENCED = MediaFile.reference_count == literal_column("0")

Index("media_files_missing_idx", MediaFile.user_id, postgresql_where=IS_MISSING)
Index("media_files_unreferenced_idx", MediaFile.updated_at, postgresql_where=IS_UNREFERENCED)
