from django.urls import path, re_path

from radar.views import FrameListView, IntensitySeriesView, TileView

urlpatterns = [
    re_path(
        r"^radar/tiles/(?P<layer>[a-z0-9_-]{1,60})"
        r"/(?P<z>[0-9]{1,9})/(?P<x>[0-9]{1,9})/(?P<y>[0-9]{1,9})\.png$",
        TileView.as_view(),
    ),
    path("radar/frames", FrameListView.as_view()),
    path("radar/intensity-series", IntensitySeriesView.as_view()),
]
