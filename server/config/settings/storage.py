"""Uploaded and static files."""

from config.settings.environment import BASE_DIR

MEDIA_URL = "media/"
MEDIA_ROOT = BASE_DIR / "media"
