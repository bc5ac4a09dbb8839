from datetime import datetime

from django.utils import timezone


def to_epoch_ms(moment: datetime) -> int:
    return round(moment.timestamp() * 1000)


def get_current_epoch_ms() -> int:
    return to_epoch_ms(timezone.now())
