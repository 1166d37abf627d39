from django.http import HttpResponse
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.views import APIView

from ads.serializers import AdSerializer
from ads.services import select_current_ads
from common.errors import describe_errors
from common.responses import create_json_response, render_json

MAX_AGE_SECONDS = 5 * 60


class AdListView(APIView):
    @extend_schema(
        operation_id="listAds",
        summary="Sponsor banners whose date range includes today in Japan",
        responses={200: AdSerializer(many=True), **describe_errors()},
    )
    def get(self, request: Request) -> HttpResponse:
        ads = AdSerializer(select_current_ads(), many=True, context={"request": request}).data
        return create_json_response(request, render_json(ads), max_age_seconds=MAX_AGE_SECONDS)
