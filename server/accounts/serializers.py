from typing import Any

from rest_framework import serializers

from accounts.models import MAX_DEVICE_NAME_LENGTH, Device
from api.serializers import EpochMillisecondsField

SERIES_HELP_TEXT = "Empty for the account's first device, then B to Z, then AA to ZZ."


class OtpRequestSerializer(serializers.Serializer[Any]):
    phone = serializers.RegexField(
        r"^[6-9][0-9]{9}$", help_text="An Indian mobile number without the country code."
    )


class OtpVerificationSerializer(OtpRequestSerializer):
    code = serializers.RegexField(r"^[0-9]{6}$")
    deviceId = serializers.UUIDField(
        source="device_id",
        required=False,
        allow_null=True,
        help_text="One of the account's devices, revoked or not, keeps its id and series. "
        "Any other value gives a new device.",
    )
    deviceName = serializers.CharField(
        source="device_name", required=False, allow_blank=True, max_length=MAX_DEVICE_NAME_LENGTH
    )


class SessionSerializer(serializers.Serializer[Any]):
    token = serializers.CharField(help_text="A bearer token that lasts one year.")
    isNew = serializers.BooleanField(source="is_new", help_text="This call created the account.")
    accountId = serializers.UUIDField(source="device.account_id")
    deviceId = serializers.UUIDField(source="device.id")
    billSeries = serializers.CharField(source="device.series", help_text=SERIES_HELP_TEXT)


class DeviceSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    name = serializers.CharField()
    series = serializers.CharField(help_text=SERIES_HELP_TEXT)
    createdAt = EpochMillisecondsField(source="created_at")
    lastSeenAt = EpochMillisecondsField(source="last_seen_at", help_text="Accurate to a minute.")
    isCurrent = serializers.SerializerMethodField("get_is_current")

    def get_is_current(self, device: Device) -> bool:
        return bool(device == self.context["current_device"])
