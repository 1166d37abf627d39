import threading

from django.http import HttpResponse
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.views import APIView

from catalogue.serializers import CatalogueSerializer, CatalogueVersionSerializer
from catalogue.services import get_catalogue_version
from catalogue.transfer import serialize_catalogue
from common.cache import local_cache
from common.errors import describe_errors
from common.responses import RenderedJson, create_json_response, render_json

# Always revalidated: a phone asks right after /updates has announced a new version.
MAX_AGE_SECONDS = 0
LOCAL_COPY_SECONDS = 3600

_render_lock = threading.Lock()


class CatalogueVersionView(APIView):
    @extend_schema(
        operation_id="getCatalogueVersion",
        responses={200: CatalogueVersionSerializer, **describe_errors()},
    )
    def get(self, request: Request) -> HttpResponse:
        """The version of the published catalogue."""
        data = CatalogueVersionSerializer({"version": get_catalogue_version()}).data
        return create_json_response(request, render_json(data), max_age_seconds=MAX_AGE_SECONDS)


class CatalogueView(APIView):
    @extend_schema(
        operation_id="getCatalogue", responses={200: CatalogueSerializer, **describe_errors()}
    )
    def get(self, request: Request) -> HttpResponse:
        """Every published or closed course, every municipality and every prefecture."""
        return create_json_response(request, _render_catalogue(), max_age_seconds=MAX_AGE_SECONDS)


def _render_catalogue() -> RenderedJson:
    cache_key = f"catalogue:{get_catalogue_version().timestamp()}"
    # Every connected phone asks for a new version at once, and one thread renders it.
    with _render_lock:
        rendered: RenderedJson | None = local_cache.get(cache_key)
        if rendered is None:
            rendered = render_json(serialize_catalogue())
            local_cache.set(cache_key, rendered, LOCAL_COPY_SECONDS)
    return rendered
