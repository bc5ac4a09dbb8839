import pytest

from tests.support.client import OTHER_PHONE, ApiClient, get_error, sign_in

pytestmark = [pytest.mark.django_db, pytest.mark.usefixtures("clock")]


@pytest.fixture
def set_limit(settings):
    def set_rates(group, *rates):
        settings.OTP_RATE_LIMITS = {**settings.OTP_RATE_LIMITS, group: rates}

    return set_rates


def test_limits_a_phone_at_six_codes_an_hour():
    for _ in range(6):
        sign_in()

    assert get_error(ApiClient().request_code()) == (429, "rate_limited")
    assert ApiClient().request_code(OTHER_PHONE).status_code == 204


def test_applies_the_daily_limit_beside_the_hourly_one(set_limit):
    set_limit("codes_per_phone", "5/h", "1/d")
    sign_in()

    assert get_error(ApiClient().request_code()) == (429, "rate_limited")


def test_limit_ends_after_retry_after(set_limit, clock):
    set_limit("codes_per_phone", "1/h")
    sign_in()

    clock.shift(int(ApiClient().request_code()["Retry-After"]))

    assert ApiClient().request_code().status_code == 204


def test_refused_resends_do_not_count_towards_the_phone_limit(set_limit):
    set_limit("codes_per_phone", "2/h")
    client = ApiClient()
    for _ in range(5):
        client.request_code()
    client.verify_code()

    assert client.request_code().status_code == 204


def test_limits_requests_per_address(set_limit):
    set_limit("requests_per_address", "1/h")
    ApiClient().request_code()

    assert get_error(ApiClient().request_code(OTHER_PHONE)) == (429, "rate_limited")
    assert ApiClient(REMOTE_ADDR="192.0.2.1").request_code(OTHER_PHONE).status_code == 204


def test_limits_verifications_per_address(set_limit):
    set_limit("verifications_per_address", "1/h")
    sign_in()

    assert get_error(ApiClient().verify_code(OTHER_PHONE, "000000")) == (429, "rate_limited")


@pytest.mark.parametrize(
    ("forwarded_for", "expected_status"),
    [("192.0.2.2", 204), ("192.0.2.2, 192.0.2.1", 429)],
)
def test_uses_the_address_that_the_proxy_appended(
    set_limit, settings, forwarded_for, expected_status
):
    settings.REST_FRAMEWORK = {**settings.REST_FRAMEWORK, "NUM_PROXIES": 1}
    set_limit("requests_per_address", "1/h")
    ApiClient(HTTP_X_FORWARDED_FOR="192.0.2.1").request_code()

    response = ApiClient(HTTP_X_FORWARDED_FOR=forwarded_for).request_code(OTHER_PHONE)

    assert response.status_code == expected_status
