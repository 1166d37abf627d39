"""Uploaded and static files."""

from typing import Any

from config.settings.environment import BASE_DIR, get_optional

MEDIA_URL = get_optional("MEDIA_URL", "/media/")
MEDIA_ROOT = get_optional("MEDIA_ROOT", str(BASE_DIR / "media"))
# An image's name is the hash of its content, so a cached copy is never out of date.
MEDIA_MAX_AGE_SECONDS = 365 * 24 * 60 * 60

STORAGES: dict[str, dict[str, Any]] = {
    "default": {"BACKEND": "django.core.files.storage.FileSystemStorage"},
    "staticfiles": {"BACKEND": "whitenoise.storage.CompressedStaticFilesStorage"},
}

if _bucket_name := get_optional("S3_BUCKET_NAME"):
    # boto3 reads AWS_ACCESS_KEY_ID and AWS_SECRET_ACCESS_KEY, or the machine's role.
    STORAGES["default"] = {
        "BACKEND": "storages.backends.s3.S3Storage",
        "OPTIONS": {
            "bucket_name": _bucket_name,
            "endpoint_url": get_optional("S3_ENDPOINT_URL") or None,
            "region_name": get_optional("S3_REGION_NAME") or None,
            "custom_domain": get_optional("S3_PUBLIC_DOMAIN") or None,
            # Signed URLs would expire inside the articles that phones keep for offline reading.
            "querystring_auth": False,
            "object_parameters": {
                "CacheControl": f"public, max-age={MEDIA_MAX_AGE_SECONDS}",
                "ContentType": "image/webp",
            },
        },
    }
