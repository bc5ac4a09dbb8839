from rest_framework_simplejwt.tokens import AccessToken

from accounts.models import Device

ACCOUNT_CLAIM = "account_id"
DEVICE_CLAIM = "device_id"
SESSION_CLAIM = "session_id"


def create_token(device: Device) -> str:
    token = AccessToken()
    token[ACCOUNT_CLAIM] = str(device.account_id)
    token[DEVICE_CLAIM] = str(device.id)
    token[SESSION_CLAIM] = str(device.session_id)
    return str(token)
