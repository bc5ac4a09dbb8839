"""Development settings: no Redis, no SMS gateway, and the test logins."""

import os

import environ

from config.base_settings import *  # noqa: F403
from config.base_settings import MIDDLEWARE as BASE_MIDDLEWARE
from config.base_settings import OTP_RATE_LIMITS as BASE_OTP_RATE_LIMITS

SECRET_KEY = "insecure-key-for-development-only-never-used-in-production"
# A phone on the local network reaches the server by the computer's address.
ALLOWED_HOSTS = ["*"]
ROOT_URLCONF = "dev.urls"

DATABASE_URL = os.environ.get("DATABASE_URL", "postgres://127.0.0.1:5432/raseed")
DATABASES = {"default": environ.Env.db_url_config(DATABASE_URL)}
CACHES = {
    "default": {
        "BACKEND": "django.core.cache.backends.locmem.LocMemCache",
        "OPTIONS": {"MAX_ENTRIES": 100_000},
    },
}
# For the tests and benchmarks that run a Celery worker or the production settings.
REDIS_URL = os.environ.get("REDIS_URL", "redis://127.0.0.1:6379/0")
CELERY_TASK_ALWAYS_EAGER = True
CELERY_BROKER_URL = "memory://"

# The browser preview runs on another origin.
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *BASE_MIDDLEWARE]
CORS_ALLOWED_ORIGIN_REGEXES = [r"^http://(localhost|127\.0\.0\.1)(:\d+)?$"]
CORS_EXPOSE_HEADERS = ["Retry-After"]

OTP_SENDER = "dev.otp.FakeOtpSender"
OTP_CODE_GENERATOR = "dev.otp.generate_dev_code"
# End-to-end tests sign in hundreds of times from one address, often with one test login.
OTP_RATE_LIMITS = {group: ["100000/h"] for group in BASE_OTP_RATE_LIMITS}
