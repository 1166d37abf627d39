"""Fills a new development database with sample articles, a sample banner and the test login."""

import json
import os
import re
import sys
from datetime import timedelta
from pathlib import Path

import django

SEED_DIRECTORY = Path(__file__).resolve().parent
sys.path.insert(0, str(SEED_DIRECTORY.parents[1] / "server"))
os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

from config.settings.environment import DEBUG  # noqa: E402

if not DEBUG:
    sys.exit("The seed creates a login with a published password, so it needs DJANGO_DEBUG=true.")
django.setup()

from ads.models import Ad  # noqa: E402
from articles.models import Article  # noqa: E402
from django.contrib.auth.models import User  # noqa: E402
from django.db import transaction  # noqa: E402
from django.utils import timezone  # noqa: E402
from images.services import store_image  # noqa: E402

STAFF_USERNAME = "staff"
STAFF_PASSWORD = "kazeyomi-dev"
PUBLISH_INTERVAL = timedelta(days=3)
ILLUSTRATION_REFERENCE = re.compile(r"(?<=\]\()[\w-]+\.webp")


def store_illustration(file_name: str) -> str:
    return store_image((SEED_DIRECTORY / "illustrations" / file_name).read_bytes())


def create_articles() -> None:
    samples = json.loads((SEED_DIRECTORY / "articles.json").read_text("utf-8"))
    newest_time = timezone.now().replace(microsecond=0) - timedelta(hours=1)
    for index, sample in enumerate(samples):
        body = (SEED_DIRECTORY / "articles" / f"{sample['slug']}.md").read_text("utf-8").strip()
        Article.objects.create(
            title=sample["title"],
            category=sample["category"],
            image=store_illustration(f"{sample['slug']}.webp"),
            body=ILLUSTRATION_REFERENCE.sub(lambda match: store_illustration(match[0]), body),
            source_credit=sample["sourceCredit"],
            status=Article.Status.PUBLISHED,
            published_at=newest_time - index * PUBLISH_INTERVAL,
        )


def create_banner() -> None:
    Ad.objects.create(
        sponsor_name="サンプル",
        image=store_illustration("sponsor-banner.webp"),
        alt_text="スポンサーバナーの見本",
        link_url="https://example.com/",
        ends_on=timezone.localdate() + timedelta(days=365),
    )


@transaction.atomic
def seed_database() -> None:
    if User.objects.filter(username=STAFF_USERNAME).exists():
        return
    User.objects.create_superuser(STAFF_USERNAME, "staff@example.com", STAFF_PASSWORD)
    create_articles()
    create_banner()


if __name__ == "__main__":
    seed_database()
