from typing import Any

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_current_device
from api.errors import ErrorCode
from api.json import BoundedJsonParser
from api.openapi import AUTHENTICATION_ERRORS, BODY_ERRORS, describe_errors
from api.serializers import validate_input
from api.time import get_current_epoch_ms
from sync.epoch import get_database_state
from sync.limits import MAX_PUSH_BYTES
from sync.pull import PullQuery, pull_records
from sync.push import push_records
from sync.serializers import (
    PullQuerySerializer,
    PullResponseSerializer,
    PushRequestSerializer,
    PushResponseSerializer,
)


class PushParser(BoundedJsonParser):
    max_body_bytes = MAX_PUSH_BYTES


def get_server_state() -> dict[str, Any]:
    return {"server_time": get_current_epoch_ms(), "database_epoch": get_database_state().epoch}


class PushView(APIView):
    parser_classes = [PushParser]

    @extend_schema(
        operation_id="pushRecords",
        request=PushRequestSerializer,
        responses={
            200: PushResponseSerializer,
            **describe_errors(*AUTHENTICATION_ERRORS, *BODY_ERRORS),
        },
    )
    def post(self, request: Request) -> Response:
        """Stores each record whose `updatedAt` is greater than the stored one's.

        A stale or repeated record is accepted but not stored, so retries are safe. An invalid
        record is rejected alone. The body may have up to 5 MiB.
        """
        body = validate_input(PushRequestSerializer, request.data)
        result = push_records(get_current_device(request).account_id, body["records"])
        return Response(PushResponseSerializer(vars(result) | get_server_state()).data)


class PullView(APIView):
    @extend_schema(
        operation_id="pullRecords",
        parameters=[PullQuerySerializer],
        responses={
            200: PullResponseSerializer,
            **describe_errors(*AUTHENTICATION_ERRORS, ErrorCode.INVALID_REQUEST),
        },
    )
    def get(self, request: Request) -> Response:
        """Returns a page of records in the order in which the server stored them.

        A cursor is the server's change time, not a record's `updatedAt`. To restore:

        1. Pull with `limit=1`, and keep `latestCursor` as `start`.
        2. Pull the current-state tables from `since=0` with `tombstonesSince=start` until
           `hasMore` is false. The last `nextCursor` is that group's forward cursor.
        3. Pull the history tables with `before=start+1`, then `before=nextCursor`. That group's
           forward cursor is `start`.
        4. Continue step 3 in the background, with `includeCount=true` once for the progress.
        """
        query = PullQuery(**validate_input(PullQuerySerializer, request.query_params))
        page = pull_records(get_current_device(request).account, query)
        return Response(PullResponseSerializer(vars(page) | get_server_state()).data)
