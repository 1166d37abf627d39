from django.http import HttpResponse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework.exceptions import NotFound, ValidationError
from rest_framework.request import Request
from rest_framework.views import APIView

from common.cache import local_cache
from common.errors import describe_errors
from common.responses import create_binary_response, create_json_response, render_json
from common.validation import PointQuerySerializer, validate_query
from radar.geometry import MAX_ZOOM, TileCoordinate
from radar.intensity import read_intensity_series
from radar.serializers import RadarFrameSerializer, RadarIntensitySerializer
from radar.tiles import MISSING_TILE_LIFETIME, get_listed_tile
from radar.timeline import timeline_store
from updates.snapshots import HTTP_MAX_AGE_SECONDS

FRAMES_TIMEOUT_SECONDS = 5 * 60


class FrameListView(APIView):
    @extend_schema(
        operation_id="getRadarFrames",
        description="Frames from 3 hours ago to at least 6 hours ahead, in ascending order.",
        responses={200: RadarFrameSerializer(many=True), **describe_errors()},
    )
    def get(self, request: Request) -> HttpResponse:
        timeline = timeline_store.read()
        tiles_url = request.build_absolute_uri("/radar/tiles")
        key = f"radar-frames:{timeline.digest}:{tiles_url}"
        if (rendered := local_cache.get(key)) is None:
            serializer = RadarFrameSerializer(
                timeline.value.frames, many=True, context={"tiles_url": tiles_url}
            )
            rendered = render_json(serializer.data)
            local_cache.set(key, rendered, FRAMES_TIMEOUT_SECONDS)
        return create_json_response(request, rendered, max_age_seconds=HTTP_MAX_AGE_SECONDS)


class TileView(APIView):
    @extend_schema(
        operation_id="getRadarTile",
        description="A translucent tile of a frame's template. A failure is never a 200.",
        parameters=[OpenApiParameter(name, int, "path") for name in ("z", "x", "y")],
        responses={(200, "image/png"): OpenApiTypes.BINARY, **describe_errors(400, 404)},
    )
    def get(self, request: Request, layer: str, z: str, x: str, y: str) -> HttpResponse:
        tile = get_listed_tile(layer, _validate_coordinate(int(z), int(x), int(y)))
        if tile is None:
            raise NotFound(f"layer {layer} is not in a recent frame list.")
        return create_binary_response(
            request,
            tile.png,
            content_type="image/png",
            max_age_seconds=tile.get_remaining_seconds(),
        )


class IntensitySeriesView(APIView):
    @extend_schema(
        operation_id="getRadarIntensitySeries",
        description="The intensity at a point in the latest observed and every forecast frame.",
        parameters=[PointQuerySerializer],
        responses={200: RadarIntensitySerializer(many=True), **describe_errors(400)},
    )
    def get(self, request: Request) -> HttpResponse:
        point = validate_query(PointQuerySerializer, request)
        timeline = timeline_store.read()
        key = f"radar-intensity:{timeline.digest}:{point['lat']}:{point['lon']}"
        if (rendered := local_cache.get(key)) is None:
            series = read_intensity_series(timeline.value.frames, point["lat"], point["lon"])
            rendered = render_json(RadarIntensitySerializer(series, many=True).data)
            if all(item.intensity_class is not None for item in series):
                local_cache.set(key, rendered, MISSING_TILE_LIFETIME.total_seconds())
        return create_json_response(request, rendered, max_age_seconds=HTTP_MAX_AGE_SECONDS)


def _validate_coordinate(z: int, x: int, y: int) -> TileCoordinate:
    if z > MAX_ZOOM:
        raise ValidationError({"z": f"must be between 0 and {MAX_ZOOM}, got {z}."})
    for name, index in (("x", x), ("y", y)):
        if index >= 1 << z:
            message = f"must be between 0 and {(1 << z) - 1} at zoom {z}, got {index}."
            raise ValidationError({name: message})
    return TileCoordinate(z, x, y)
