from hashlib import sha256

from django.core.cache.backends.locmem import LocMemCache
from django.http import Http404, HttpResponse
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.views import APIView

from articles.serializers import ArticleQuerySerializer, ArticleSerializer
from articles.services import select_article_page, select_published_articles
from common.errors import describe_errors
from common.responses import RenderedJson, create_json_response, render_json
from common.validation import validate_query

MAX_AGE_SECONDS = 30

# Per process, and brief enough that edits need no invalidation. It is separate from the shared
# local cache because pages are large and the client chooses the keys.
page_cache = LocMemCache("article-pages", {"TIMEOUT": 1, "OPTIONS": {"MAX_ENTRIES": 200}})


class ArticleListView(APIView):
    @extend_schema(
        operation_id="listArticles",
        summary="Published articles, newest first",
        parameters=[ArticleQuerySerializer],
        responses={200: ArticleSerializer(many=True), **describe_errors(400)},
    )
    def get(self, request: Request) -> HttpResponse:
        cache_key = sha256(request.build_absolute_uri().encode()).hexdigest()
        page = page_cache.get(cache_key)
        if page is None:
            page = _render_page(request)
            page_cache.set(cache_key, page)
        return create_json_response(request, page, max_age_seconds=MAX_AGE_SECONDS)


class ArticleDetailView(APIView):
    @extend_schema(
        operation_id="getArticle",
        summary="One published article",
        responses={200: ArticleSerializer, **describe_errors(404)},
    )
    def get(self, request: Request, id: int) -> HttpResponse:
        article = select_published_articles().filter(id=id).first()
        if article is None:
            raise Http404(f"No published article has id {id}.")
        data = ArticleSerializer(article, context={"request": request}).data
        return create_json_response(request, render_json(data), max_age_seconds=MAX_AGE_SECONDS)


def _render_page(request: Request) -> RenderedJson:
    query = validate_query(ArticleQuerySerializer, request)
    articles = select_article_page(
        category=query.get("category"),
        limit=query["limit"],
        before_published_at=query.get("beforePublishedAt"),
        before_id=query["beforeId"],
    )
    return render_json(ArticleSerializer(articles, many=True, context={"request": request}).data)
