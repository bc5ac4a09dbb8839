import uuid

from celery import shared_task
from django.db import transaction

from sync.models import PendingPurge, Record

PURGE_BATCH_SIZE = 5000


def schedule_purge(account_id: uuid.UUID) -> None:
    """Call inside the transaction that deletes the account."""
    PendingPurge.objects.create(account_id=account_id)
    # robust: a broker failure is logged, and purge_pending_accounts does the work later.
    transaction.on_commit(lambda: purge_account_records.delay(str(account_id)), robust=True)


@shared_task
def purge_account_records(account_id: str) -> None:
    pending_purge = PendingPurge.objects.filter(account_id=account_id)
    if not pending_purge.exists():
        return
    records = Record.objects.filter(account_id=account_id)
    while records.exists():
        Record.objects.filter(key__in=records.values("key")[:PURGE_BATCH_SIZE]).delete()
    pending_purge.delete()


@shared_task
def purge_pending_accounts() -> None:
    for account_id in PendingPurge.objects.values_list("account_id", flat=True):
        purge_account_records(str(account_id))
