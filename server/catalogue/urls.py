from django.urls import path

from catalogue.views import CatalogueVersionView, CatalogueView

urlpatterns = [
    path("catalogue", CatalogueView.as_view()),
    path("catalogue/version", CatalogueVersionView.as_view()),
]
