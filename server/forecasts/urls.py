from django.urls import path

from forecasts.views import ForecastView

urlpatterns = [path("forecast", ForecastView.as_view())]
