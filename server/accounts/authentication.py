from datetime import timedelta
from typing import Any, cast

from django.utils import timezone
from drf_spectacular.extensions import OpenApiAuthenticationExtension
from rest_framework.authentication import BaseAuthentication
from rest_framework.request import Request
from rest_framework_simplejwt.exceptions import ExpiredTokenError, TokenError
from rest_framework_simplejwt.tokens import AccessToken

from accounts.models import Account, Device
from accounts.tokens import ACCOUNT_CLAIM, DEVICE_CLAIM, SESSION_CLAIM
from api.errors import ApiError, ErrorCode

# Bounds the writes that reads cause.
LAST_SEEN_RESOLUTION = timedelta(minutes=1)


def create_account_not_found_error() -> ApiError:
    return ApiError(ErrorCode.ACCOUNT_NOT_FOUND, "the token's account does not exist")


def decode_token(encoded_token: Any) -> AccessToken:
    try:
        return AccessToken(encoded_token)
    except ExpiredTokenError:
        raise ApiError(ErrorCode.TOKEN_EXPIRED, "the token has expired") from None
    except TokenError:
        raise ApiError(ErrorCode.TOKEN_INVALID, "the token is not valid") from None


def find_device(token: AccessToken) -> Device:
    account_id = token[ACCOUNT_CLAIM]
    try:
        return Device.objects.select_related("account").get(
            id=token[DEVICE_CLAIM], account_id=account_id, session_id=token[SESSION_CLAIM]
        )
    except Device.DoesNotExist:
        if not Account.objects.filter(id=account_id).exists():
            raise create_account_not_found_error() from None
        raise ApiError(ErrorCode.DEVICE_REVOKED, "the token's device is revoked") from None


def get_current_device(request: Request) -> Device:
    return cast(Device, request.auth)


class DeviceAuthentication(BaseAuthentication):
    """Looks up the token's account and device on each request, so revocation is immediate."""

    def authenticate(self, request: Request) -> tuple[Account, Device] | None:
        scheme, _, encoded_token = request.headers.get("Authorization", "").partition(" ")
        if scheme.lower() != "bearer":
            return None
        device = find_device(decode_token(encoded_token))
        now = timezone.now()
        if now - device.last_seen_at >= LAST_SEEN_RESOLUTION:
            Device.objects.filter(id=device.id).update(last_seen_at=now)
        return device.account, device


class DeviceAuthenticationScheme(OpenApiAuthenticationExtension):  # type: ignore[no-untyped-call]
    target_class = DeviceAuthentication
    name = "bearerAuth"

    def get_security_definition(self, auto_schema: Any) -> dict[str, str]:
        return {"type": "http", "scheme": "bearer", "bearerFormat": "JWT"}
