from typing import Any

from rest_framework import serializers
from rest_framework.request import Request


def validate_query(
    serializer_class: type[serializers.Serializer[Any]], request: Request
) -> dict[str, Any]:
    """Return the validated query parameters, or raise the 400 that names the invalid ones."""
    serializer = serializer_class(data=request.query_params)
    serializer.is_valid(raise_exception=True)
    return dict(serializer.validated_data)


class BoundedFloatField(serializers.FloatField):
    """A float within an inclusive range. Unlike FloatField, it rejects NaN."""

    def __init__(self, min_value: float, max_value: float, **kwargs: Any) -> None:
        super().__init__(min_value=min_value, max_value=max_value, **kwargs)
        self._range = (min_value, max_value)

    def to_internal_value(self, data: Any) -> float:
        value = super().to_internal_value(data)
        minimum, maximum = self._range
        if not minimum <= value <= maximum:
            raise serializers.ValidationError(
                f"must be between {minimum:g} and {maximum:g}, got {value:g}."
            )
        return value


class PointQuerySerializer(serializers.Serializer[Any]):
    lat = BoundedFloatField(-90, 90)
    lon = BoundedFloatField(-180, 180)
