import pytest

from accounts.models import OtpChallenge
from accounts.tasks import expire_otp_challenges
from dev.otp import get_last_code
from tests.support.client import OTHER_PHONE, PHONE, ApiClient, get_error
from tests.support.threads import run_concurrently


@pytest.fixture
def client(anonymous_client, clock):
    """Has requested a code for PHONE."""
    assert anonymous_client.request_code().status_code == 204
    return anonymous_client


def send_wrong_codes(client, count):
    for _ in range(count):
        assert get_error(client.verify_wrong_code()) == (400, "code_incorrect")


@pytest.mark.parametrize(
    "phone", ["", "12345", "5876500001", "98765000011", "+919876500001", "9८७६५४३२१२", None, []]
)
def test_refuses_a_malformed_phone(anonymous_client, phone):
    assert get_error(anonymous_client.request_code(phone)) == (400, "invalid_request")


def test_stores_no_plain_code(client):
    assert len(OtpChallenge.objects.get().code_hash) == 64


def test_code_hash_depends_on_the_secret_key(client, settings):
    settings.SECRET_KEY = "another-key"

    assert get_error(client.verify_code()) == (400, "code_incorrect")


def test_code_works_once(client):
    assert client.verify_code().status_code == 200
    assert get_error(client.verify_code()) == (400, "code_expired")


def test_code_does_not_work_for_another_phone(client):
    response = client.verify_code(OTHER_PHONE, get_last_code(PHONE))

    assert get_error(response) == (400, "code_expired")


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(299, 200), (300, 400)])
def test_code_lasts_five_minutes(client, clock, age_seconds, expected_status):
    clock.shift(age_seconds)

    assert client.verify_code().status_code == expected_status


def test_new_code_replaces_the_previous_one(client, clock, monkeypatch):
    previous_code = get_last_code(PHONE)
    monkeypatch.setattr("dev.otp.generate_code", lambda _: str(int(previous_code) % 2 + 1) * 6)
    clock.shift(30)
    client.request_code()

    assert get_error(client.verify_code(code=previous_code)) == (400, "code_incorrect")


def test_refuses_a_resend_within_30_seconds(client, clock):
    clock.shift(29)

    response = client.request_code()

    assert get_error(response) == (429, "resend_too_soon")
    assert response["Retry-After"] == "1"


def test_allows_a_resend_after_30_seconds(client, clock):
    clock.shift(30)

    assert client.request_code().status_code == 204


def test_allows_a_request_right_after_a_code_is_used(client):
    client.verify_code()

    assert client.request_code().status_code == 204


def test_accepts_the_correct_code_after_four_wrong_ones(client):
    send_wrong_codes(client, 4)

    assert client.verify_code().status_code == 200


def test_five_wrong_codes_lock_verification(client):
    send_wrong_codes(client, 5)

    response = client.verify_code()

    assert get_error(response) == (429, "phone_locked")
    assert response["Retry-After"] == "600"


def test_lock_refuses_requests_for_ten_minutes(client, clock):
    send_wrong_codes(client, 5)
    clock.shift(599)

    assert get_error(client.request_code()) == (429, "phone_locked")


def test_signs_in_after_the_lock_ends(client, clock):
    send_wrong_codes(client, 5)
    clock.shift(600)
    client.request_code()
    send_wrong_codes(client, 1)

    assert client.verify_code().status_code == 200


@pytest.mark.parametrize("delay_seconds", [30, 3600])
def test_new_code_keeps_the_count_of_wrong_codes(client, clock, delay_seconds):
    send_wrong_codes(client, 4)
    clock.shift(delay_seconds)
    expire_otp_challenges()
    client.request_code()
    send_wrong_codes(client, 1)

    assert get_error(client.verify_code()) == (429, "phone_locked")


def test_periodic_task_clears_only_expired_codes(client, clock):
    clock.shift(300)
    client.request_code(OTHER_PHONE)

    expire_otp_challenges()

    assert OtpChallenge.objects.exclude(code_hash="").get().phone == OTHER_PHONE


def test_periodic_task_deletes_the_phone_after_a_day(client, clock):
    clock.shift(24 * 3600)

    expire_otp_challenges()

    assert not OtpChallenge.objects.exists()


@pytest.mark.django_db(transaction=True)
class TestConcurrentRequests:
    def get_statuses(self, send_request, count):
        responses = run_concurrently([lambda: send_request(ApiClient())] * count)
        return sorted(response.status_code for response in responses)

    def test_get_five_guesses(self, client):
        assert self.get_statuses(ApiClient.verify_wrong_code, 12) == [400] * 5 + [429] * 7

    def test_use_a_code_once(self, client):
        assert self.get_statuses(ApiClient.verify_code, 6) == [200] + [400] * 5

    def test_send_one_code(self):
        assert self.get_statuses(ApiClient.request_code, 6) == [204] + [429] * 5
