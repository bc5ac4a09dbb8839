import uuid

from django.db import models


class Record(models.Model):
    """The latest version of one record of the app, or its tombstone."""

    # Not a foreign key: the account is deleted at once, and its records by a task.
    account_id = models.UUIDField()
    table_name = models.TextField(db_collation="C")
    record_id = models.TextField(db_collation="C")
    # The phone's clock, which decides conflicts.
    updated_at = models.BigIntegerField()
    # The server's clock, unique and increasing within an account, which orders pulls.
    change_time = models.BigIntegerField()
    deleted = models.BooleanField()
    # UTF-8 JSON. jsonb would refuse NUL and lone surrogates, and with text, escaping each quote
    # for the bulk insert's array would double a push's time.
    data = models.BinaryField()
    data_bytes = models.PositiveIntegerField()

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["account_id", "record_id", "table_name"], name="record_key_unique"
            ),
        ]
        # The only index ordered by change_time, so the planner cannot serve a pull by scanning
        # past other tables' records or old tombstones.
        indexes = [
            models.Index(
                fields=["account_id", "table_name", "deleted", "change_time"],
                include=["id", "data_bytes"],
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
