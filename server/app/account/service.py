from datetime import datetime
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine

from app.account.models import DeletedAccount, User


async def find_or_create_user(
    connection: AsyncConnection, email: str | None, now: datetime
) -> UUID:
    """Return the id of the user with `email`. An `email` of None always creates a user."""
    result = await connection.execute(
        insert(User)
        .values(email=email, created_at=now)
        # DO NOTHING would not return the existing row. Setting a key column would wait for uploads.
        .on_conflict_do_update(index_elements=[User.email], set_={"created_at": User.created_at})
        .returning(User.id)
    )
    return result.scalar_one()


async def delete_user(engine: AsyncEngine, user_id: UUID) -> None:
    """Delete the user, if any, and by cascade their tokens, identities and records."""
    async with engine.begin() as connection:
        result = await connection.execute(delete(User).where(User.id == user_id))
        if result.rowcount > 0:
            await connection.execute(insert(DeletedAccount).values(user_id=user_id))
