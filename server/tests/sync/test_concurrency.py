from functools import partial
from queue import Queue

import pytest

from accounts.models import Account
from sync.pull import PullQuery, pull_records
from tests.support.client import sign_in
from tests.support.records import create_record, create_records, get_ids
from tests.support.threads import run_concurrently

pytestmark = pytest.mark.django_db(transaction=True)

WRITER_COUNT = 4
PUSH_COUNT = 15
RECORDS_PER_PUSH = 5


def test_paged_pull_skips_nothing_during_concurrent_pushes(client):
    finished_writers = Queue()

    def push_batches(writer_client, writer_index):
        try:
            for push_index in range(PUSH_COUNT):
                prefix = f"{writer_index}-{push_index}"
                table = f"table_{writer_index}"
                writer_client.push_records(*create_records(RECORDS_PER_PUSH, prefix, table=table))
        finally:
            finished_writers.put(writer_index)

    def pull_until_writers_finish():
        pulled_ids, cursor, is_finished = [], 0, False
        while not is_finished:
            is_finished = finished_writers.qsize() == WRITER_COUNT
            records, cursor = client.pull_all_pages(since=cursor, limit=17)
            pulled_ids += get_ids(records)
        return pulled_ids

    writers = [partial(push_batches, sign_in(), index) for index in range(WRITER_COUNT)]

    pulled_ids, *_ = run_concurrently([pull_until_writers_finish, *writers])

    assert len(set(pulled_ids)) == len(pulled_ids) == WRITER_COUNT * PUSH_COUNT * RECORDS_PER_PUSH


def test_greatest_updated_at_wins_among_concurrent_pushes(client):
    run_concurrently(
        [partial(sign_in().push_records, create_record(updatedAt=time)) for time in (5, 4, 3, 2, 1)]
    )

    assert client.pull_page()["records"] == [create_record(updatedAt=5)]


def test_push_that_commits_during_a_pull_request_comes_in_the_next_page(client):
    client.push_records(create_record("first"))
    account_at_authentication = Account.objects.get()
    client.push_records(create_record("second", table="orders"), create_record("third"))

    page = pull_records(account_at_authentication, PullQuery())

    assert [record.record_id for record in page.records] == ["first"]
    assert get_ids(client.pull_page(since=page.next_cursor)["records"]) == ["second", "third"]
