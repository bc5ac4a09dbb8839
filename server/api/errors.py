from django.db.models import TextChoices


class ErrorCode(TextChoices):
    INVALID_REQUEST = "invalid_request", "400: the body or a parameter is malformed"
    CODE_INCORRECT = "code_incorrect", "400: the one-time code is wrong"
    CODE_EXPIRED = "code_expired", "400: the code has expired, was used or was never requested"
    TOKEN_MISSING = "token_missing", "401: no bearer token"
    TOKEN_INVALID = "token_invalid", "401: the token is malformed or has a wrong signature"
    TOKEN_EXPIRED = "token_expired", "401: the token has expired"
    DEVICE_REVOKED = "device_revoked", "401: the token's device is revoked or unknown"
    ACCOUNT_NOT_FOUND = "account_not_found", "401: the token's account does not exist"
    NOT_FOUND = "not_found", "404: no such path or device"
    METHOD_NOT_ALLOWED = "method_not_allowed", "405: the path does not take this method"
    NOT_ACCEPTABLE = "not_acceptable", "406: Accept excludes application/json"
    SERIES_EXHAUSTED = "series_exhausted", "409: the account has used every bill series"
    PAYLOAD_TOO_LARGE = "payload_too_large", "413: the body exceeds its size limit"
    UNSUPPORTED_MEDIA_TYPE = "unsupported_media_type", "415: the body is not application/json"
    RESEND_TOO_SOON = "resend_too_soon", "429: an unused code is less than 30 s old"
    PHONE_LOCKED = "phone_locked", "429: five wrong codes locked the number for 10 minutes"
    RATE_LIMITED = "rate_limited", "429: an hourly or daily cap is reached"
    INTERNAL_ERROR = "internal_error", "500: an unexpected failure"
    SMS_UNAVAILABLE = "sms_unavailable", "503: the SMS gateway did not take the message"
    SERVICE_UNAVAILABLE = "service_unavailable", "503: PostgreSQL or Redis is unreachable"

    @property
    def status_code(self) -> int:
        """The HTTP status with which the label, and so the OpenAPI description, begins."""
        return int(self.label.partition(":")[0])


class ApiError(Exception):
    def __init__(
        self, code: ErrorCode, message: str, retry_after_seconds: int | None = None
    ) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.retry_after_seconds = retry_after_seconds
