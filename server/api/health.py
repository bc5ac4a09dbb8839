from django.db import connection
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from api.openapi import describe_errors
from api.serializers import HealthSerializer
from api.views import PublicView


class HealthView(PublicView):
    @extend_schema(operation_id="getHealth", responses={200: HealthSerializer, **describe_errors()})
    def get(self, request: Request) -> Response:
        """Checks that the database answers."""
        with connection.cursor() as cursor:
            cursor.execute("SELECT 1")
        return Response({"status": "ok"})
