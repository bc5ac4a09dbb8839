"""Validates one pushed record. A DRF serializer per record would take longer than the insert."""

import re
from typing import Any, NamedTuple

from django.db.models import TextChoices

from api.json import encode_json
from sync import limits

TABLE_NAME_REGEX = re.compile(limits.TABLE_NAME_PATTERN)


class RejectionCode(TextChoices):
    INVALID_RECORD = "invalid_record", "table, id, updatedAt, deleted or data is missing or invalid"
    RECORD_TOO_LARGE = "record_too_large", f"data exceeds {limits.MAX_DATA_BYTES} bytes of JSON"
    RECORD_TOO_DEEP = "record_too_deep", f"data exceeds {limits.MAX_DATA_DEPTH} levels of nesting"
    TOO_MANY_TABLES = "too_many_tables", f"the account has {limits.MAX_TABLE_COUNT} other tables"


class RecordRejectedError(Exception):
    def __init__(self, code: RejectionCode) -> None:
        super().__init__(code.label)
        self.code = code


class Envelope(NamedTuple):
    """The field names are columns of Record."""

    table_name: str
    record_id: str
    updated_at: int
    deleted: bool
    data: bytes
    data_bytes: int


def get_record_id(record: Any) -> str | None:
    record_id = record.get("id") if isinstance(record, dict) else None
    return record_id if isinstance(record_id, str) else None


def has_valid_fields(record: Any) -> bool:
    record_id = get_record_id(record)
    return (
        record_id is not None
        and 1 <= len(record_id) <= limits.MAX_RECORD_ID_LENGTH
        # Excludes NUL and lone surrogates, which a text column cannot hold.
        and record_id.isprintable()
        and isinstance(record.get("table"), str)
        and TABLE_NAME_REGEX.fullmatch(record["table"]) is not None
        # isinstance would accept a bool.
        and type(record.get("updatedAt")) is int
        and 0 <= record["updatedAt"] <= limits.MAX_TIMESTAMP
        and isinstance(record.get("deleted"), bool)
        and (record["deleted"] or "data" in record)
    )


def exceeds_depth(value: Any, max_depth: int) -> bool:
    if not isinstance(value, (dict, list)):
        return False
    if max_depth == 0:
        return True
    for child in value.values() if isinstance(value, dict) else value:
        if isinstance(child, (dict, list)) and exceeds_depth(child, max_depth - 1):
            return True
    return False


def encode_data(data: Any) -> bytes:
    if exceeds_depth(data, limits.MAX_DATA_DEPTH):
        raise RecordRejectedError(RejectionCode.RECORD_TOO_DEEP)
    try:
        encoded_data = encode_json(data)
    except ValueError:
        # A number such as 1e999 parses to infinity, which JSON cannot represent.
        raise RecordRejectedError(RejectionCode.INVALID_RECORD) from None
    if len(encoded_data) > limits.MAX_DATA_BYTES:
        raise RecordRejectedError(RejectionCode.RECORD_TOO_LARGE)
    return encoded_data


def parse_envelope(record: Any) -> Envelope:
    if not has_valid_fields(record):
        raise RecordRejectedError(RejectionCode.INVALID_RECORD)
    encoded_data = encode_data(record.get("data"))
    return Envelope(
        table_name=record["table"],
        record_id=record["id"],
        updated_at=record["updatedAt"],
        deleted=record["deleted"],
        data=encoded_data,
        data_bytes=len(encoded_data),
    )
