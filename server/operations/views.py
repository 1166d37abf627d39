from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from common.errors import describe_errors
from operations.health import check_health
from operations.serializers import HealthSerializer


class HealthView(APIView):
    """Answers 503 only without the database: the API works without the cache or a source."""

    @extend_schema(
        operation_id="getHealth",
        responses={**describe_errors(), 200: HealthSerializer, 503: HealthSerializer},
    )
    def get(self, request: Request) -> Response:
        report = check_health()
        return Response(
            HealthSerializer(report).data,
            status=200 if report["is_database_available"] else 503,
            headers={"Cache-Control": "no-store"},
        )
