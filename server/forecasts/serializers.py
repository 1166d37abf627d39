from typing import Any

from rest_framework import serializers

from forecasts.models import ForecastModel, TargetType
from forecasts.steps import JAPAN_TIME, ForecastStep, Symbol


class ForecastQuerySerializer(serializers.Serializer[Any]):
    type = serializers.ChoiceField(TargetType.values)
    id = serializers.CharField(max_length=16, help_text="A course's id or a municipality's code.")
    model = serializers.ChoiceField(ForecastModel.values)


class ForecastStepSerializer(serializers.Serializer[ForecastStep]):
    time = serializers.DateTimeField(
        default_timezone=JAPAN_TIME, help_text="The start of the step, with offset +09:00."
    )
    symbol = serializers.ChoiceField([symbol.value for symbol in Symbol])
    tempC = serializers.FloatField(source="temp_c")
    precipMm = serializers.FloatField(source="precip_mm", min_value=0)
    precipProb = serializers.IntegerField(
        source="precip_prob", min_value=0, max_value=100, allow_null=True
    )
    windMs = serializers.FloatField(source="wind_ms", min_value=0)
    windFromDeg = serializers.IntegerField(source="wind_from_deg", min_value=0, max_value=359)
    gustMs = serializers.FloatField(source="gust_ms", min_value=0, allow_null=True)
    apparentTempC = serializers.FloatField(source="apparent_temp_c", allow_null=True)
    humidityPercent = serializers.IntegerField(
        source="humidity_percent", min_value=0, max_value=100, allow_null=True
    )
    wbgtC = serializers.FloatField(source="wbgt_c", allow_null=True)


class ForecastSetSerializer(serializers.Serializer[Any]):
    targetType = serializers.ChoiceField(TargetType.values, source="target_type")
    targetId = serializers.CharField(source="target_id")
    model = serializers.ChoiceField(ForecastModel.values)
    stepHours = serializers.ChoiceField([1, 3], source="step_hours")
    issuedAt = serializers.DateTimeField(
        source="issued_at", allow_null=True, help_text="The model run, if the source states it."
    )
    fetchedAt = serializers.DateTimeField(
        source="fetched_at", help_text="When the server read the source."
    )
    fallbackModelStartTime = serializers.DateTimeField(
        source="fallback_model_start_time",
        allow_null=True,
        help_text="The first hour of a short forecast that comes from ECMWF IFS, not JMA MSM.",
    )
    steps = ForecastStepSerializer(
        many=True, help_text="Ascending from 00:00 today. An hour without values is omitted."
    )
