import runpy

from images.services import build_image_url, store_image
from images.tests.factories import create_image


def test_stores_equal_images_once(tmp_path):
    names = {store_image(create_image()), store_image(create_image())}

    assert [f"images/{file.name}" for file in (tmp_path / "images").iterdir()] == list(names)


def test_serves_a_stored_image_without_debug(client, settings, tmp_path):
    settings.DEBUG = False
    name = store_image(create_image())

    response = client.get(f"/media/{name}")

    assert response.content == (tmp_path / name).read_bytes()
    assert response["Content-Type"] == "image/webp"
    assert response["Cache-Control"] == "public, max-age=31536000"


def test_answers_404_for_an_unknown_image(client):
    assert client.get(f"/media/images/{'0' * 20}.webp").status_code == 404


def test_serves_no_other_file_of_the_media_directory(client, tmp_path):
    (tmp_path / "notes.txt").write_text("private")

    assert client.get("/media/notes.txt").status_code == 404


def test_points_to_the_public_domain_when_a_bucket_is_set(monkeypatch, settings, rf):
    monkeypatch.setenv("S3_BUCKET_NAME", "kazeyomi")
    monkeypatch.setenv("S3_PUBLIC_DOMAIN", "cdn.kazeyomi.test")
    settings.STORAGES = runpy.run_path(settings.BASE_DIR / "config/settings/storage.py")["STORAGES"]

    assert (
        build_image_url("images/a.webp", rf.get("/")) == "https://cdn.kazeyomi.test/images/a.webp"
    )
