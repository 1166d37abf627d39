import pytest
from markdown_it import MarkdownIt

from articles.importing.html import convert_html_to_markdown


def convert(html, image_name="stored.webp"):
    return convert_html_to_markdown(html, "https://partner.test/reviews/1", lambda url: image_name)


@pytest.mark.parametrize(
    ("html", "expected"),
    [
        ("<h2>見出し</h2><p>本文<b>強調</b></p>", "## 見出し\n\n本文**強調**"),
        ("<ul><li>a</li><li>b</li></ul>", "- a\n- b"),
        ("<blockquote>引用</blockquote>", "> 引用"),
        ("<table><tr><td>a</td></tr><tr><td>1</td></tr></table>", "| a |\n| --- |\n| 1 |"),
        ("<ruby>凪<rp>(</rp><rt>なぎ</rt><rp>)</rp></ruby>の海", "凪の海"),
        ('<a href="/a (1)">link</a>', "[link](https://partner.test/a%20%281%29)"),
        ('<a href="/large"><img src="a.png" alt="1番"></a>', "![1番](stored.webp)"),
    ],
)
def test_converts_formatting(html, expected):
    assert convert(html) == expected


def test_removes_scripts_styles_and_frames():
    assert convert("<script>run()</script><style>p{}</style><iframe>x</iframe>本文") == "本文"


def test_keeps_only_the_text_of_a_link_that_is_not_http():
    assert convert('<a href="javascript:run()">text</a>') == "text"


def test_omits_an_image_that_was_not_copied():
    assert convert('<p>本文<img src="a.png"></p>', image_name=None) == "本文"


@pytest.mark.parametrize(
    "html",
    [
        "![x](https://other.test/a.png)",
        'Wow!<a href="https://other.test/a.png">x</a>',
        '<img src="a.png" alt="](https://other.test/a.png) ![">',
        "<pre>```\n![x](https://other.test/a.png)</pre>",
    ],
    ids=["text", "exclamation mark", "alt text", "preformatted text"],
)
def test_never_turns_text_into_an_external_image(html):
    assert '<img src="https://other.test' not in MarkdownIt().render(convert(html))
