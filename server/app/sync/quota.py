"""The limit on an account's records. The push that crosses it is still stored whole."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.sync.models import LoggedMutation, StoredRecord
from app.sync.versions import RecordVersion

# The approximate size of a row and its index entries, without a document.
ROW_OVERHEAD_BYTES = 200
# A full account must be able to delete, but tombstones use storage too.
TOMBSTONE_QUOTA_FACTOR = 2


def is_within_quota(record: RecordVersion, used_bytes: int, quota_bytes: int) -> bool:
    return used_bytes < quota_bytes * (TOMBSTONE_QUOTA_FACTOR if record.deleted_at else 1)


def count_written_bytes(records: Collection[RecordVersion], log_row_count: int) -> int:
    document_bytes = sum(len(record.document.encode()) for record in records)
    return document_bytes + (len(records) + log_row_count) * ROW_OVERHEAD_BYTES


async def count_stored_bytes(session: AsyncSession, user_id: UUID) -> int:
    record_bytes = await session.scalar(
        select(func.sum(func.octet_length(StoredRecord.document) + ROW_OVERHEAD_BYTES)).where(
            StoredRecord.user_id == user_id
        )
    )
    log_row_count = await session.scalar(
        select(func.count()).where(LoggedMutation.user_id == user_id)
    )
    return (record_bytes or 0) + (log_row_count or 0) * ROW_OVERHEAD_BYTES
