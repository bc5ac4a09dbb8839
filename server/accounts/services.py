import uuid
from dataclasses import dataclass

from django.db import transaction
from django.utils import timezone

from accounts.models import Account, Device, OtpChallenge
from accounts.otp import consume_code
from accounts.series import BILL_SERIES
from accounts.tokens import create_token
from api.errors import ApiError, ErrorCode
from sync.epoch import get_database_state
from sync.tasks import schedule_purge


@dataclass(frozen=True)
class Session:
    token: str
    is_new: bool
    device: Device


def verify_otp(
    phone: str, code: str, device_id: uuid.UUID | None = None, device_name: str = ""
) -> Session:
    with transaction.atomic():
        if consume_code(phone, code):
            account, is_new = Account.objects.select_for_update().get_or_create(phone=phone)
            device = register_device(account, device_id, device_name)
            return Session(create_token(device), is_new, device)
    # Raised after the commit, so that the failed attempt stays counted.
    raise ApiError(ErrorCode.CODE_INCORRECT, "code is incorrect")


def register_device(account: Account, device_id: uuid.UUID | None, name: str) -> Device:
    """Signs in the device that `device_id` names, or a new one. `account` must be locked."""
    if device_id is None:
        return create_device(account, name, account.next_series_index)

    device = account.devices.select_for_update().filter(id=device_id).first()
    if device is None:
        # A database restore may have lost this device's whole account, and with it the record
        # of the series that the account's phones have used.
        min_series_index = get_database_state().skipped_series_count
        return create_device(account, name, max(account.next_series_index, min_series_index))

    device.session_id = device.session_id or uuid.uuid4()
    device.name = name or device.name
    device.last_seen_at = timezone.now()
    device.save()
    return device


def create_device(account: Account, name: str, series_index: int) -> Device:
    if series_index >= len(BILL_SERIES):
        raise ApiError(
            ErrorCode.SERIES_EXHAUSTED, f"the account has used all {len(BILL_SERIES)} bill series"
        )
    account.next_series_index = series_index + 1
    account.save(update_fields=["next_series_index"])
    return account.devices.create(name=name, series=BILL_SERIES[series_index])


def revoke_device(account: Account, device_id: uuid.UUID) -> None:
    if not account.devices.filter(id=device_id).update(session_id=None):
        raise ApiError(ErrorCode.NOT_FOUND, f"the account has no device with id {device_id}")


@transaction.atomic
def delete_account(account: Account) -> None:
    # Locks in the order of verify_otp, challenge first, so that the two cannot deadlock.
    OtpChallenge.objects.filter(phone=account.phone).delete()
    locked_account = Account.objects.select_for_update().filter(id=account.id).first()
    if locked_account:
        locked_account.delete()
        schedule_purge(account.id)
