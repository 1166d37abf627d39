from django.contrib import admin
from django.urls import include, path

urlpatterns = [
    path("", include("forecasts.urls")),
    path("", include("radar.urls")),
    path("", include("observations.urls")),
    path("", include("catalogue.urls")),
    path("", include("articles.urls")),
    path("", include("ads.urls")),
    path("", include("operations.urls")),
    path("admin/", admin.site.urls),
]

handler400 = "common.errors.handle_bad_request"
handler404 = "common.errors.handle_not_found"
handler500 = "common.errors.handle_server_error"
