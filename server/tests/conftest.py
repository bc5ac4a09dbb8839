from datetime import UTC, datetime

import pytest
import time_machine
from django.core.cache import cache

from tests.support.client import ApiClient, sign_in
from tests.support.gateway import run_mock_gateway


@pytest.fixture(autouse=True)
def clear_cache():
    cache.clear()


@pytest.fixture
def anonymous_client(db):
    return ApiClient()


@pytest.fixture
def client(db):
    """A signed-in device of the account PHONE."""
    return sign_in()


@pytest.fixture
def clock():
    with time_machine.travel(datetime.now(UTC), tick=False) as traveller:
        yield traveller


@pytest.fixture
def gateway():
    with run_mock_gateway() as mock_gateway:
        yield mock_gateway
