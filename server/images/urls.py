from django.urls import re_path

from images.services import IMAGE_NAME_PATTERN
from images.views import ImageView

urlpatterns = [re_path(rf"^media/(?P<name>{IMAGE_NAME_PATTERN})$", ImageView.as_view())]
