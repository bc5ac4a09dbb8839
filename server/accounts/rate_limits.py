"""Hourly and daily limits, which bound SMS cost and guessing. The rates are OTP_RATE_LIMITS."""

from typing import Any

from django.conf import settings
from django.http import HttpRequest
from django_ratelimit.core import get_usage
from rest_framework.throttling import BaseThrottle

from api.errors import ApiError, ErrorCode


def get_client_address(request: Any) -> str:
    """Returns the X-Forwarded-For entry that the outermost trusted proxy wrote."""
    return str(BaseThrottle().get_ident(request))


def get_usages(
    request: HttpRequest | None, group: str, key: Any, *, increment: bool
) -> list[dict[str, int]]:
    return [
        get_usage(request, group=group, key=key, rate=rate, increment=increment)
        for rate in settings.OTP_RATE_LIMITS[group]
    ]


def raise_if_exceeded(group: str, exceeded_usages: list[dict[str, int]]) -> None:
    if exceeded_usages:
        # A window includes its last second.
        retry_after_seconds = max(usage["time_left"] for usage in exceeded_usages) + 1
        raise ApiError(ErrorCode.RATE_LIMITED, f"{group} limit is reached", retry_after_seconds)


def enforce_address_limit(request: HttpRequest, group: str) -> None:
    usages = get_usages(request, group, "ip", increment=True)
    raise_if_exceeded(group, [usage for usage in usages if usage["should_limit"]])


def get_phone_usages(phone: str, *, increment: bool) -> list[dict[str, int]]:
    return get_usages(None, "codes_per_phone", lambda *_: phone, increment=increment)


def enforce_phone_limit(phone: str) -> None:
    usages = get_phone_usages(phone, increment=False)
    raise_if_exceeded(
        "codes_per_phone", [usage for usage in usages if usage["count"] >= usage["limit"]]
    )


def count_sent_code(phone: str) -> None:
    get_phone_usages(phone, increment=True)
