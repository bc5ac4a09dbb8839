import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from api.time import get_current_epoch_ms
from sync import limits
from tests.support.client import get_error
from tests.support.records import create_nested_list, create_record, create_records, get_ids


def test_reports_accepted_ids_and_the_server_state(clock, client):
    assert client.push_records(create_record()) == {
        "accepted": ["bill-1"],
        "rejected": [],
        "serverTime": get_current_epoch_ms(),
        "databaseEpoch": client.pull_page()["databaseEpoch"],
    }


def test_accepts_an_empty_push(client):
    assert client.push_records()["accepted"] == []


@pytest.mark.parametrize(
    "data",
    [
        {"name": "இட்லி इडली 🍛"},
        {"nul\0key": "a\0b"},
        {"loneSurrogates": "\udc00 \\\ud800 \ud83d"},
        {"sql": "'); DROP TABLE sync_record; -- %s {a,b} \\ \" NULL"},
        {"numbers": [2**53 + 1, -(10**40), 0.1, 5e-324, 1.7976931348623157e308]},
        [1, None],
        "text",
        None,
        create_nested_list(limits.MAX_DATA_DEPTH),
        "a" * (limits.MAX_DATA_BYTES - 2),
    ],
    ids=lambda data: ascii(data)[:20],
)
def test_returns_data_unchanged(client, data):
    records = create_records(2, data=data)

    client.push_records(*records)

    assert client.pull_page()["records"] == records


@pytest.mark.parametrize(
    ("updated_at", "expected_data"), [(101, "second"), (100, "first"), (99, "first")]
)
def test_greater_updated_at_wins(client, updated_at, expected_data):
    client.push_records(create_record(updatedAt=100, data="first"))

    result = client.push_records(create_record(updatedAt=updated_at, data="second"))

    assert result["accepted"] == ["bill-1"]
    assert [record["data"] for record in client.pull_page()["records"]] == [expected_data]


def test_greater_updated_at_wins_within_one_push(client):
    client.push_records(*(create_record(updatedAt=updated_at) for updated_at in (1, 3, 2)))

    assert client.pull_page()["records"] == [create_record(updatedAt=3)]


def test_repeated_record_is_not_a_new_change(client):
    client.push_records(create_record())
    cursor = client.pull_page()["nextCursor"]

    client.push_records(create_record())

    assert client.pull_page(since=cursor)["records"] == []


def test_stale_record_does_not_undo_a_deletion(client):
    client.push_records({"table": "bills", "id": "bill-1", "updatedAt": 101, "deleted": True})

    client.push_records(create_record(updatedAt=100))

    assert client.pull_page()["records"] == [create_record(updatedAt=101, deleted=True, data=None)]


@pytest.mark.parametrize(
    "record_id", ["NULL", 'a,"b" {c} \\ %s', "attendance:இ:2027-01-15", "a" * 160]
)
def test_returns_an_id_unchanged(client, record_id):
    records = [create_record(record_id), create_record()]

    client.push_records(*records)

    assert client.pull_page()["records"] == records


def test_same_id_in_two_tables_is_two_records(client):
    client.push_records(create_record(table="bills", updatedAt=2))
    client.push_records(create_record(table="orders", updatedAt=1))

    assert [record["table"] for record in client.pull_page()["records"]] == ["bills", "orders"]


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        *(({"table": table}, "invalid_record") for table in ("", "a,b", "a\n", "a" * 65, 1, None)),
        *(({"id": record_id}, "invalid_record") for record_id in ("", "a" * 161, "\0", "\ud800")),
        *(({"updatedAt": value}, "invalid_record") for value in (-1, 2**53, 1.5, "1", True, None)),
        *(({"deleted": value}, "invalid_record") for value in (0, "false", None)),
        ({"data": "a" * (limits.MAX_DATA_BYTES - 1)}, "record_too_large"),
        ({"data": "இ" * (limits.MAX_DATA_BYTES // 3)}, "record_too_large"),
        ({"data": {"a": create_nested_list(limits.MAX_DATA_DEPTH)}}, "record_too_deep"),
    ],
    ids=lambda value: ascii(value)[:24],
)
def test_rejects_one_bad_record_of_ten(client, fields, expected_code):
    good_records = create_records(9)
    bad_record = create_record("bad") | fields

    result = client.push_records(*good_records[:4], bad_record, *good_records[4:])

    assert result["rejected"] == [{"id": bad_record["id"], "code": expected_code}]
    assert result["accepted"] == get_ids(good_records)
    assert client.pull_page()["records"] == good_records


@pytest.mark.parametrize("record", [None, 1, [], {}, create_record(7)])
def test_rejects_a_record_without_a_string_id(client, record):
    assert client.push_records(record)["rejected"] == [{"id": None, "code": "invalid_record"}]


@pytest.mark.parametrize("data_field", ["", ',"data":1e999', ',"data":{"a":[-1e999]}'])
def test_rejects_missing_data_and_infinite_numbers(client, data_field):
    record = f'{{"table":"bills","id":"a","updatedAt":1,"deleted":false{data_field}}}'

    response = client.post_text("/sync/push", f'{{"records":[{record}]}}')

    assert response.json()["rejected"] == [{"id": "a", "code": "invalid_record"}]


def test_rejects_a_table_past_the_limit(client):
    tables = [f"table_{index}" for index in range(limits.MAX_TABLE_COUNT + 1)]

    result = client.push_records(*(create_record(table, table=table) for table in tables))

    assert result["rejected"] == [{"id": tables[-1], "code": "too_many_tables"}]
    assert get_ids(client.pull_page()["records"]) == tables[:-1]


@pytest.mark.parametrize("body", [{}, [], {"records": {}}, {"records": create_records(1001)}])
def test_refuses_a_body_without_a_list_of_at_most_1000_records(client, body):
    assert get_error(client.post_json("/sync/push", body)) == (400, "invalid_request")


def test_query_count_does_not_depend_on_the_record_count(clock, client):
    def count_queries(records):
        with CaptureQueriesContext(connection) as queries:
            client.push_records(*records)
        return len(queries)

    client.push_records(*create_records(500))

    assert count_queries(create_records(1000, updatedAt=101)) == count_queries([create_record("a")])
