from collections.abc import Collection
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from app.database import unnest_values
from app.sync.merge import Mutation
from app.sync.models import LoggedMutation


async def find_logged_mutations(
    session: AsyncSession, user_id: UUID, mutations: Collection[Mutation]
) -> set[Mutation]:
    if not mutations:
        return set()
    record_ids, mutation_ids = zip(*mutations, strict=True)
    candidates = select(
        unnest_values(LoggedMutation.record_id, record_ids),
        unnest_values(LoggedMutation.mutation_id, mutation_ids),
    ).subquery()
    # Unlike a join, this is a primary key lookup even if the table statistics omit `user_id`.
    is_logged = exists().where(
        LoggedMutation.user_id == user_id,
        LoggedMutation.record_id == candidates.c.record_id,
        LoggedMutation.mutation_id == candidates.c.mutation_id,
    )
    rows = await session.execute(select(candidates, is_logged.label("is_logged")))
    return {Mutation(row.record_id, row.mutation_id) for row in rows if row.is_logged}


async def log_mutations(
    session: AsyncSession, user_id: UUID, mutations: Collection[Mutation]
) -> None:
    if mutations:
        rows = [{"user_id": user_id, **mutation._asdict()} for mutation in mutations]
        await session.execute(insert(LoggedMutation).on_conflict_do_nothing(), rows)
