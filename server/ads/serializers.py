from datetime import datetime, time
from typing import Any

from django.utils import timezone
from rest_framework import serializers

from ads.models import Ad
from images.services import build_image_url


class AdSerializer(serializers.Serializer[Any]):
    """A sponsor banner in the ratio 320:50. The app stops showing it after `endsAt`."""

    id = serializers.CharField()
    imageUrl = serializers.SerializerMethodField("get_image_url")
    altText = serializers.CharField(source="alt_text")
    linkUrl = serializers.CharField(source="link_url")
    endsAt = serializers.SerializerMethodField("get_ends_at")

    def get_image_url(self, ad: Ad) -> str:
        return build_image_url(str(ad.image.name), self.context["request"])

    def get_ends_at(self, ad: Ad) -> datetime:
        return datetime.combine(ad.ends_on, time(23, 59, 59), timezone.get_default_timezone())
