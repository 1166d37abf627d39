"""The one shape of GET /catalogue and of the catalogue file, for output and for import."""

from collections import Counter
from collections.abc import Hashable, Iterable
from datetime import UTC
from typing import Any

from rest_framework import serializers

from catalogue.models import LATITUDE_RANGE, LONGITUDE_RANGE
from common.validation import BoundedFloatField

Record = dict[str, Any]


def _create_prefecture_code_field(**kwargs: Any) -> serializers.IntegerField:
    return serializers.IntegerField(min_value=1, max_value=47, **kwargs)


def _reject_duplicates(name: str, values: Iterable[Hashable]) -> None:
    for value, count in Counter(values).items():
        if count > 1:
            raise serializers.ValidationError(f"{name} {value} occurs {count} times.")


class HoleSerializer(serializers.Serializer[Any]):
    section = serializers.CharField(max_length=40, allow_null=True)
    number = serializers.IntegerField(min_value=1, max_value=27)
    par = serializers.IntegerField(min_value=0, max_value=32767, allow_null=True)
    teeLat = BoundedFloatField(*LATITUDE_RANGE, source="tee_lat")
    teeLon = BoundedFloatField(*LONGITUDE_RANGE, source="tee_lon")
    greenLat = BoundedFloatField(*LATITUDE_RANGE, source="green_lat")
    greenLon = BoundedFloatField(*LONGITUDE_RANGE, source="green_lon")


class CourseSerializer(serializers.Serializer[Any]):
    id = serializers.CharField(max_length=16)
    name = serializers.CharField(max_length=100)
    nameKana = serializers.CharField(source="name_kana", max_length=200, allow_blank=True)
    nameEn = serializers.CharField(source="name_en", max_length=200, allow_blank=True)
    prefectureCode = _create_prefecture_code_field(source="prefecture_id")
    address = serializers.CharField(max_length=200, allow_null=True)
    lat = BoundedFloatField(*LATITUDE_RANGE)
    lon = BoundedFloatField(*LONGITUDE_RANGE)
    entranceLat = BoundedFloatField(*LATITUDE_RANGE, source="entrance_lat", allow_null=True)
    entranceLon = BoundedFloatField(*LONGITUDE_RANGE, source="entrance_lon", allow_null=True)
    bounds = serializers.ListField(
        child=BoundedFloatField(-180, 180),
        min_length=4,
        max_length=4,
        allow_null=True,
        help_text="South, west, north, east.",
    )
    osmRef = serializers.CharField(source="osm_ref", max_length=40, allow_null=True)
    isClosed = serializers.BooleanField(source="is_closed")
    holes = HoleSerializer(many=True)

    def validate_holes(self, holes: list[Record]) -> list[Record]:
        _reject_duplicates("hole", ((hole["section"], hole["number"]) for hole in holes))
        return holes


class MunicipalitySerializer(serializers.Serializer[Any]):
    code = serializers.RegexField(r"^[0-9]{6}$")
    name = serializers.CharField(max_length=100)
    nameKana = serializers.CharField(source="name_kana", max_length=200)
    nameEn = serializers.CharField(source="name_en", max_length=200)
    prefectureCode = _create_prefecture_code_field(source="prefecture_id")
    officeLat = BoundedFloatField(*LATITUDE_RANGE, source="office_lat")
    officeLon = BoundedFloatField(*LONGITUDE_RANGE, source="office_lon")


class PrefectureSerializer(serializers.Serializer[Any]):
    code = _create_prefecture_code_field()
    name = serializers.CharField(max_length=20)
    nameKana = serializers.CharField(source="name_kana", max_length=40)
    nameEn = serializers.CharField(source="name_en", max_length=40)
    region = serializers.CharField(max_length=20)


class CatalogueVersionSerializer(serializers.Serializer[Any]):
    version = serializers.DateTimeField(
        default_timezone=UTC, help_text="The time of the last published change, in UTC."
    )


class CatalogueSerializer(CatalogueVersionSerializer):
    courses = CourseSerializer(many=True)
    municipalities = MunicipalitySerializer(many=True)
    prefectures = PrefectureSerializer(many=True)

    def validate(self, catalogue: Record) -> Record:
        courses, municipalities = catalogue["courses"], catalogue["municipalities"]
        prefecture_codes = [prefecture["code"] for prefecture in catalogue["prefectures"]]
        _reject_duplicates("course id", (course["id"] for course in courses))
        _reject_duplicates("osmRef", filter(None, (course["osm_ref"] for course in courses)))
        _reject_duplicates("municipality code", (record["code"] for record in municipalities))
        _reject_duplicates("prefecture code", prefecture_codes)
        for record in courses + municipalities:
            if record["prefecture_id"] not in prefecture_codes:
                raise serializers.ValidationError(
                    f"prefectureCode {record['prefecture_id']} of {record['name']} is unknown."
                )
        return catalogue
