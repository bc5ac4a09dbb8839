"""Production settings, read from the environment. See docs/deployment.md."""

import environ
from django.core.exceptions import ImproperlyConfigured

from config.base_settings import *  # noqa: F403
from config.base_settings import REST_FRAMEWORK as BASE_REST_FRAMEWORK

MIN_SECRET_KEY_LENGTH = 50

env = environ.Env()


def read_required(name: str, placeholders: tuple[str, ...] = ()) -> str:
    value: str = env.str(name)
    if not value.strip():
        raise ImproperlyConfigured(f"{name} must not be empty")
    for placeholder in placeholders:
        if placeholder not in value:
            raise ImproperlyConfigured(f"{name} must contain the placeholder {placeholder}")
    return value


SECRET_KEY = read_required("SECRET_KEY")
if len(SECRET_KEY) < MIN_SECRET_KEY_LENGTH:
    raise ImproperlyConfigured(
        f"SECRET_KEY must have at least {MIN_SECRET_KEY_LENGTH} characters, got {len(SECRET_KEY)}"
    )

ALLOWED_HOSTS = [host.strip() for host in read_required("ALLOWED_HOSTS").split(",")]

DATABASES = {
    "default": {
        **env.db_url_config(read_required("DATABASE_URL")),
        "CONN_MAX_AGE": 600,
        "CONN_HEALTH_CHECKS": True,
    },
}

REDIS_URL = read_required("REDIS_URL")
REDIS_TIMEOUTS = {"socket_connect_timeout": 2, "socket_timeout": 5}
CACHES = {
    "default": {
        "BACKEND": "django.core.cache.backends.redis.RedisCache",
        "LOCATION": REDIS_URL,
        "OPTIONS": REDIS_TIMEOUTS,
    },
}
CELERY_BROKER_URL = REDIS_URL
CELERY_BROKER_TRANSPORT_OPTIONS = REDIS_TIMEOUTS

SMS_GATEWAY_URL = read_required("SMS_GATEWAY_URL", placeholders=("{phone}", "{message}"))
SMS_MESSAGE_TEMPLATE = read_required("SMS_MESSAGE_TEMPLATE", placeholders=("{code}",))

REST_FRAMEWORK = {**BASE_REST_FRAMEWORK, "NUM_PROXIES": env.int("PROXY_COUNT", default=1)}

SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https")
SECURE_SSL_REDIRECT = True
SECURE_REDIRECT_EXEMPT = [r"^health$"]
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
CSRF_COOKIE_SECURE = True
