import time

from django.http import HttpResponse
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.views import APIView

from common.cache import local_cache
from common.errors import describe_errors
from common.responses import RenderedJson, create_json_response, create_query_cache_key
from common.validation import validate_query
from forecasts.serializers import ForecastQuerySerializer, ForecastSetSerializer
from forecasts.services import get_forecast_set

# Bounds how long a process serves a target that staff have moved or withdrawn.
LOCAL_COPY_SECONDS = 300


class ForecastView(APIView):
    @extend_schema(
        operation_id="getForecast",
        parameters=[ForecastQuerySerializer],
        responses={200: ForecastSetSerializer, **describe_errors(400, 404)},
    )
    def get(self, request: Request) -> HttpResponse:
        """The 84-hour or 14-day forecast. While the source fails, the last stored set."""
        cache_key = create_query_cache_key(request)
        rendered, expiry_timestamp = local_cache.get(cache_key) or _load_forecast(
            request, cache_key
        )
        max_age_seconds = max(0, int(expiry_timestamp - time.time()))
        return create_json_response(request, rendered, max_age_seconds=max_age_seconds)


def _load_forecast(request: Request, cache_key: str) -> tuple[RenderedJson, float]:
    query = validate_query(ForecastQuerySerializer, request)
    forecast_set = get_forecast_set(query["type"], query["id"], query["model"])
    rendered = RenderedJson(bytes(forecast_set.gzipped_body), forecast_set.etag)
    expiry_timestamp = forecast_set.expires_at.timestamp()
    timeout_seconds = min(LOCAL_COPY_SECONDS, expiry_timestamp - time.time())
    if timeout_seconds > 0:
        local_cache.set(cache_key, (rendered, expiry_timestamp), timeout_seconds)
    return rendered, expiry_timestamp
