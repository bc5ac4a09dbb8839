import gzip
import json

import pytest

from sync import limits
from tests.support.client import get_error
from tests.support.records import create_record, create_records, get_ids


def test_new_account_has_an_empty_page(client):
    page = client.pull_page()

    assert (page["records"], page["nextCursor"], page["hasMore"]) == ([], 0, False)


@pytest.mark.parametrize("limit", [1, 2, 5, 6, 7])
def test_pages_follow_the_stored_order_across_tables(client, limit):
    records = [
        create_record(f"id-{index}", table=f"table_{index % 2}", deleted=index % 3 == 0)
        for index in range(6)
    ]
    client.push_records(*records)

    assert client.pull_all_pages(limit=limit)[0] == records


def test_full_last_page_has_no_more(client):
    client.push_records(*create_records(2))

    assert client.pull_page(limit=2)["hasMore"] is False


def test_returns_a_late_upload_with_an_old_updated_at(client):
    client.push_records(create_record("recent", updatedAt=2_000_000_000_000))
    cursor = client.pull_page()["nextCursor"]

    client.push_records(create_record("late", updatedAt=1))

    assert get_ids(client.pull_page(since=cursor)["records"]) == ["late"]


def test_change_times_increase_when_the_server_clock_goes_back(clock, client):
    clock.shift(600)
    client.push_records(create_record("first"))
    cursor = client.pull_page()["nextCursor"]
    clock.shift(-600)

    client.push_records(create_record("second"))

    assert get_ids(client.pull_page(since=cursor)["records"]) == ["second"]


def test_filters_by_table(client):
    client.push_records(*(create_record(table, table=table) for table in ("a", "b", "c")))

    assert get_ids(client.pull_page(tables="c,a,unknown")["records"]) == ["a", "c"]


def test_names_every_table_whatever_the_filter(client):
    client.push_records(*(create_record(table, table=table) for table in ("a", "b")))

    assert client.pull_page(tables="a")["tableNames"] == ["a", "b"]


def test_limits_a_page_in_records(client):
    client.push_records(*create_records(limits.MAX_PAGE_RECORDS))
    client.push_records(create_record("last"))

    page = client.pull_page(limit=5000)

    assert (len(page["records"]), page["hasMore"]) == (limits.MAX_PAGE_RECORDS, True)


def test_limits_a_page_in_bytes(client):
    records = create_records(10, data="a" * (limits.MAX_DATA_BYTES - 2))
    client.push_records(*records)

    assert len(client.pull_page()["records"]) == 8
    assert get_ids(client.pull_all_pages()[0]) == get_ids(records)


def test_compresses_the_response(client):
    client.push_records(*create_records(20))

    response = client.get("/sync/pull", headers={"Accept-Encoding": "gzip"})

    assert json.loads(gzip.decompress(response.content))["records"] == create_records(20)


@pytest.mark.parametrize(
    "query",
    ["since=-1", "since=a", "since=1.5", f"since={2**53}", "limit=0", "tables=a,,b", "tables=%00"],
)
def test_refuses_a_bad_parameter_by_name(client, query):
    response = client.get(f"/sync/pull?{query}")

    assert get_error(response) == (400, "invalid_request")
    assert response.json()["message"].startswith(query.partition("=")[0])
