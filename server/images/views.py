from django.conf import settings
from django.core.files.storage import default_storage
from django.http import Http404, HttpResponse
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.views import APIView

from common.responses import create_binary_response


@extend_schema(exclude=True)
class ImageView(APIView):
    """Serves stored images, so that the file system storage needs no separate web server."""

    def get(self, request: Request, name: str) -> HttpResponse:
        try:
            with default_storage.open(name) as file:
                content = file.read()
        except FileNotFoundError:
            raise Http404(f"No image is named {name}.") from None
        return create_binary_response(
            request,
            content,
            content_type="image/webp",
            max_age_seconds=settings.MEDIA_MAX_AGE_SECONDS,
        )
