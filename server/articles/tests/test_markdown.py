import pytest
from django.core.exceptions import ValidationError

from articles.markdown import prepare_markdown, render_preview_html, validate_markdown

IMAGE_NAME = f"images/{'a' * 20}.webp"


def test_makes_body_image_urls_absolute(rf):
    markdown = prepare_markdown(f"![図]({IMAGE_NAME})", rf.get("/articles"))

    assert markdown == f"![図](http://testserver/media/{IMAGE_NAME})"


@pytest.mark.parametrize("body", ["これが**「風」**です", "**注意。**次の文", "a **b** and **c**."])
def test_renders_bold_next_to_punctuation(rf, body):
    html = render_preview_html(body, rf.get("/"))

    assert "<strong>" in html
    assert "*" not in html


def test_previews_html_as_text(rf):
    assert render_preview_html("<b>x</b>", rf.get("/")) == "<p>&lt;b&gt;x&lt;/b&gt;</p>\n"


@pytest.mark.parametrize(
    "body",
    [
        "![a](https://other.test/a.png)",
        "![a][1]\n\n[1]: https://other.test/a",
        f"![a]({IMAGE_NAME})",
    ],
    ids=["external", "external reference", "not stored"],
)
def test_rejects_an_image_outside_our_storage(body):
    with pytest.raises(ValidationError, match="「画像」ボタン"):
        validate_markdown(body)


@pytest.mark.parametrize("link", ["tel:110", "example.com", "https://"])
def test_rejects_a_link_that_the_app_would_not_open(link):
    with pytest.raises(ValidationError, match="開けません"):
        validate_markdown(f"[a]({link})")
