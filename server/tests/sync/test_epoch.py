"""The server's database is restored from a backup that is older than the phones."""

import pytest
from django.core.management import CommandError, call_command
from django.db import transaction

from tests.support.client import get_error, sign_in
from tests.support.records import create_record

pytestmark = pytest.mark.django_db


@pytest.fixture
def create_backup():
    """A savepoint stands in for the backup. Returns the function that restores it."""

    def create_savepoint():
        savepoint_id = transaction.savepoint()

        def restore_backup():
            transaction.savepoint_rollback(savepoint_id)
            call_command("rotate_database_epoch")

        return restore_backup

    return create_savepoint


def sign_in_again(client):
    return sign_in(deviceId=client.sign_in_result["deviceId"])


def get_series(client):
    return client.sign_in_result["billSeries"]


def test_epoch_changes_only_with_the_command(client):
    epoch = client.pull_page()["databaseEpoch"]
    assert client.push_records(create_record())["databaseEpoch"] == epoch

    call_command("rotate_database_epoch")

    assert client.pull_page()["databaseEpoch"] != epoch


def test_phone_refills_the_restored_database(client, create_backup):
    records = [create_record("before-backup"), create_record("after-backup")]
    client.push_records(records[0])
    restore_backup = create_backup()
    client.push_records(records[1])
    restore_backup()
    assert client.pull_page()["records"] == records[:1]

    client.push_records(*records)

    assert client.pull_page()["records"] == records


def test_device_in_the_backup_keeps_its_series(client, create_backup):
    create_backup()()

    assert get_series(sign_in_again(client)) == ""


def test_device_newer_than_the_backup_signs_in_again_with_an_unused_series(client, create_backup):
    restore_backup = create_backup()
    lost_client = sign_in()
    restore_backup()

    assert get_error(lost_client.get("/sync/pull")) == (401, "device_revoked")
    assert get_series(sign_in_again(lost_client)) == "AB"


def test_new_device_does_not_get_the_series_of_a_lost_one(client, create_backup):
    restore_backup = create_backup()
    assert get_series(sign_in()) == "B"
    restore_backup()

    assert get_series(sign_in()) == "AB"


def test_devices_of_an_account_newer_than_the_backup_get_unused_series(create_backup):
    restore_backup = create_backup()
    first_client, second_client = sign_in(), sign_in()
    restore_backup()

    assert get_error(second_client.get("/sync/pull")) == (401, "account_not_found")
    assert get_series(sign_in_again(second_client)) == "AA"
    assert get_series(sign_in_again(first_client)) == "AB"


def test_new_account_after_a_restore_has_the_first_series():
    call_command("rotate_database_epoch")

    assert get_series(sign_in()) == ""


@pytest.mark.parametrize("skip_count", [0, 201])
def test_command_refuses_a_skip_count_out_of_range(skip_count):
    with pytest.raises(CommandError, match=f"got {skip_count}"):
        call_command("rotate_database_epoch", skip_series=skip_count)
