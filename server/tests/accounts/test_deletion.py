import uuid

import pytest
from django.conf import settings as django_settings
from kombu.exceptions import OperationalError
from redis import Redis

from accounts.models import Account, Device, OtpChallenge
from api.errors import ApiError
from config import celery_app
from dev.processes import run_module, wait_until
from sync.models import PendingPurge, Record
from sync.push import push_records
from sync.tasks import purge_account_records, purge_pending_accounts
from tests.support.client import sign_in
from tests.support.records import create_record, create_records

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture(autouse=True)
def store_records(client):
    client.push_records(*create_records(5))


@pytest.fixture
def unavailable_broker(monkeypatch):
    def raise_connection_error(*arguments):
        raise OperationalError("connection refused")

    monkeypatch.setattr(purge_account_records, "delay", raise_connection_error)


@pytest.fixture
def redis_broker(settings):
    settings.CELERY_TASK_ALWAYS_EAGER = False
    yield
    with Redis.from_url(settings.CELERY_BROKER_URL) as redis:
        for key in redis.scan_iter(f"{settings.REDIS_KEY_PREFIX}*"):
            redis.delete(key)


def test_deletion_leaves_no_rows(client, monkeypatch):
    monkeypatch.setattr("sync.tasks.PURGE_BATCH_SIZE", 2)

    assert client.delete("/account").status_code == 204

    for model in (Account, Device, OtpChallenge, Record, PendingPurge):
        assert not model.objects.exists()


@pytest.mark.usefixtures("unavailable_broker")
def test_phone_is_new_before_the_records_are_purged(client):
    assert client.delete("/account").status_code == 204

    new_client = sign_in()

    assert Record.objects.exists()
    assert new_client.sign_in_result["isNew"]
    assert new_client.sign_in_result["billSeries"] == ""
    assert new_client.pull_page()["records"] == []


@pytest.mark.usefixtures("unavailable_broker")
def test_periodic_task_purges_what_a_lost_task_left(client):
    client.delete("/account")
    sign_in().push_records(create_record("new-bill"))

    purge_pending_accounts()

    assert Record.objects.get().record_id == "new-bill"


def test_purge_ignores_an_account_that_is_not_deleted(client):
    purge_account_records(client.sign_in_result["accountId"])

    assert Record.objects.count() == 5


def test_push_authenticated_before_the_deletion_stores_nothing(client):
    client.delete("/account")

    with pytest.raises(ApiError, match="account does not exist"):
        push_records(uuid.UUID(client.sign_in_result["accountId"]), [create_record()])

    assert not Record.objects.exists()


@pytest.mark.usefixtures("redis_broker")
def test_real_worker_purges_the_records(client):
    client.delete("/account")
    assert Record.objects.count() == 5

    worker_arguments = ["celery", "--app", "config", "worker", "--pool", "solo", "--without-mingle"]
    with run_module(worker_arguments, {"DJANGO_SETTINGS_MODULE": "tests.settings"}):
        wait_until(lambda: not PendingPurge.objects.exists())

    assert not Record.objects.exists()


def test_every_scheduled_task_is_registered():
    scheduled_names = {entry["task"] for entry in django_settings.CELERY_BEAT_SCHEDULE.values()}
    celery_app.loader.import_default_modules()

    assert scheduled_names <= celery_app.tasks.keys()
