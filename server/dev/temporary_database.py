"""A database that lasts for one run of the fuzzer or of a benchmark."""

import os
from collections.abc import Iterator
from contextlib import contextmanager

from django.db import connection

from accounts.models import Account, Device
from accounts.services import register_device


@contextmanager
def use_temporary_database() -> Iterator[None]:
    original_name = connection.settings_dict["NAME"]
    connection.settings_dict["TEST"]["NAME"] = f"raseed_temporary_{os.getpid()}"
    connection.creation.create_test_db(verbosity=0, autoclobber=True, serialize=False)
    try:
        yield
    finally:
        connection.creation.destroy_test_db(original_name, verbosity=0)


def create_signed_in_device(phone: str) -> Device:
    account, _ = Account.objects.get_or_create(phone=phone)
    return register_device(account, device_id=None, name="")
