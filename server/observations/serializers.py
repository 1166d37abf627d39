from typing import Any

from rest_framework import serializers

from common.validation import BoundedFloatField, PointQuerySerializer
from sources.jma.amedas import StationReading


class ObservationQuerySerializer(PointQuerySerializer):
    radiusKm = BoundedFloatField(1, 100, default=50)


class ObservationSerializer(serializers.Serializer[Any]):
    stationId = serializers.CharField()
    name = serializers.CharField()
    nameEn = serializers.CharField()
    lat = serializers.FloatField()
    lon = serializers.FloatField()
    elevationM = serializers.FloatField()
    distanceKm = serializers.FloatField()
    observedAt = serializers.DateTimeField()
    tempC = serializers.FloatField(allow_null=True)
    windMs = serializers.FloatField(allow_null=True)
    windFromDeg = serializers.FloatField(allow_null=True, help_text="Also null when calm.")
    precipMm1h = serializers.FloatField(allow_null=True)


def serialize_observation(
    reading: StationReading, distance_km: float, observed_at: str
) -> dict[str, Any]:
    """Build one row of ObservationSerializer, which is too slow to run for every station."""
    return {
        "stationId": reading.station_id,
        "name": reading.name,
        "nameEn": reading.name_en,
        "lat": reading.lat,
        "lon": reading.lon,
        "elevationM": reading.elevation_m,
        "distanceKm": round(distance_km, 1),
        "observedAt": observed_at,
        "tempC": reading.temp_c,
        "windMs": reading.wind_ms,
        "windFromDeg": reading.wind_from_deg,
        "precipMm1h": reading.precip_mm_1h,
    }
