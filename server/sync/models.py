import uuid

from django.db import models


def derive_record_key(account_id: uuid.UUID, table_name: str, record_id: str) -> uuid.UUID:
    return uuid.uuid5(account_id, f"{table_name}/{record_id}")


class Record(models.Model):
    """The latest version of one record of the app, or its tombstone."""

    # From derive_record_key. A lookup by a composite key can scan all of an account's rows when
    # the planner underestimates their number; a lookup by one column cannot.
    key = models.UUIDField(primary_key=True)
    # Not a foreign key: the account is deleted at once, and its records by a task.
    account_id = models.UUIDField()
    table_name = models.TextField(db_collation="C")
    record_id = models.TextField()
    # The phone's clock, which decides conflicts.
    updated_at = models.BigIntegerField()
    # The server's clock, unique and increasing within an account, which orders pulls.
    change_time = models.BigIntegerField()
    deleted = models.BooleanField()
    # UTF-8 JSON. jsonb would refuse NUL and lone surrogates.
    data = models.BinaryField()
    data_bytes = models.PositiveIntegerField()

    class Meta:
        # The only index ordered by change_time, so the planner cannot serve a pull by scanning
        # past other tables' records or old tombstones.
        indexes = [
            models.Index(
                fields=["account_id", "table_name", "deleted", "change_time"],
                include=["key", "data_bytes"],
                name="record_pull_index",
            ),
        ]


class PendingPurge(models.Model):
    """A deleted account whose records may remain. The row outlives a lost Celery task."""

    account_id = models.UUIDField(primary_key=True)


class DatabaseState(models.Model):
    """A single row that changes when the database is restored from a backup."""

    epoch = models.UUIDField(default=uuid.uuid4)
    # The number of bill series that all restores together have skipped.
    skipped_series_count = models.PositiveIntegerField(default=0)

    class Meta:
        constraints = [
            models.CheckConstraint(condition=models.Q(id=1), name="database_state_single_row"),
        ]
