import pytest
from django.db import IntegrityError, OperationalError
from redis import RedisError

from config.log_formatter import RedactingFormatter
from sync.limits import MAX_PUSH_BYTES
from tests.support.client import PHONE, get_error

BODY_PATHS = ["/auth/otp/request", "/auth/otp/verify", "/sync/push"]


@pytest.fixture
def fail_otp_request(monkeypatch):
    def patch_request_otp(error):
        def raise_error(phone):
            raise error

        monkeypatch.setattr("accounts.views.request_otp", raise_error)

    return patch_request_otp


@pytest.mark.parametrize("path", BODY_PATHS)
@pytest.mark.parametrize(
    "body",
    [b"", b"{", b"null", b"[]", b"\xff\xfe", b'{"records":[NaN]}', b"[" * 2000 + b"]" * 2000],
    ids=lambda body: repr(body[:20]),
)
def test_malformed_body_gives_400(client, path, body):
    assert get_error(client.post_text(path, body)) == (400, "invalid_request")


@pytest.mark.parametrize(
    "value", ["[" * 1_000_000, '{"a":' * 500_000, "9" * 4301], ids=["arrays", "objects", "integer"]
)
def test_push_past_the_parser_limits_gives_400(client, value):
    response = client.post_text("/sync/push", f'{{"records":[{value}]}}')

    assert get_error(response) == (400, "invalid_request")


@pytest.mark.parametrize("path", BODY_PATHS)
def test_oversized_body_gives_413(client, path):
    response = client.post_text(path, " " * (MAX_PUSH_BYTES + 1))

    assert get_error(response) == (413, "payload_too_large")


def test_accepts_a_push_of_the_maximum_size(client):
    body = '{"records":[]}'.ljust(MAX_PUSH_BYTES)

    assert client.post_text("/sync/push", body).status_code == 200


def test_form_body_gives_415(client):
    response = client.post("/auth/otp/request", {"phone": PHONE})

    assert get_error(response) == (415, "unsupported_media_type")


@pytest.mark.parametrize("path", ["/", "/devices/", "/devices/1", "/admin"])
def test_unknown_path_gives_404(client, path):
    assert get_error(client.get(path)) == (404, "not_found")


def test_wrong_method_gives_405(client):
    assert get_error(client.get("/sync/push")) == (405, "method_not_allowed")


def test_html_only_accept_header_gives_406(client):
    response = client.get("/health", headers={"Accept": "text/html"})

    assert get_error(response) == (406, "not_acceptable")


def test_unknown_host_gives_400(client, settings):
    settings.ALLOWED_HOSTS = ["api.example.com"]

    assert get_error(client.get("/health")) == (400, "invalid_request")


def test_too_many_query_parameters_give_400(client):
    assert get_error(client.get("/sync/pull?" + "a=1&" * 1001)) == (400, "invalid_request")


@pytest.mark.parametrize("error", [OperationalError(), RedisError()])
def test_unreachable_backend_gives_503(client, fail_otp_request, error):
    fail_otp_request(error)

    assert get_error(client.request_code()) == (503, "service_unavailable")


def test_unexpected_error_gives_500_and_is_logged_without_its_message(
    client, fail_otp_request, caplog
):
    fail_otp_request(IntegrityError(f"Key (phone)=({PHONE}) already exists"))
    client.raise_request_exception = False

    response = client.request_code()

    log_text = RedactingFormatter().format(caplog.records[-1])
    assert get_error(response) == (500, "internal_error")
    assert "IntegrityError" in log_text
    assert PHONE not in log_text + response.text


def test_health_fails_without_the_database(client, monkeypatch):
    def raise_connection_error():
        raise OperationalError

    with monkeypatch.context() as patch:
        patch.setattr("api.health.connection.cursor", raise_connection_error)
        response = client.get("/health")

    assert get_error(response) == (503, "service_unavailable")
