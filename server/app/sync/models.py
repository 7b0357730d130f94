from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, Index, PrimaryKeyConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from app.account.models import UserForeignKey
from app.database import Base


class StoredRecord(Base):
    __tablename__ = "records"
    __table_args__ = (
        PrimaryKeyConstraint("id", "user_id"),
        Index(None, "user_id", "revision"),
        Index(None, "content_expires_at", postgresql_where=text("content_expires_at IS NOT NULL")),
    )

    user_id: Mapped[UserForeignKey]
    id: Mapped[UUID]
    revision: Mapped[int] = mapped_column(BigInteger)
    # The validated SyncRecord as JSON text, which a pull sends without parsing it.
    document: Mapped[str]
    # Set while a tombstone still has its content.
    content_expires_at: Mapped[datetime | None]


class LoggedMutation(Base):
    """A version that was replaced or lost a conflict. The current one is in StoredRecord."""

    __tablename__ = "mutation_log"

    user_id: Mapped[UserForeignKey] = mapped_column(primary_key=True)
    record_id: Mapped[UUID] = mapped_column(primary_key=True)
    mutation_id: Mapped[UUID] = mapped_column(primary_key=True)


class SyncEpoch(Base):
    """One row, whose value changes when a restore invalidates the devices' cursors."""

    __tablename__ = "sync_epoch"

    value: Mapped[str] = mapped_column(primary_key=True)


class DatabaseFingerprint(Base):
    """At most one row, which identifies the database that the current epoch was created in."""

    __tablename__ = "database_fingerprint"
    # PostgreSQL empties an unlogged table in WAL recovery, which follows every physical restore
    # of a running cluster, a failover and a crash. Each of them can lose commits.
    __table_args__ = ({"prefixes": ["UNLOGGED"]},)

    value: Mapped[str] = mapped_column(primary_key=True)
