from typing import Any, get_args

from rest_framework import serializers

from radar.frames import Frame, FrameKind, Measure
from sources.jma.radar import INTENSITY_COLORS, TileLayer


class RadarFrameSerializer(serializers.Serializer[Any]):
    time = serializers.DateTimeField(source="rain.valid_time")
    kind = serializers.ChoiceField(get_args(FrameKind))
    measure = serializers.ChoiceField(
        get_args(Measure), help_text="An hourly total covers the hour before `time`."
    )
    tileUrlTemplate = serializers.SerializerMethodField("format_rain_template")
    lightningTileUrlTemplate = serializers.SerializerMethodField("format_lightning_template")

    def format_rain_template(self, frame: Frame) -> str:
        return self._format_template(frame.rain)

    def format_lightning_template(self, frame: Frame) -> str | None:
        return self._format_template(frame.lightning) if frame.lightning else None

    def _format_template(self, layer: TileLayer) -> str:
        return f"{self.context['tiles_url']}/{layer.id}/{{z}}/{{x}}/{{y}}.png"


class RadarIntensitySerializer(serializers.Serializer[Any]):
    time = serializers.DateTimeField(source="frame.rain.valid_time")
    kind = serializers.ChoiceField(get_args(FrameKind), source="frame.kind")
    measure = serializers.ChoiceField(get_args(Measure), source="frame.measure")
    intensityClass = serializers.IntegerField(
        source="intensity_class",
        min_value=0,
        max_value=len(INTENSITY_COLORS),
        allow_null=True,
        help_text=(
            "0 is dry and 1 is under 1 mm/h; 2 to 8 start at 1, 5, 10, 20, 30, 50 and 80 mm/h. "
            "Null is unknown."
        ),
    )
