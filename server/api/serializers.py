from typing import Any

from rest_framework import serializers

from api.errors import ErrorCode
from api.time import convert_to_epoch_ms


class EpochMillisecondsField(serializers.IntegerField):
    """Writes a datetime as epoch milliseconds."""

    def to_representation(self, value: Any) -> int:
        return convert_to_epoch_ms(value)


class ApiErrorSerializer(serializers.Serializer[Any]):
    code = serializers.ChoiceField(ErrorCode.choices)
    message = serializers.CharField(help_text="For developers; the app translates `code`.")


class HealthSerializer(serializers.Serializer[Any]):
    status = serializers.CharField()


def validate_input(serializer_class: type[serializers.Serializer[Any]], data: Any) -> Any:
    serializer = serializer_class(data=data)
    serializer.is_valid(raise_exception=True)
    return serializer.validated_data
