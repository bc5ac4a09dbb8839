import uuid

from django.db import transaction
from django.db.models import F

from accounts.models import Account
from sync.models import DatabaseState


def get_database_state() -> DatabaseState:
    return DatabaseState.objects.get_or_create(id=1)[0]


@transaction.atomic
def rotate_database_epoch(skip_count: int) -> uuid.UUID:
    """Makes phones upload again, and skips series that were assigned after the backup."""
    Account.objects.update(next_series_index=F("next_series_index") + skip_count)
    state = get_database_state()
    state.epoch = uuid.uuid4()
    state.skipped_series_count += skip_count
    state.save()
    return state.epoch
