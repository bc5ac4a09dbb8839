import json
import logging
from pathlib import Path

from django.core.cache import cache

from accounts.otp import generate_code

TEST_LOGINS = json.loads(Path(__file__).with_name("test-logins.json").read_text())
FIXED_CODE_BY_PHONE: dict[str, str] = {
    login["phone"]: login["code"] for login in TEST_LOGINS.values()
}

logger = logging.getLogger(__name__)


def generate_dev_code(phone: str) -> str:
    return FIXED_CODE_BY_PHONE.get(phone) or generate_code(phone)


def get_last_code(phone: str) -> str | None:
    code: str | None = cache.get(f"last-code:{phone}")
    return code


class FakeOtpSender:
    def send_code(self, phone: str, code: str) -> None:
        cache.set(f"last-code:{phone}", code, timeout=None)
        logger.info("Sign-in code for the number ending in %s: %s", phone[-4:], code)
