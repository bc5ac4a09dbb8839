import uuid

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.status import HTTP_204_NO_CONTENT
from rest_framework.views import APIView

from accounts.authentication import get_current_device
from accounts.otp import request_otp
from accounts.rate_limits import enforce_address_limit
from accounts.serializers import (
    DeviceSerializer,
    OtpRequestSerializer,
    OtpVerificationSerializer,
    SessionSerializer,
)
from accounts.services import delete_account, revoke_device, verify_otp
from api.errors import ErrorCode
from api.openapi import AUTHENTICATION_ERRORS, BODY_ERRORS, RETRY_AFTER_HEADER, describe_errors
from api.serializers import validate_input
from api.views import PublicView


class OtpRequestView(PublicView):
    @extend_schema(
        operation_id="requestOtp",
        request=OtpRequestSerializer,
        parameters=[RETRY_AFTER_HEADER],
        responses={
            204: None,
            **describe_errors(
                *BODY_ERRORS,
                ErrorCode.RESEND_TOO_SOON,
                ErrorCode.PHONE_LOCKED,
                ErrorCode.RATE_LIMITED,
                ErrorCode.SMS_UNAVAILABLE,
            ),
        },
    )
    def post(self, request: Request) -> Response:
        """Sends a 6-digit code that lasts 5 minutes and works once."""
        body = validate_input(OtpRequestSerializer, request.data)
        enforce_address_limit(request, "requests_per_address")
        request_otp(body["phone"])
        return Response(status=HTTP_204_NO_CONTENT)


class OtpVerifyView(PublicView):
    @extend_schema(
        operation_id="verifyOtp",
        request=OtpVerificationSerializer,
        parameters=[RETRY_AFTER_HEADER],
        responses={
            200: SessionSerializer,
            **describe_errors(
                *BODY_ERRORS,
                ErrorCode.CODE_INCORRECT,
                ErrorCode.CODE_EXPIRED,
                ErrorCode.SERIES_EXHAUSTED,
                ErrorCode.PHONE_LOCKED,
                ErrorCode.RATE_LIMITED,
            ),
        },
    )
    def post(self, request: Request) -> Response:
        """Signs a device in, and creates the account if the number has none.

        The client must store the returned `accountId`, `deviceId` and `billSeries`. They differ
        from its own if the server's database was restored from a backup older than the device.
        """
        body = validate_input(OtpVerificationSerializer, request.data)
        enforce_address_limit(request, "verifications_per_address")
        return Response(SessionSerializer(verify_otp(**body)).data)


class DeviceListView(APIView):
    @extend_schema(
        operation_id="listDevices",
        responses={200: DeviceSerializer(many=True), **describe_errors(*AUTHENTICATION_ERRORS)},
    )
    def get(self, request: Request) -> Response:
        """Lists the account's signed-in devices, oldest first."""
        current_device = get_current_device(request)
        devices = current_device.account.devices.exclude(session_id=None).order_by("created_at")
        context = {"current_device": current_device}
        return Response(DeviceSerializer(devices, many=True, context=context).data)


class DeviceView(APIView):
    @extend_schema(
        operation_id="revokeDevice",
        responses={204: None, **describe_errors(*AUTHENTICATION_ERRORS, ErrorCode.NOT_FOUND)},
    )
    def delete(self, request: Request, id: uuid.UUID) -> Response:
        """Invalidates every token of one of the account's devices, which may be the caller."""
        revoke_device(get_current_device(request).account, id)
        return Response(status=HTTP_204_NO_CONTENT)


class AccountView(APIView):
    @extend_schema(
        operation_id="deleteAccount",
        responses={204: None, **describe_errors(*AUTHENTICATION_ERRORS)},
    )
    def delete(self, request: Request) -> Response:
        """Deletes the account and its devices now, and its records in a background task.

        A repeat after a lost response gives 401 `account_not_found`.
        """
        delete_account(get_current_device(request).account)
        return Response(status=HTTP_204_NO_CONTENT)
