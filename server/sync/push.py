import uuid
from dataclasses import dataclass, field
from typing import Any

from django.db import connection, transaction

from accounts.authentication import create_account_not_found_error
from accounts.models import Account
from api.time import get_current_epoch_ms
from sync.envelope import (
    Envelope,
    RecordRejectedError,
    RejectionCode,
    get_record_id,
    parse_envelope,
)
from sync.limits import MAX_TABLE_COUNT
from sync.models import Record, derive_record_key

COPY_COLUMNS = ("key", "account_id", "change_time", *Envelope._fields)
COPY_RECORDS_SQL = f"COPY {Record._meta.db_table} ({', '.join(COPY_COLUMNS)}) FROM STDIN"


@dataclass(frozen=True)
class Rejection:
    id: str | None
    code: RejectionCode


@dataclass
class PushResult:
    accepted: list[str] = field(default_factory=list)
    rejected: list[Rejection] = field(default_factory=list)


@transaction.atomic
def push_records(account_id: uuid.UUID, records: list[Any]) -> PushResult:
    """Stores each valid record that is newer than the stored one, in a fixed number of queries.

    The account's row lock makes pushes commit in the order of their change times, so a pull
    never passes a change time that is still uncommitted.
    """
    account = Account.objects.select_for_update().filter(id=account_id).first()
    if account is None:
        raise create_account_not_found_error()

    result = PushResult()
    envelopes = []
    for record in records:
        try:
            envelope = parse_envelope(record)
            register_table(account, envelope.table_name)
        except RecordRejectedError as error:
            result.rejected.append(Rejection(get_record_id(record), error.code))
        else:
            result.accepted.append(envelope.record_id)
            envelopes.append(envelope)

    envelope_by_key = select_newer_envelopes(account, envelopes)
    if envelope_by_key:
        store_envelopes(account, envelope_by_key)
    return result


def register_table(account: Account, table_name: str) -> None:
    if table_name in account.table_names:
        return
    if len(account.table_names) >= MAX_TABLE_COUNT:
        raise RecordRejectedError(RejectionCode.TOO_MANY_TABLES)
    account.table_names.append(table_name)


def select_newer_envelopes(
    account: Account, envelopes: list[Envelope]
) -> dict[uuid.UUID, Envelope]:
    """Returns the newest envelope per record key, unless the stored record is as new."""
    keys = [
        derive_record_key(account.id, envelope.table_name, envelope.record_id)
        for envelope in envelopes
    ]
    updated_at_by_key = dict(Record.objects.filter(key__in=keys).values_list("key", "updated_at"))
    envelope_by_key = {}
    for key, envelope in zip(keys, envelopes, strict=True):
        if envelope.updated_at > updated_at_by_key.get(key, -1):
            updated_at_by_key[key] = envelope.updated_at
            envelope_by_key[key] = envelope
    return envelope_by_key


def store_envelopes(account: Account, envelope_by_key: dict[uuid.UUID, Envelope]) -> None:
    """Replaces the records. bulk_create(update_conflicts=True) takes three times as long."""
    Record.objects.filter(key__in=envelope_by_key).delete()
    change_time = max(get_current_epoch_ms(), account.last_change_time)
    with (
        connection.wrap_database_errors,
        connection.cursor() as cursor,
        cursor.copy(COPY_RECORDS_SQL) as copy,
    ):
        for key, envelope in envelope_by_key.items():
            change_time += 1
            copy.write_row((key, account.id, change_time, *envelope))
    account.last_change_time = change_time
    account.save(update_fields=["last_change_time", "table_names"])
