from django.contrib import admin
from django.urls import include, path, re_path
from django.views.decorators.csrf import csrf_exempt

from common.errors import handle_not_found

urlpatterns = [
    path("", include("forecasts.urls")),
    path("", include("radar.urls")),
    path("", include("observations.urls")),
    path("", include("catalogue.urls")),
    path("", include("articles.urls")),
    path("", include("ads.urls")),
    path("", include("operations.urls")),
    path("admin/", admin.site.urls),
    # Django skips handler404 in development, where the API keeps its error shape as well.
    re_path(r"^(?!admin)", csrf_exempt(handle_not_found)),
]

handler400 = "common.errors.handle_bad_request"
handler404 = "common.errors.handle_not_found"
handler500 = "common.errors.handle_server_error"
