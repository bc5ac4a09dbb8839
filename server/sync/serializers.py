import json
from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from sync import limits
from sync.envelope import RejectionCode


def create_timestamp_field(**options: Any) -> serializers.IntegerField:
    return serializers.IntegerField(min_value=0, max_value=limits.MAX_TIMESTAMP, **options)


class StoredJsonField(serializers.JSONField):
    def to_representation(self, value: Any) -> Any:
        return json.loads(value)


class SyncRecordSerializer(serializers.Serializer[Any]):
    table = serializers.RegexField(f"^{limits.TABLE_NAME_PATTERN}$", source="table_name")
    id = serializers.CharField(
        source="record_id",
        min_length=1,
        max_length=limits.MAX_RECORD_ID_LENGTH,
        help_text="Printable characters only.",
    )
    updatedAt = create_timestamp_field(
        source="updated_at", help_text="The phone's time. The greater value wins."
    )
    deleted = serializers.BooleanField()
    data = StoredJsonField(  # type: ignore[assignment]
        allow_null=True,
        help_text=f"Any JSON value of at most {limits.MAX_DATA_BYTES} UTF-8 bytes and "
        f"{limits.MAX_DATA_DEPTH} levels. The server does not interpret it.",
    )


@extend_schema_field(
    {
        "type": "array",
        "items": {"$ref": "#/components/schemas/SyncRecord"},
        "maxItems": limits.MAX_PUSH_RECORDS,
    }
)
class PushedRecordsField(serializers.Field[Any, Any, Any, Any]):
    """Leaves the items to parse_envelope, so that one bad record is rejected alone."""

    def to_internal_value(self, data: Any) -> list[Any]:
        if not isinstance(data, list):
            raise serializers.ValidationError(f"Expected an array, got {type(data).__name__}.")
        if len(data) > limits.MAX_PUSH_RECORDS:
            raise serializers.ValidationError(
                f"Expected at most {limits.MAX_PUSH_RECORDS} records, got {len(data)}."
            )
        return data


class PushRequestSerializer(serializers.Serializer[Any]):
    records = PushedRecordsField()


class RejectedRecordSerializer(serializers.Serializer[Any]):
    id = serializers.CharField(allow_null=True, help_text="Null if the record had no string id.")
    code = serializers.ChoiceField(RejectionCode.choices)


class SyncResponseSerializer(serializers.Serializer[Any]):
    serverTime = serializers.IntegerField(source="server_time")
    databaseEpoch = serializers.UUIDField(
        source="database_epoch",
        help_text="Changes when the server's database is restored from a backup. The client "
        "must then reset its cursors and push every record again.",
    )


class PushResponseSerializer(SyncResponseSerializer):
    accepted = serializers.ListField(
        child=serializers.CharField(), help_text="Includes stale and repeated records."
    )
    rejected = RejectedRecordSerializer(many=True)


class PullQuerySerializer(serializers.Serializer[Any]):
    since = create_timestamp_field(
        required=False, help_text="Returns changes after this cursor. Defaults to 0."
    )
    tables = serializers.RegexField(
        f"^{limits.TABLE_NAME_PATTERN}(,{limits.TABLE_NAME_PATTERN})*$",
        source="table_names",
        required=False,
        help_text="Comma-separated table names. Defaults to all tables.",
    )
    limit = serializers.IntegerField(
        min_value=1,
        required=False,
        help_text=f"A page also ends at {limits.MAX_PAGE_RECORDS} records or "
        f"{limits.MAX_PAGE_DATA_BYTES} bytes of data, so only `hasMore` marks the last page.",
    )
    before = create_timestamp_field(
        required=False,
        help_text="Returns changes before this cursor, newest first. "
        "`nextCursor` is then the next `before`.",
    )
    tombstonesSince = create_timestamp_field(
        source="tombstones_since",
        required=False,
        help_text="Omits deleted records up to and including this cursor.",
    )
    includeCount = serializers.BooleanField(
        source="include_count",
        required=False,
        help_text="Fills `remainingCount`, at a cost that grows with the count.",
    )

    def validate_tables(self, tables: str) -> list[str]:
        return tables.split(",")

    def validate_limit(self, limit: int) -> int:
        return min(limit, limits.MAX_PAGE_RECORDS)


class PullResponseSerializer(SyncResponseSerializer):
    records = SyncRecordSerializer(many=True)
    nextCursor = serializers.IntegerField(
        source="next_cursor", help_text="The next `since`, or the next `before` if one was sent."
    )
    hasMore = serializers.BooleanField(source="has_more")
    latestCursor = serializers.IntegerField(
        source="latest_cursor", help_text="The account's newest change in any table, or 0."
    )
    tableNames = serializers.ListField(
        source="table_names",
        child=serializers.CharField(),
        help_text="Every table that holds records, whatever `tables` selects, so that a client "
        "can detect one that it does not know.",
    )
    remainingCount = serializers.IntegerField(
        source="remaining_count",
        allow_null=True,
        help_text="Matching records after this page. Null without `includeCount`.",
    )
