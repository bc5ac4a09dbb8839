import os
import secrets
import shutil
import subprocess
import sys

import pytest
import requests
from django.core.management import call_command

from dev.processes import (
    SERVER_DIRECTORY,
    create_production_environment,
    get_active_database_url,
    run_gunicorn,
)
from tests.support.records import create_record

REQUIRED_VARIABLES = [
    "SECRET_KEY",
    "DATABASE_URL",
    "REDIS_URL",
    "ALLOWED_HOSTS",
    "SMS_GATEWAY_URL",
    "SMS_MESSAGE_TEMPLATE",
]


def run_python(arguments, overrides, directory=SERVER_DIRECTORY):
    """Runs with the default settings module. None in `overrides` unsets a variable."""
    environment = {
        **os.environ,
        **create_production_environment(),
        "DATABASE_URL": get_active_database_url(),
        "DJANGO_SETTINGS_MODULE": None,
        **overrides,
    }
    return subprocess.run(
        [sys.executable, *arguments],
        cwd=directory,
        env={name: value for name, value in environment.items() if value is not None},
        capture_output=True,
        text=True,
    )


@pytest.mark.parametrize(
    ("name", "value"),
    [
        *((name, None) for name in REQUIRED_VARIABLES),
        ("ALLOWED_HOSTS", ""),
        ("SECRET_KEY", "short"),
        ("SMS_GATEWAY_URL", "https://gateway.invalid/send?to={phone}"),
        ("SMS_MESSAGE_TEMPLATE", "Your code"),
    ],
)
def test_refuses_to_start_with_a_bad_variable(name, value):
    result = run_python(["-m", "config.wsgi"], {name: value})

    assert result.returncode != 0
    assert name in result.stderr.splitlines()[-1]


def test_passes_the_deploy_check_without_the_dev_directory(tmp_path):
    ignore = shutil.ignore_patterns(".*", "__pycache__", "dev", "tests", "bench")
    directory = shutil.copytree(SERVER_DIRECTORY, tmp_path / "server", ignore=ignore)

    result = run_python(["manage.py", "check", "--deploy", "--fail-level=WARNING"], {}, directory)

    assert result.returncode == 0, result.stderr


@pytest.mark.django_db
def test_migrations_match_the_models(capsys):
    call_command("makemigrations", check=True, dry_run=True)

    assert "No changes detected" in capsys.readouterr().out


@pytest.fixture
def base_url(transactional_db):
    with run_gunicorn(create_production_environment()) as url:
        yield url


@pytest.fixture
def proxy_session():
    """Sends the TLS proxy's headers. The address is random, as rate limits persist in Redis."""
    with requests.Session() as session:
        session.headers["X-Forwarded-Proto"] = "https"
        session.headers["X-Forwarded-For"] = f"2001:db8:{secrets.token_hex(2)}::1"
        yield session


def test_redirects_http_to_https(base_url):
    response = requests.get(f"{base_url}/sync/pull", allow_redirects=False)

    assert response.headers["Location"].startswith("https://")


def test_has_no_dev_endpoint_or_cors(base_url, proxy_session):
    response = proxy_session.get(
        f"{base_url}/dev/otp/9000000001", headers={"Origin": "http://localhost:8081"}
    )

    assert response.json()["message"] == "the path matches no endpoint"
    assert "Access-Control-Allow-Origin" not in response.headers


@pytest.mark.django_db(transaction=True)
def test_signs_in_and_backs_up_without_logging_secrets(proxy_session, gateway, capfd):
    phone = f"7{secrets.randbelow(10**9):09d}"
    record = create_record(data={"customerName": "Confidential"})

    with run_gunicorn(create_production_environment() | {"SMS_GATEWAY_URL": gateway.url}) as url:
        proxy_session.post(f"{url}/auth/otp/request", json={"phone": phone})
        credentials = {"phone": phone, "code": gateway.get_last_code()}
        token = proxy_session.post(f"{url}/auth/otp/verify", json=credentials).json()["token"]
        proxy_session.headers["Authorization"] = f"Bearer {token}"
        proxy_session.post(f"{url}/auth/otp/verify", json=credentials)
        proxy_session.post(f"{url}/sync/push", json={"records": [record]})
        pulled_records = proxy_session.get(f"{url}/sync/pull").json()["records"]

    log_text = "".join(capfd.readouterr())
    assert pulled_records == [record]
    assert "Bad Request: /auth/otp/verify" in log_text
    for secret in (*credentials.values(), token, "Confidential"):
        assert secret not in log_text
