"""Settings of pytest and mypy. A developer's sources, bucket and mail server are never used."""

import os

# For the tests that start processes of their own. The test process itself uses no Redis.
os.environ.setdefault("TEST_REDIS_URL", os.environ.get("REDIS_URL", ""))
os.environ.update(
    DJANGO_DEBUG="true",
    REDIS_URL="",
    TRUSTED_PROXY_COUNT="0",
    THROTTLE_REQUESTS_PER_MINUTE="",
    PREVIEW_ORIGIN="",
    FORECAST_SOURCE_URL="http://forecast.test",
    FORECAST_SOURCE_API_KEY="",
    JMA_SOURCE_URL="http://jma.test",
    OVERPASS_SOURCE_URL="",
    S3_BUCKET_NAME="",
    MEDIA_URL="",
    EMAIL_URL="dummymail://",
)

from config.settings import *  # noqa: F403

PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
