"""Runs gunicorn or a Celery worker as a subprocess of a test, a benchmark or the fuzzer."""

import os
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Iterator, Mapping
from contextlib import contextmanager
from pathlib import Path
from urllib.parse import urlsplit

import requests
from django.conf import settings
from django.db import connection

from dev.settings import DATABASE_URL, REDIS_URL

SERVER_DIRECTORY = Path(__file__).parent.parent


def wait_until(condition: Callable[[], bool], timeout_seconds: float = 60) -> None:
    deadline = time.monotonic() + timeout_seconds
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"condition is still false after {timeout_seconds} s")
        time.sleep(0.05)


def get_active_database_url() -> str:
    return urlsplit(DATABASE_URL)._replace(path=f"/{connection.settings_dict['NAME']}").geturl()


@contextmanager
def run_module(arguments: list[str], environment: Mapping[str, str]) -> Iterator[None]:
    """Runs `python -m <arguments>` on the active database until the block ends."""
    process = subprocess.Popen(
        [sys.executable, "-m", *arguments],
        cwd=SERVER_DIRECTORY,
        env={**os.environ, "DATABASE_URL": get_active_database_url(), **environment},
    )
    try:
        yield
    finally:
        process.terminate()
        process.wait()


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return int(listener.getsockname()[1])


def is_healthy(base_url: str) -> bool:
    try:
        return requests.get(f"{base_url}/health", timeout=30).ok
    except requests.ConnectionError:
        return False


@contextmanager
def run_gunicorn(environment: Mapping[str, str]) -> Iterator[str]:
    """Yields the server's base URL."""
    address = f"127.0.0.1:{find_free_port()}"
    with run_module(["gunicorn", "--bind", address, "--log-level", "warning"], environment):
        wait_until(lambda: is_healthy(f"http://{address}"))
        yield f"http://{address}"


def create_production_environment() -> dict[str, str]:
    """Returns the variables, other than DATABASE_URL, that config.settings requires."""
    return {
        "DJANGO_SETTINGS_MODULE": "config.settings",
        "SECRET_KEY": settings.SECRET_KEY,
        "ALLOWED_HOSTS": "127.0.0.1",
        "REDIS_URL": REDIS_URL,
        "SMS_GATEWAY_URL": "http://gateway.invalid/send?to=91{phone}&content={message}",
        "SMS_MESSAGE_TEMPLATE": "{code} is your Raseed code",
    }
