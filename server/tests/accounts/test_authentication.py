import re
import uuid
from datetime import timedelta

import jwt
import pytest

from config.urls import urlpatterns
from tests.support.client import OTHER_PHONE, ApiClient, get_error, sign_in
from tests.support.records import create_record

pytestmark = pytest.mark.django_db

PUBLIC_ROUTES = {"auth/otp/request", "auth/otp/verify", "health"}
# Read from the URL configuration, so that a new endpoint is covered by default.
PROTECTED_ENDPOINTS = [
    (method, str(pattern.pattern))
    for pattern in urlpatterns
    if str(pattern.pattern) not in PUBLIC_ROUTES
    for method in ("get", "post", "put", "patch", "delete")
    if hasattr(pattern.callback.view_class, method)
]


def create_client_without_token(client, clock):
    return ApiClient()


def create_client_with_malformed_token(client, clock):
    return ApiClient("not-a-token-é")


def sign_claims(client, key, algorithm):
    claims = jwt.decode(client.sign_in_result["token"], options={"verify_signature": False})
    return ApiClient(jwt.encode(claims, key, algorithm))


def create_client_with_wrong_signature(client, clock):
    return sign_claims(client, "another-key" * 4, "HS256")


def create_client_with_unsigned_token(client, clock):
    return sign_claims(client, None, "none")


def expire_token(client, clock):
    clock.shift(timedelta(days=365, seconds=1))
    return client


def revoke_device(client, clock):
    sign_in().revoke_device(client)
    return client


def delete_account(client, clock):
    client.delete("/account")
    return client


def delete_and_recreate_account(client, clock):
    client.delete("/account")
    sign_in()
    return client


INVALID_CREDENTIALS = [
    (create_client_without_token, "token_missing"),
    (create_client_with_malformed_token, "token_invalid"),
    (create_client_with_wrong_signature, "token_invalid"),
    (create_client_with_unsigned_token, "token_invalid"),
    (expire_token, "token_expired"),
    (revoke_device, "device_revoked"),
    (delete_account, "account_not_found"),
    (delete_and_recreate_account, "account_not_found"),
]


@pytest.mark.parametrize(("method", "route"), PROTECTED_ENDPOINTS)
@pytest.mark.parametrize(("prepare_client", "expected_code"), INVALID_CREDENTIALS)
def test_protected_endpoint_answers_401(clock, method, route, prepare_client, expected_code):
    client = prepare_client(sign_in(), clock)

    response = getattr(client, method)("/" + re.sub("<.+>", str(uuid.uuid4()), route))

    assert get_error(response) == (401, expected_code)
    assert response["WWW-Authenticate"] == "Bearer"


@pytest.mark.parametrize("prepare_client", [case[0] for case in INVALID_CREDENTIALS])
def test_public_endpoints_ignore_the_token(clock, prepare_client):
    client = prepare_client(sign_in(), clock)

    assert client.get("/health").status_code == 200
    assert client.request_code().status_code == 204
    assert client.verify_code().status_code == 200


def test_token_lasts_a_year(clock, client):
    clock.shift(timedelta(days=364))

    assert client.get("/devices").status_code == 200


class TestTokenOfAnotherAccount:
    @pytest.fixture
    def other_client(self, client):
        client.push_records(create_record())
        return sign_in(OTHER_PHONE)

    def test_pulls_no_records(self, other_client):
        other_client.push_records(create_record("own-bill"))

        assert other_client.pull_page()["records"] == [create_record("own-bill")]

    def test_overwrites_no_record(self, client, other_client):
        other_client.push_records(create_record(updatedAt=999, deleted=True))

        assert client.pull_page()["records"] == [create_record()]

    def test_lists_only_its_own_devices(self, other_client):
        device_ids = [device["id"] for device in other_client.get("/devices").json()]

        assert device_ids == [other_client.sign_in_result["deviceId"]]

    def test_revokes_no_device(self, client, other_client):
        assert get_error(other_client.revoke_device(client)) == (404, "not_found")
        assert client.get("/devices").status_code == 200

    @pytest.mark.django_db(transaction=True)
    def test_deletes_only_its_own_account(self, client, other_client):
        other_client.delete("/account")

        assert client.pull_page()["records"] == [create_record()]

    def test_does_not_select_the_account_at_verification(self, client, other_client):
        other_client.request_code()

        account_id = other_client.verify_code().json()["accountId"]

        assert account_id == client.sign_in_result["accountId"]
