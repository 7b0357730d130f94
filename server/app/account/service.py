from datetime import datetime
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from app.account.models import User


async def find_or_create_user(session: AsyncSession, email: str | None, now: datetime) -> UUID:
    """Return the id of the user with `email`. An `email` of None always creates a user."""
    result = await session.execute(
        insert(User)
        .values(email=email, created_at=now)
        # DO NOTHING would not return the existing row. Setting a key column would wait for uploads.
        .on_conflict_do_update(index_elements=[User.email], set_={"created_at": User.created_at})
        .returning(User.id)
    )
    return result.scalar_one()
