import pytest

from dev.otp import TEST_LOGINS
from tests.support.client import PHONE, get_error


@pytest.mark.parametrize("login", TEST_LOGINS.values(), ids=TEST_LOGINS.keys())
def test_test_login_signs_in_with_its_fixed_code(anonymous_client, login):
    anonymous_client.request_code(login["phone"])

    assert anonymous_client.verify_code(login["phone"], login["code"]).status_code == 200


def test_shows_the_last_code(anonymous_client):
    anonymous_client.request_code()

    code = anonymous_client.get(f"/dev/otp/{PHONE}").json()["code"]

    assert anonymous_client.verify_code(code=code).status_code == 200


def test_has_no_code_before_a_request(anonymous_client):
    assert get_error(anonymous_client.get(f"/dev/otp/{PHONE}")) == (404, "not_found")


def test_preview_may_read_retry_after(anonymous_client):
    response = anonymous_client.get("/health", headers={"Origin": "http://localhost:8081"})

    assert response["Access-Control-Allow-Origin"] == "http://localhost:8081"
    assert response["Access-Control-Expose-Headers"] == "Retry-After"
