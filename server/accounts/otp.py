"""One-time codes.

The resend interval and the lock are timestamps on a locked row, not django-ratelimit counters,
whose fixed windows would end both early.
"""

import logging
import math
import secrets
from datetime import datetime, timedelta

from django.conf import settings
from django.db import transaction
from django.utils import timezone
from django.utils.crypto import constant_time_compare, salted_hmac
from django.utils.module_loading import import_string

from accounts.models import OtpChallenge
from accounts.otp_sender import OtpDeliveryError, OtpSender
from accounts.rate_limits import count_sent_code, enforce_phone_limit
from api.errors import ApiError, ErrorCode

CODE_LIFETIME = timedelta(minutes=5)
RESEND_INTERVAL = timedelta(seconds=30)
LOCK_DURATION = timedelta(minutes=10)
MAX_FAILED_ATTEMPTS = 5

logger = logging.getLogger(__name__)


def generate_code(phone: str) -> str:
    return f"{secrets.randbelow(1_000_000):06d}"


def hash_code(phone: str, code: str) -> str:
    return salted_hmac("accounts.otp", f"{phone}:{code}", algorithm="sha256").hexdigest()


def raise_if_before(deadline: datetime | None, code: ErrorCode) -> None:
    remaining_seconds = math.ceil((deadline - timezone.now()).total_seconds()) if deadline else 0
    if remaining_seconds > 0:
        raise ApiError(code, f"retry in {remaining_seconds} s", remaining_seconds)


@transaction.atomic
def request_otp(phone: str) -> None:
    """Sends a new code. A gateway failure rolls back, so the previous code stays valid."""
    challenge, _ = OtpChallenge.objects.select_for_update().get_or_create(phone=phone)
    raise_if_before(challenge.locked_until, ErrorCode.PHONE_LOCKED)
    if challenge.code_hash:
        raise_if_before(challenge.sent_at + RESEND_INTERVAL, ErrorCode.RESEND_TOO_SOON)
    enforce_phone_limit(phone)

    code = import_string(settings.OTP_CODE_GENERATOR)(phone)
    sender: OtpSender = import_string(settings.OTP_SENDER)()
    try:
        sender.send_code(phone, code)
    except OtpDeliveryError as error:
        logger.error("OTP delivery failed: %s", error)
        raise ApiError(ErrorCode.SMS_UNAVAILABLE, "the SMS gateway failed") from None

    count_sent_code(phone)
    challenge.code_hash = hash_code(phone, code)
    challenge.sent_at = timezone.now()
    challenge.save()


def consume_code(phone: str, code: str) -> bool:
    """Consumes a correct `code`, or counts a wrong one and returns False.

    The caller's transaction must commit on False, or the attempt is not counted.
    """
    challenge = OtpChallenge.objects.select_for_update().filter(phone=phone).first()
    if challenge:
        raise_if_before(challenge.locked_until, ErrorCode.PHONE_LOCKED)
    now = timezone.now()
    if not challenge or not challenge.code_hash or now >= challenge.sent_at + CODE_LIFETIME:
        raise ApiError(ErrorCode.CODE_EXPIRED, "phone has no unexpired, unused code")

    is_correct = constant_time_compare(challenge.code_hash, hash_code(phone, code))
    challenge.failed_attempt_count += 1
    if not is_correct and challenge.failed_attempt_count >= MAX_FAILED_ATTEMPTS:
        challenge.locked_until = now + LOCK_DURATION
    if is_correct or challenge.failed_attempt_count >= MAX_FAILED_ATTEMPTS:
        challenge.code_hash = ""
        challenge.failed_attempt_count = 0
    challenge.save()
    return is_correct
