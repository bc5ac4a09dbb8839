from typing import Protocol
from urllib.parse import quote

import requests
from django.conf import settings

GATEWAY_TIMEOUT_SECONDS = 8


class OtpDeliveryError(Exception):
    """The message was not accepted. The text is logged, so it holds no phone number or code."""


class OtpSender(Protocol):
    def send_code(self, phone: str, code: str) -> None:
        """Sends `code` to the 10-digit `phone`, or raises OtpDeliveryError."""


class HttpGatewayOtpSender:
    """Sends a GET request to SMS_GATEWAY_URL. Any 2xx is success: Jasmin's 200, Kannel's 202."""

    def send_code(self, phone: str, code: str) -> None:
        message = settings.SMS_MESSAGE_TEMPLATE.replace("{code}", code)
        url = settings.SMS_GATEWAY_URL.replace("{phone}", phone)
        url = url.replace("{message}", quote(message, safe=""))
        try:
            response = requests.get(url, timeout=GATEWAY_TIMEOUT_SECONDS, allow_redirects=False)
        except requests.RequestException as error:
            # The original exception quotes the URL.
            raise OtpDeliveryError(f"gateway request raised {type(error).__name__}") from None
        if not 200 <= response.status_code < 300:
            raise OtpDeliveryError(f"gateway returned status {response.status_code}")
