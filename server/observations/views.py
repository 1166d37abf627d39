from django.http import HttpResponse
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.views import APIView

from common.cache import local_cache
from common.errors import describe_errors
from common.responses import RenderedJson, create_json_response, create_query_cache_key, render_json
from common.validation import validate_query
from observations.serializers import (
    ObservationQuerySerializer,
    ObservationSerializer,
    serialize_observation,
)
from observations.services import observation_store
from updates.snapshots import HTTP_MAX_AGE_SECONDS

RENDERED_RESPONSE_TIMEOUT_SECONDS = 10 * 60


class ObservationListView(APIView):
    @extend_schema(
        operation_id="getObservations",
        description="The latest measurements of the stations around a point, nearest first.",
        parameters=[ObservationQuerySerializer],
        responses={200: ObservationSerializer(many=True), **describe_errors(400)},
    )
    def get(self, request: Request) -> HttpResponse:
        # Only valid queries are cached, so a hit needs no validation.
        key = create_query_cache_key(request)
        digest, rendered = local_cache.get(key, (None, None))
        if rendered is None or digest != observation_store.read().digest:
            digest, rendered = _render_observations(request)
            local_cache.set(key, (digest, rendered), RENDERED_RESPONSE_TIMEOUT_SECONDS)
        return create_json_response(request, rendered, max_age_seconds=HTTP_MAX_AGE_SECONDS)


def _render_observations(request: Request) -> tuple[str, RenderedJson]:
    query = validate_query(ObservationQuerySerializer, request)
    snapshot = observation_store.read()
    matches = snapshot.value.stations.find_within(query["lat"], query["lon"], query["radiusKm"])
    rows = [
        serialize_observation(reading, distance_km, snapshot.value.observed_at)
        for distance_km, reading in matches
    ]
    return snapshot.digest, render_json(rows)
