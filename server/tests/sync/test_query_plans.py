from app.sync.push_queries import SELECT_DOCUMENTS
from tests.support.factories import build_reading, create_id


def test_lookup_by_id_does_not_scan_a_new_users_records(other_user_device, execute_sql):
    other_user_device.push_records(*(build_reading() for _ in range(500)))
    execute_sql("ANALYZE records")
    sql = (
        str(SELECT_DOCUMENTS)
        .replace(":user_id", f"'{create_id()}'")
        .replace(":record_ids", f"ARRAY['{create_id()}', '{create_id()}']::uuid[]")
    )

    plan = "\n".join(execute_sql(f"EXPLAIN {sql}").scalars())

    assert "records_pkey" in plan
    assert "Filter" not in plan
