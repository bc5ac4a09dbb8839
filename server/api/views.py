from rest_framework.views import APIView


class PublicView(APIView):
    """An endpoint that ignores the Authorization header, so a stale token cannot block it."""

    authentication_classes = []
    permission_classes = []
