from django.urls import include, path

from articles.views import ArticleDetailView, ArticleListView

urlpatterns = [
    path("articles", ArticleListView.as_view()),
    path("articles/<int:id>", ArticleDetailView.as_view()),
    path("", include("images.urls")),
]
