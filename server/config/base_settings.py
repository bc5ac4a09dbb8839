"""Settings that production and development share."""

import os
from datetime import timedelta
from typing import Any

DEBUG = False
USE_I18N = False
TIME_ZONE = "UTC"
APPEND_SLASH = False
ROOT_URLCONF = "config.urls"
WSGI_APPLICATION = "config.wsgi.application"
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"

INSTALLED_APPS = [
    # simplejwt imports the models of these two.
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "rest_framework",
    "drf_spectacular",
    "accounts",
    "sync",
]

MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "django.middleware.gzip.GZipMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
]

REST_FRAMEWORK: dict[str, Any] = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["accounts.authentication.DeviceAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_PARSER_CLASSES": ["api.json.BoundedJsonParser"],
    "DEFAULT_RENDERER_CLASSES": ["api.json.JsonRenderer"],
    "DEFAULT_SCHEMA_CLASS": "drf_spectacular.openapi.AutoSchema",
    "EXCEPTION_HANDLER": "api.error_handlers.handle_api_exception",
    "UNAUTHENTICATED_USER": None,
    "URL_FORMAT_OVERRIDE": None,
    "NUM_PROXIES": 0,
}

SIMPLE_JWT = {"ACCESS_TOKEN_LIFETIME": timedelta(days=365)}

SPECTACULAR_SETTINGS = {
    "TITLE": "Raseed API",
    "DESCRIPTION": "Sign-in and backup. Times are epoch milliseconds.",
    "VERSION": "1.0.0",
    "ENUM_SUFFIX": "",
    "ENUM_GENERATE_CHOICE_DESCRIPTION": True,
    "ENUM_NAME_OVERRIDES": {
        "ErrorCode": "api.errors.ErrorCode",
        "RejectionCode": "sync.envelope.RejectionCode",
    },
}

OTP_SENDER = "accounts.otp_sender.HttpGatewayOtpSender"
SMS_GATEWAY_URL = ""
SMS_MESSAGE_TEMPLATE = ""
OTP_CODE_GENERATOR = "accounts.otp.generate_code"
OTP_RATE_LIMITS = {
    "codes_per_phone": ["6/h", "15/d"],
    # Mobile carriers put thousands of subscribers behind one address.
    "requests_per_address": ["200/h", "1000/d"],
    "verifications_per_address": ["600/h", "3000/d"],
}
RATELIMIT_IP_META_KEY = "accounts.rate_limits.get_client_address"

CELERY_TASK_IGNORE_RESULT = True
CELERY_WORKER_HIJACK_ROOT_LOGGER = False
CELERY_BROKER_CONNECTION_RETRY_ON_STARTUP = True
CELERY_BEAT_SCHEDULE = {
    "expire-otp-challenges": {
        "task": "accounts.tasks.expire_otp_challenges",
        "schedule": timedelta(minutes=10),
    },
    "purge-pending-accounts": {
        "task": "sync.tasks.purge_pending_accounts",
        "schedule": timedelta(minutes=10),
    },
}

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {
        "redacting": {
            "class": "config.log_formatter.RedactingFormatter",
            "format": "%(asctime)s %(levelname)s %(name)s %(message)s",
        },
    },
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "redacting"}},
    "root": {"handlers": ["console"], "level": os.environ.get("LOG_LEVEL", "INFO")},
    "loggers": {
        "django": {"handlers": [], "level": "NOTSET"},
        # urllib3's warnings quote the gateway URL, which holds the phone number and the code.
        "urllib3": {"level": "ERROR"},
    },
}
