import uuid

from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.utils import timezone

MAX_DEVICE_NAME_LENGTH = 100


class Account(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    phone = models.CharField(max_length=10, unique=True)
    created_at = models.DateTimeField(default=timezone.now)
    # Index into BILL_SERIES. It only grows, so no series is assigned twice.
    next_series_index = models.PositiveIntegerField(default=0)
    # The greatest change time and the table names among the account's records.
    last_change_time = models.BigIntegerField(default=0)
    table_names = ArrayField(models.TextField(), default=list)

    # Read by DRF's IsAuthenticated permission.
    is_authenticated = True


class Device(models.Model):
    """One installation of the app. A revoked device keeps its row, and so its series."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    account = models.ForeignKey(Account, models.CASCADE, related_name="devices", db_index=False)
    name = models.CharField(max_length=MAX_DEVICE_NAME_LENGTH, blank=True)
    series = models.CharField(max_length=2, blank=True)
    # Tokens carry this value. It is null while the device is revoked, and new after a sign-in.
    session_id = models.UUIDField(null=True, default=uuid.uuid4)
    created_at = models.DateTimeField(default=timezone.now)
    last_seen_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["account", "series"], name="device_series_unique"),
        ]


class OtpChallenge(models.Model):
    """The sign-in state of one phone number. Every change holds this row's lock."""

    phone = models.CharField(primary_key=True, max_length=10)
    # Empty when there is no unused code.
    code_hash = models.CharField(max_length=64, blank=True)
    sent_at = models.DateTimeField(default=timezone.now, db_index=True)
    failed_attempt_count = models.PositiveSmallIntegerField(default=0)
    locked_until = models.DateTimeField(null=True)
