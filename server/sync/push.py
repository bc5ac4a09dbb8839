import uuid
from dataclasses import dataclass, field
from typing import Any

from django.db import transaction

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
from sync.models import Record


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

    newer_envelopes = select_newer_envelopes(account, envelopes)
    if newer_envelopes:
        store_envelopes(account, newer_envelopes)
    return result


def register_table(account: Account, table_name: str) -> None:
    if table_name in account.table_names:
        return
    if len(account.table_names) >= MAX_TABLE_COUNT:
        raise RecordRejectedError(RejectionCode.TOO_MANY_TABLES)
    account.table_names.append(table_name)


def select_newer_envelopes(account: Account, envelopes: list[Envelope]) -> list[Envelope]:
    """Returns the newest envelope per table and id, unless the stored record is as new."""
    stored_versions = Record.objects.filter(
        account_id=account.id, record_id__in=[envelope.record_id for envelope in envelopes]
    ).values_list("table_name", "record_id", "updated_at")
    updated_at_by_key = {
        (table_name, record_id): updated_at for table_name, record_id, updated_at in stored_versions
    }
    envelope_by_key = {}
    for envelope in envelopes:
        key = (envelope.table_name, envelope.record_id)
        if envelope.updated_at > updated_at_by_key.get(key, -1):
            updated_at_by_key[key] = envelope.updated_at
            envelope_by_key[key] = envelope
    return list(envelope_by_key.values())


def store_envelopes(account: Account, envelopes: list[Envelope]) -> None:
    first_change_time = max(get_current_epoch_ms(), account.last_change_time + 1)
    Record.objects.bulk_create(
        [
            Record(account_id=account.id, change_time=change_time, **envelope._asdict())
            for change_time, envelope in enumerate(envelopes, start=first_change_time)
        ],
        update_conflicts=True,
        unique_fields=["account_id", "record_id", "table_name"],
        update_fields=["updated_at", "change_time", "deleted", "data", "data_bytes"],
    )
    account.last_change_time = first_change_time + len(envelopes) - 1
    account.save(update_fields=["last_change_time", "table_names"])
