from django.urls import path

from ads.views import AdListView

urlpatterns = [path("ads", AdListView.as_view())]
