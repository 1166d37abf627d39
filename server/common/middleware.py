from collections.abc import Callable

from django.http import HttpRequest, HttpResponse

from common.errors import handle_not_found

LOOPBACK_ADDRESSES = {"127.0.0.1", "::1", "::ffff:127.0.0.1"}

Handler = Callable[[HttpRequest], HttpResponse]


def restrict_admin_to_loopback(get_response: Handler) -> Handler:
    """In development the API listens on the local network, where the test login must not work."""

    def handle_request(request: HttpRequest) -> HttpResponse:
        is_loopback = request.META.get("REMOTE_ADDR") in LOOPBACK_ADDRESSES
        if request.path_info.startswith("/admin") and not is_loopback:
            return handle_not_found(request)
        return get_response(request)

    return handle_request
