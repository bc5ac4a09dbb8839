import pytest

from tests.support.client import PHONE, get_error


@pytest.fixture(autouse=True)
def use_gateway(settings, gateway):
    settings.OTP_SENDER = "accounts.otp_sender.HttpGatewayOtpSender"
    settings.SMS_GATEWAY_URL = gateway.url
    settings.SMS_MESSAGE_TEMPLATE = "{code} is your code & it lasts 5+ min. #ரசீது"


@pytest.mark.parametrize("status_code", [200, 202])
def test_delivers_a_code_that_verifies(anonymous_client, gateway, status_code):
    gateway.status_code = status_code

    assert anonymous_client.request_code().status_code == 204
    assert anonymous_client.verify_code(code=gateway.get_last_code()).status_code == 200


def test_encodes_the_message_in_the_url(anonymous_client, gateway):
    anonymous_client.request_code()

    expected_content = f"{gateway.get_last_code()} is your code & it lasts 5+ min. #ரசீது"
    assert gateway.messages == [{"to": f"91{PHONE}", "content": expected_content}]


@pytest.mark.parametrize("status_code", [302, 403, 500])
def test_answers_503_when_the_gateway_refuses(anonymous_client, gateway, status_code):
    gateway.status_code = status_code

    assert get_error(anonymous_client.request_code()) == (503, "sms_unavailable")


def test_logs_a_timeout_without_the_phone_or_code(anonymous_client, gateway, monkeypatch, caplog):
    monkeypatch.setattr("accounts.otp_sender.GATEWAY_TIMEOUT_SECONDS", 0.2)
    gateway.status_code = None

    assert get_error(anonymous_client.request_code()) == (503, "sms_unavailable")
    assert "Timeout" in caplog.text
    assert PHONE not in caplog.text
    assert "content=" not in caplog.text


def test_failure_does_not_start_the_resend_interval(anonymous_client, gateway):
    gateway.status_code = 500
    anonymous_client.request_code()
    gateway.status_code = 200

    assert anonymous_client.request_code().status_code == 204


def test_failure_keeps_the_previous_code(anonymous_client, gateway, clock):
    anonymous_client.request_code()
    delivered_code = gateway.get_last_code()
    clock.shift(30)
    gateway.status_code = 500
    anonymous_client.request_code()

    assert anonymous_client.verify_code(code=delivered_code).status_code == 200
