from uuid import uuid4

from sqlalchemy.dialects import postgresql

from app.sync.push_queries import SELECT_DOCUMENTS
from tests.support.factories import build_reading


def test_lookup_by_id_does_not_scan_a_new_users_records(other_user_device, execute_sql):
    other_user_device.push_records(*(build_reading() for _ in range(500)))
    execute_sql("ANALYZE records")
    statement = SELECT_DOCUMENTS.params(user_id=uuid4(), record_ids=[uuid4(), uuid4()])
    sql = statement.compile(dialect=postgresql.dialect(), compile_kwargs={"literal_binds": True})

    plan = "\n".join(execute_sql(f"EXPLAIN {sql}").scalars())

    assert "records_pkey" in plan
    assert "Filter" not in plan
