import time

from django.core.exceptions import ValidationError

from articles.importing.report import ImportReport, describe_source_error
from articles.models import Feed
from images.processing import MAX_INPUT_BYTES
from images.services import store_image
from sources.errors import SourceError
from sources.feeds import ImageHostNotAllowedError, fetch_feed_image

DOWNLOAD_TIME_LIMIT_SECONDS = 120


class FeedImageCopier:
    """Copies images into our storage during one import. The next import retries any failure."""

    def __init__(self, feed: Feed, report: ImportReport) -> None:
        self._allowed_hosts = feed.allowed_image_hosts.lower().split()
        self._report = report
        self._deadline = time.monotonic() + DOWNLOAD_TIME_LIMIT_SECONDS
        self._names_by_url: dict[str, str | None] = {}

    def copy_image(self, url: str) -> str | None:
        """Return the storage name, or None after adding the cause to the report."""
        if url not in self._names_by_url:
            self._names_by_url[url] = self._download_image(url)
        return self._names_by_url[url]

    def _download_image(self, url: str) -> str | None:
        if time.monotonic() >= self._deadline:
            self._report.problems.append("時間切れのため、残りの画像は次回に取り込みます。")
            return None
        try:
            return store_image(fetch_feed_image(url, self._allowed_hosts, MAX_INPUT_BYTES))
        except ImageHostNotAllowedError as error:
            problem = f"{error.host} の画像は、許可されていないため取り込んでいません。"
        except SourceError as error:
            problem = f"画像 {url[:200]}：{describe_source_error(error)}"
        except ValidationError as error:
            problem = f"画像 {url[:200]}：{error.messages[0]}"
        self._report.problems.append(problem)
        return None
