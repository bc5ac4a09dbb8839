"""Turns every failure, inside or outside DRF, into a `{code, message}` response."""

import logging
from http import HTTPStatus
from typing import Any

from django.db import OperationalError
from django.http import HttpRequest, JsonResponse
from redis import RedisError
from rest_framework import exceptions

from api.errors import ApiError, ErrorCode

logger = logging.getLogger(__name__)

ERROR_CODE_BY_DRF_EXCEPTION = {
    exceptions.NotAuthenticated: ErrorCode.TOKEN_MISSING,
    exceptions.MethodNotAllowed: ErrorCode.METHOD_NOT_ALLOWED,
    exceptions.NotAcceptable: ErrorCode.NOT_ACCEPTABLE,
    exceptions.UnsupportedMediaType: ErrorCode.UNSUPPORTED_MEDIA_TYPE,
}


def create_error_response(error: ApiError) -> JsonResponse:
    response = JsonResponse(
        {"code": error.code, "message": error.message}, status=error.code.status_code
    )
    if error.retry_after_seconds is not None:
        response["Retry-After"] = error.retry_after_seconds
    if response.status_code == HTTPStatus.UNAUTHORIZED:
        response["WWW-Authenticate"] = "Bearer"
    return response


def format_error_detail(detail: Any) -> str:
    if isinstance(detail, dict):
        return " ".join(f"{name}: {format_error_detail(value)}" for name, value in detail.items())
    if isinstance(detail, list):
        return " ".join(format_error_detail(value) for value in detail)
    return str(detail)


def handle_api_exception(exception: Exception, context: dict[str, Any]) -> JsonResponse | None:
    """Returns None for an unexpected exception, which Django logs and passes to handler500."""
    if isinstance(exception, ApiError):
        return create_error_response(exception)
    if isinstance(exception, exceptions.APIException):
        code = ERROR_CODE_BY_DRF_EXCEPTION.get(type(exception), ErrorCode.INVALID_REQUEST)
        return create_error_response(ApiError(code, format_error_detail(exception.detail)))
    if isinstance(exception, OperationalError | RedisError):
        logger.error("PostgreSQL or Redis is unavailable", exc_info=exception)
        return create_error_response(
            ApiError(ErrorCode.SERVICE_UNAVAILABLE, "PostgreSQL or Redis is unavailable")
        )
    return None


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return create_error_response(
        ApiError(ErrorCode.INVALID_REQUEST, "the Host header or the query string is not accepted")
    )


def handle_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return create_error_response(ApiError(ErrorCode.NOT_FOUND, "the path matches no endpoint"))


def handle_server_error(request: HttpRequest) -> JsonResponse:
    return create_error_response(ApiError(ErrorCode.INTERNAL_ERROR, "internal server error"))
