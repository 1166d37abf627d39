"""Settings of pytest and mypy. Only DATABASE_URL comes from the environment or .env."""

import os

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
)

from config.settings import *  # noqa: F403

PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
