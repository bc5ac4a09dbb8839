from django.http import HttpRequest, JsonResponse
from django.urls import re_path

from api.error_handlers import create_error_response
from api.errors import ApiError, ErrorCode
from config import urls
from dev.otp import get_last_code


def serve_last_code(request: HttpRequest, phone: str) -> JsonResponse:
    code = get_last_code(phone)
    if code is None:
        return create_error_response(ApiError(ErrorCode.NOT_FOUND, "phone has received no code"))
    return JsonResponse({"code": code})


urlpatterns = [*urls.urlpatterns, re_path(r"^dev/otp/(?P<phone>[0-9]{10})$", serve_last_code)]

handler400 = urls.handler400
handler404 = urls.handler404
handler500 = urls.handler500
