import pytest

from common.responses import create_binary_response, create_json_response, render_json

RENDERED = render_json({"name": "霞"})


def create_response(rf, headers):
    return create_json_response(rf.get("/", headers=headers), RENDERED, max_age_seconds=60)


@pytest.mark.parametrize(
    ("accept_encoding", "expected_encoding"),
    [("br, gzip", "gzip"), ("gzip;q=0.5", "gzip"), ("gzip;q=0, br", None), ("identity", None)],
)
def test_body_is_gzipped_only_if_accepted(rf, accept_encoding, expected_encoding):
    response = create_response(rf, {"Accept-Encoding": accept_encoding})

    assert response.get("Content-Encoding") == expected_encoding


def test_response_varies_by_encoding(rf):
    assert create_response(rf, {})["Vary"] == "Accept-Encoding"


@pytest.mark.parametrize(
    ("if_none_match", "expected_status_code"),
    [(RENDERED.etag, 304), (f'"other", {RENDERED.etag}', 304), ('W/"other"', 200)],
)
def test_only_a_matching_etag_gets_a_304(rf, if_none_match, expected_status_code):
    assert create_response(rf, {"If-None-Match": if_none_match}).status_code == expected_status_code


def test_binary_response_can_be_revalidated(rf):
    options = {"content_type": "image/png", "max_age_seconds": 60}
    etag = create_binary_response(rf.get("/"), b"image", **options)["ETag"]

    request = rf.get("/", headers={"If-None-Match": etag})

    assert create_binary_response(request, b"image", **options).status_code == 304
