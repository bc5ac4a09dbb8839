from datetime import datetime

from django.utils import timezone


def convert_to_epoch_ms(value: datetime) -> int:
    return round(value.timestamp() * 1000)


def get_current_epoch_ms() -> int:
    return convert_to_epoch_ms(timezone.now())
