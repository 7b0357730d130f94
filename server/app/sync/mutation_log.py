from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, bindparam, exists, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from app.sync.merge import Mutation
from app.sync.models import LoggedMutation

MUTATION_ROWS = select(
    bindparam("owner_id", type_=Uuid).label("user_id"),
    func.unnest(bindparam("record_ids", type_=ARRAY(Uuid))).label("record_id"),
    func.unnest(bindparam("mutation_ids", type_=ARRAY(Uuid))).label("mutation_id"),
).subquery()
# A subquery for each row, for the same reason as in SELECT_DOCUMENTS.
IS_LOGGED = exists().where(
    LoggedMutation.user_id == MUTATION_ROWS.c.user_id,
    LoggedMutation.record_id == MUTATION_ROWS.c.record_id,
    LoggedMutation.mutation_id == MUTATION_ROWS.c.mutation_id,
)
SELECT_IS_LOGGED = select(
    MUTATION_ROWS.c.record_id,
    MUTATION_ROWS.c.mutation_id,
    IS_LOGGED.label("is_logged"),
)
INSERT_MUTATIONS = (
    insert(LoggedMutation)
    .from_select(MUTATION_ROWS.c.keys(), select(MUTATION_ROWS))
    .on_conflict_do_nothing()
)


async def find_logged_mutations(
    connection: AsyncConnection, user_id: UUID, mutations: Collection[Mutation]
) -> set[Mutation]:
    if not mutations:
        return set()
    rows = await connection.execute(SELECT_IS_LOGGED, _build_parameters(user_id, mutations))
    return {Mutation(row.record_id, row.mutation_id) for row in rows.all() if row.is_logged}


async def log_mutations(
    connection: AsyncConnection, user_id: UUID, mutations: Collection[Mutation]
) -> None:
    if mutations:
        await connection.execute(INSERT_MUTATIONS, _build_parameters(user_id, mutations))


def _build_parameters(user_id: UUID, mutations: Collection[Mutation]) -> dict[str, object]:
    return {
        "owner_id": user_id,
        "record_ids": [mutation.record_id for mutation in mutations],
        "mutation_ids": [mutation.mutation_id for mutation in mutations],
    }
