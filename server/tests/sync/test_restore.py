"""The two-stage restore that the description of pullRecords in openapi.yaml gives."""

import pytest

from tests.support.records import create_record, create_records, get_ids

BILLS = create_records(10)
OPEN_ORDERS = create_records(3, "open", table="orders")
OLD_TOMBSTONES = create_records(10, "closed", table="orders", deleted=True)


@pytest.fixture
def start_cursor(client):
    client.push_records(*OPEN_ORDERS, *BILLS, *OLD_TOMBSTONES)
    return client.pull_page(limit=1)["latestCursor"]


def test_state_omits_old_tombstones(client, start_cursor):
    records, _ = client.pull_all_pages(tables="orders", tombstonesSince=start_cursor, limit=2)

    assert records == OPEN_ORDERS


def test_state_cursor_passes_old_tombstones(client, start_cursor):
    _, cursor = client.pull_all_pages(tables="orders", tombstonesSince=start_cursor)

    assert client.pull_page(tables="orders", since=cursor)["records"] == []


def test_state_includes_a_deletion_during_the_restore(client, start_cursor):
    first_page = client.pull_page(tables="orders", tombstonesSince=start_cursor, limit=1)
    tombstone = first_page["records"][0] | {"deleted": True, "updatedAt": 101}
    client.push_records(tombstone)

    records, _ = client.pull_all_pages(
        tables="orders", tombstonesSince=start_cursor, since=first_page["nextCursor"]
    )

    assert records == [*OPEN_ORDERS[1:], tombstone]


def test_history_comes_newest_first(client, start_cursor):
    records, _ = client.pull_all_pages(tables="bills", before=start_cursor + 1, limit=3)

    assert records == BILLS[::-1]


def test_history_reports_the_remaining_count_on_request(client, start_cursor):
    first_page = client.pull_page(tables="bills", before=start_cursor + 1, limit=3)

    second_page = client.pull_page(
        tables="bills", before=first_page["nextCursor"], limit=3, includeCount="true"
    )

    assert (first_page["remainingCount"], second_page["remainingCount"]) == (None, 4)


def test_history_and_forward_pages_cover_changes_during_the_restore(client, start_cursor):
    first_page = client.pull_page(tables="bills", before=start_cursor + 1, limit=3)
    changes = [BILLS[0] | {"updatedAt": 101}, create_record("new-bill")]
    client.push_records(*changes)

    older_records, _ = client.pull_all_pages(
        tables="bills", before=first_page["nextCursor"], limit=3
    )
    newer_records, _ = client.pull_all_pages(tables="bills", since=start_cursor)

    assert get_ids(first_page["records"] + older_records) == get_ids(BILLS[:0:-1])
    assert newer_records == changes
