from django.http import HttpRequest, HttpResponse
from django.utils import translation

from common.middleware import Handler

ADMIN_LANGUAGE = "ja"


def translate_admin(get_response: Handler) -> Handler:
    """Staff read Japanese. LANGUAGE_CODE would also translate the API's error messages."""

    def handle_request(request: HttpRequest) -> HttpResponse:
        if not request.path_info.startswith("/admin/"):
            return get_response(request)
        with translation.override(ADMIN_LANGUAGE):
            return get_response(request)

    return handle_request
