from typing import Any

from rest_framework import serializers


class ComponentHealthSerializer(serializers.Serializer[Any]):
    name = serializers.CharField()
    lastSuccessAt = serializers.DateTimeField(source="last_success_at", allow_null=True)
    hasOutage = serializers.BooleanField(source="has_outage")


class HealthSerializer(serializers.Serializer[Any]):
    status = serializers.ChoiceField(choices=["ok", "degraded", "unavailable"])
    isDatabaseAvailable = serializers.BooleanField(source="is_database_available")
    isCacheAvailable = serializers.BooleanField(source="is_cache_available")
    sources = ComponentHealthSerializer(many=True)
    jobs = ComponentHealthSerializer(many=True)
