import os
import uuid

from config import base_settings
from dev.settings import *  # noqa: F403
from dev.settings import REDIS_URL

OTP_RATE_LIMITS = base_settings.OTP_RATE_LIMITS

# Tasks run inline, except in the worker test. The worker's process inherits the key prefix,
# which keeps concurrent test runs apart in one Redis.
CELERY_BROKER_URL = REDIS_URL
REDIS_KEY_PREFIX = os.environ.setdefault("TEST_REDIS_KEY_PREFIX", f"test-{uuid.uuid4()}:")
CELERY_BROKER_TRANSPORT_OPTIONS = {"global_keyprefix": REDIS_KEY_PREFIX}
CELERY_TASK_EAGER_PROPAGATES = True
