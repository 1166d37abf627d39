"""The API's one error shape: {code, message}."""

import logging
from typing import Any

from django.db import InterfaceError, OperationalError
from django.http import Http404, HttpRequest, JsonResponse
from rest_framework import exceptions, serializers

from sources.errors import SourceError

logger = logging.getLogger(__name__)

STATUS_BY_CODE = {
    "invalid_parameter": 400,
    "not_found": 404,
    "method_not_allowed": 405,
    "rate_limited": 429,
    "internal_error": 500,
    "source_unavailable": 503,
    "database_unavailable": 503,
}


class ErrorSerializer(serializers.Serializer[Any]):
    code = serializers.ChoiceField(choices=list(STATUS_BY_CODE))
    message = serializers.CharField()


def describe_errors(*status_codes: int) -> dict[int, type[ErrorSerializer]]:
    """Return `extend_schema` responses for `status_codes` and those that any endpoint can give."""
    return dict.fromkeys(sorted({*status_codes, 429, 503}), ErrorSerializer)


def create_error_response(code: str, message: str) -> JsonResponse:
    return JsonResponse(
        {"code": code, "message": message},
        status=STATUS_BY_CODE[code],
        headers={"Cache-Control": "no-store"},
    )


def handle_api_exception(error: Exception, context: dict[str, Any]) -> JsonResponse | None:
    match error:
        case exceptions.ValidationError():
            return create_error_response("invalid_parameter", format_error_detail(error.detail))
        case exceptions.NotFound() | Http404():
            return create_error_response("not_found", str(error) or "Not found.")
        case exceptions.MethodNotAllowed():
            return create_error_response("method_not_allowed", str(error))
        case exceptions.Throttled():
            response = create_error_response("rate_limited", str(error))
            response["Retry-After"] = str(error.wait)  # type: ignore[attr-defined]
            return response
        case SourceError():
            return create_error_response("source_unavailable", "The data source is unavailable.")
        case OperationalError() | InterfaceError():
            logger.error("The database is unavailable: %s", error)
            return create_error_response("database_unavailable", "The database is unavailable.")
    return None


def format_error_detail(detail: Any, path: str = "") -> str:
    """Flatten a serializer's errors into one line that names each invalid field."""
    if isinstance(detail, dict):
        parts = [format_error_detail(value, f"{path}.{key}") for key, value in detail.items()]
    elif isinstance(detail, list):
        parts = [
            format_error_detail(value, path if isinstance(value, str) else f"{path}.{index}")
            for index, value in enumerate(detail)
        ]
    else:
        return f"{path.lstrip('.')}: {detail}" if path else str(detail)
    return " ".join(filter(None, parts))


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return create_error_response("invalid_parameter", "The request is malformed.")


def handle_not_found(request: HttpRequest, exception: Exception | None = None) -> JsonResponse:
    return create_error_response("not_found", "No resource exists at this path.")


def handle_server_error(request: HttpRequest) -> JsonResponse:
    return create_error_response("internal_error", "The server failed to handle the request.")
