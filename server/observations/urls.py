from django.urls import path

from observations.views import ObservationListView

urlpatterns = [path("observations", ObservationListView.as_view())]
