"""Requests must not scan an account's history, whether or not the planner knows its size."""

import uuid

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from sync.push import push_records
from tests.support.records import create_records

# 200 accounts of 100 rows of realistic size. On a table of few pages, a sequential scan wins.
INSERT_SMALL_ACCOUNTS = """
    INSERT INTO sync_record
        (key, account_id, table_name, record_id, updated_at, change_time, deleted, data, data_bytes)
    SELECT gen_random_uuid(), md5((n % 200)::text)::uuid, 'bills', n, 1, n, false,
        convert_to(repeat('1', 600), 'UTF8'), 600
    FROM generate_series(1, 20000) AS n
"""


def execute_sql(sql):
    with connection.cursor() as cursor:
        cursor.execute(sql)
        return cursor.fetchall() if cursor.description else None


@pytest.fixture(autouse=True, params=["current statistics", "stale statistics"])
def store_history(request, client):
    execute_sql(INSERT_SMALL_ACCOUNTS)
    execute_sql("ANALYZE sync_record")
    records = [
        *create_records(3, "open", table="orders"),
        *create_records(2000),
        *create_records(2000, "closed", table="orders", deleted=True),
    ]
    push_records(uuid.UUID(client.sign_in_result["accountId"]), records)
    if request.param == "current statistics":
        execute_sql("ANALYZE sync_record")


def count_plan_rows(plan):
    row_count = sum(count_plan_rows(child) for child in plan.get("Plans", []))
    if plan.get("Relation Name") == "sync_record":
        rows_per_loop = plan["Actual Rows"] + plan.get("Rows Removed by Filter", 0)
        row_count += rows_per_loop * plan["Actual Loops"]
    return row_count


def count_scanned_rows(queries):
    return sum(
        count_plan_rows(execute_sql(f"EXPLAIN (ANALYZE, FORMAT JSON) {sql}")[0][0][0]["Plan"])
        for sql in [query["sql"] for query in queries]
        if sql.startswith(("SELECT", "(SELECT"))
    )


def test_first_stage_of_a_restore_scans_no_old_history_or_tombstones(client):
    with CaptureQueriesContext(connection) as queries:
        start_cursor = client.pull_page(limit=1)["latestCursor"]
        client.pull_page(tables="orders", tombstonesSince=start_cursor)
        client.pull_page(tables="bills", before=start_cursor + 1, limit=100)

    assert 100 < count_scanned_rows(queries) < 250


def test_push_scans_only_its_own_records(client):
    with CaptureQueriesContext(connection) as queries:
        client.push_records(*create_records(50, updatedAt=101))

    assert count_scanned_rows(queries) == 50
