import pytest
from django.contrib.auth.models import User
from django.core.files.uploadedfile import SimpleUploadedFile

from articles.models import Article
from articles.tests.feed_documents import create_item, create_rss
from images.tests.factories import create_upload

ARTICLES_PATH = "/admin/articles/article/"
FEEDS_PATH = "/admin/articles/feed/"
FORM_DATA = {
    "title": "風を読む",
    "category": "column",
    "body": "一段落目\r\n\r\n二段落目",
    "source_credit": "Kazeyomi",
    "status": "published",
}


def add_article(client, **fields):
    return client.post(f"{ARTICLES_PATH}add/", FORM_DATA | fields)


@pytest.fixture
def imported_article(create_article, feed):
    return create_article(feed=feed, body="一段落目\n\n二段落目")


@pytest.mark.parametrize("path", [ARTICLES_PATH, FEEDS_PATH])
@pytest.mark.parametrize("page", ["", "add/"])
def test_renders_the_page(staff_client, imported_article, path, page):
    assert staff_client.get(path + page).status_code == 200


def test_publishes_at_once_without_a_publish_time(staff_client):
    add_article(staff_client)

    assert staff_client.get("/articles").json()[0]["title"] == "風を読む"


def test_serves_an_uploaded_cover(staff_client):
    add_article(staff_client, image=create_upload())

    image_url = staff_client.get("/articles").json()[0]["imageUrl"]
    assert staff_client.get(image_url)["Content-Type"] == "image/webp"


def test_keeps_the_cover_when_only_the_text_is_edited(staff_client, create_article):
    article = create_article(image="images/cover.webp")

    staff_client.post(f"{ARTICLES_PATH}{article.id}/change/", FORM_DATA | {"title": "改題"})

    article.refresh_from_db()
    assert (article.title, article.image.name) == ("改題", "images/cover.webp")


def test_keeps_the_text_when_the_cover_is_not_an_image(staff_client):
    response = add_article(staff_client, image=SimpleUploadedFile("a.png", b"text"))

    assert "画像を読み取れません" in response.text
    assert "二段落目" in response.text


def test_asks_for_the_cover_again_after_an_error_in_another_field(staff_client):
    response = add_article(staff_client, title="", image=create_upload())

    assert "画像をもう一度選んでください" in response.text


def test_keeps_the_indent_of_the_first_paragraph(staff_client):
    add_article(staff_client, body="\u3000朝の風")

    assert Article.objects.get().body == "\u3000朝の風"


def test_accepts_an_image_uploaded_from_the_editor(staff_client):
    name = staff_client.post(f"{ARTICLES_PATH}images/", {"image": create_upload()}).json()["name"]

    add_article(staff_client, body=f"![図]({name})")

    assert Article.objects.get().body == f"![図]({name})"


def test_refuses_an_upload_from_staff_who_cannot_edit_articles(client, db):
    user = User.objects.create_user("viewer", is_staff=True)
    client.force_login(user, backend="django.contrib.auth.backends.ModelBackend")

    assert client.post(f"{ARTICLES_PATH}images/", {"image": create_upload()}).status_code == 403


def test_previews_the_body(staff_client):
    response = staff_client.post(f"{ARTICLES_PATH}preview/", {"body": "## 風"})

    assert response.json() == {"html": "<h2>風</h2>\n"}


def test_publishes_selected_drafts(staff_client, create_article):
    draft = create_article(status=Article.Status.DRAFT, published_at=None)

    staff_client.post(ARTICLES_PATH, {"action": "publish_articles", "_selected_action": draft.id})

    assert staff_client.get(f"/articles/{draft.id}").status_code == 200


@pytest.mark.parametrize(
    ("change", "expected"), [({"body": "編集"}, True), ({"category": "gear"}, False)]
)
def test_only_a_content_edit_stops_feed_updates(staff_client, imported_article, change, expected):
    staff_client.post(f"{ARTICLES_PATH}{imported_article.id}/change/", FORM_DATA | change)

    assert Article.objects.get().is_edited_by_staff is expected


def test_refuses_to_delete_an_article_that_the_feed_would_restore(staff_client, imported_article):
    assert staff_client.get(f"{ARTICLES_PATH}{imported_article.id}/delete/").status_code == 403


def test_shows_the_result_of_a_manual_import(staff_client, feed, http_mock):
    http_mock.get(feed.url).respond(content=create_rss(create_item()))

    response = staff_client.post(
        FEEDS_PATH, {"action": "import_now", "_selected_action": feed.id}, follow=True
    )

    assert "新しい記事 1 件" in response.text


def test_rejects_a_url_in_the_list_of_image_hosts(staff_client):
    response = staff_client.post(f"{FEEDS_PATH}add/", {"allowed_image_hosts": "https://a.test/"})

    assert "ホスト名ではありません" in response.text
