from collections import defaultdict

from drf_spectacular.utils import OpenApiParameter, OpenApiResponse

from api.errors import ErrorCode
from api.serializers import ApiErrorSerializer

AUTHENTICATION_ERRORS = (
    ErrorCode.TOKEN_MISSING,
    ErrorCode.TOKEN_INVALID,
    ErrorCode.TOKEN_EXPIRED,
    ErrorCode.DEVICE_REVOKED,
    ErrorCode.ACCOUNT_NOT_FOUND,
)
BODY_ERRORS = (
    ErrorCode.INVALID_REQUEST,
    ErrorCode.PAYLOAD_TOO_LARGE,
    ErrorCode.UNSUPPORTED_MEDIA_TYPE,
)
RETRY_AFTER_HEADER = OpenApiParameter(
    "Retry-After",
    int,
    OpenApiParameter.HEADER,
    description="Seconds until the request can succeed.",
    required=True,
    response=[429],
)


def describe_errors(*codes: ErrorCode) -> dict[int, OpenApiResponse]:
    """Returns one response per status for `codes` and for the errors that any call can give."""
    names_by_status = defaultdict(list)
    for code in (*codes, ErrorCode.SERVICE_UNAVAILABLE):
        names_by_status[code.status_code].append(f"`{code.value}`")
    return {
        status_code: OpenApiResponse(ApiErrorSerializer, ", ".join(names))
        for status_code, names in sorted(names_by_status.items())
    }
