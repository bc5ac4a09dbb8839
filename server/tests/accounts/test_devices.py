import pytest

from accounts.models import Account
from accounts.series import BILL_SERIES
from api.time import get_current_epoch_ms
from tests.support.client import OTHER_PHONE, get_error, sign_in

pytestmark = pytest.mark.django_db


def get_identity(client):
    return client.sign_in_result["deviceId"], client.sign_in_result["billSeries"]


def test_only_the_first_sign_in_is_new():
    assert [sign_in().sign_in_result["isNew"] for _ in range(2)] == [True, False]


def test_each_device_gets_the_next_series():
    assert [sign_in().sign_in_result["billSeries"] for _ in range(3)] == ["", "B", "C"]


def test_series_are_distinct_and_continue_from_z_to_zz():
    assert BILL_SERIES[25:28] == ("Z", "AA", "AB")
    assert BILL_SERIES[-1] == "ZZ"
    assert len(set(BILL_SERIES)) == len(BILL_SERIES) == 702


def test_refuses_a_new_device_after_the_last_series(client, anonymous_client):
    Account.objects.update(next_series_index=len(BILL_SERIES) - 1)
    assert sign_in().sign_in_result["billSeries"] == "ZZ"
    anonymous_client.request_code()

    assert get_error(anonymous_client.verify_code()) == (409, "series_exhausted")


def test_known_device_signs_in_after_the_last_series(client):
    Account.objects.update(next_series_index=len(BILL_SERIES))

    assert get_identity(sign_in(deviceId=client.sign_in_result["deviceId"])) == get_identity(client)


def test_verifying_again_keeps_the_previous_token_valid(client):
    sign_in(deviceId=client.sign_in_result["deviceId"])

    assert len(client.get("/devices").json()) == 1


def test_device_id_of_another_account_gives_a_new_device(client):
    other_client = sign_in(OTHER_PHONE, deviceId=client.sign_in_result["deviceId"])

    assert other_client.sign_in_result["deviceId"] != client.sign_in_result["deviceId"]
    assert client.get("/devices").status_code == 200


def test_lists_the_devices(clock):
    created_at = get_current_epoch_ms()
    counter_client = sign_in(deviceName="கவுண்டர்")
    clock.shift(120)
    sign_in(deviceName="Owner")

    devices = counter_client.get("/devices").json()

    assert devices[0] == {
        "id": counter_client.sign_in_result["deviceId"],
        "name": "கவுண்டர்",
        "series": "",
        "createdAt": created_at,
        "lastSeenAt": get_current_epoch_ms(),
        "isCurrent": True,
    }
    assert [(device["series"], device["isCurrent"]) for device in devices[1:]] == [("B", False)]


@pytest.mark.parametrize("device_name", ["a" * 101, "a\0b", "\ud800"], ids=ascii)
def test_bad_device_name_does_not_use_up_the_code(anonymous_client, device_name):
    anonymous_client.request_code()

    response = anonymous_client.verify_code(deviceName=device_name)

    assert get_error(response) == (400, "invalid_request")
    assert anonymous_client.verify_code().status_code == 200


def test_revoked_device_leaves_the_list(client):
    assert client.revoke_device(sign_in()).status_code == 204
    assert [device["series"] for device in client.get("/devices").json()] == [""]


def test_revocation_is_idempotent(client):
    lost_client = sign_in()
    client.revoke_device(lost_client)

    assert client.revoke_device(lost_client).status_code == 204


def test_series_of_a_revoked_device_is_not_reassigned(client):
    client.revoke_device(sign_in())

    assert sign_in().sign_in_result["billSeries"] == "C"


def test_revoked_device_signs_in_again_with_its_series(client):
    client.revoke_device(client)

    new_client = sign_in(deviceId=client.sign_in_result["deviceId"])

    assert get_identity(new_client) == get_identity(client)
    assert new_client.get("/devices").status_code == 200


def test_revoked_token_stays_invalid_after_its_device_signs_in_again(client):
    client.revoke_device(client)

    sign_in(deviceId=client.sign_in_result["deviceId"])

    assert get_error(client.get("/devices")) == (401, "device_revoked")
