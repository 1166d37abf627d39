"""Access to environment variables. An empty variable counts as unset."""

import os
from pathlib import Path

import environ
from django.core.exceptions import ImproperlyConfigured

BASE_DIR = Path(__file__).resolve().parents[2]

env = environ.Env()
environ.Env.read_env(BASE_DIR.parent / ".env")

DEBUG: bool = env.bool("DJANGO_DEBUG", default=False)


def get_optional(name: str, default: str = "") -> str:
    return os.environ.get(name, "").strip() or default


def get_required(name: str, *, development_default: str) -> str:
    """Return variable `name`. Only DJANGO_DEBUG permits falling back to `development_default`."""
    value = get_optional(name)
    if not value and not DEBUG:
        raise ImproperlyConfigured(
            f"{name} is required in production. Set it, or set DJANGO_DEBUG=true for development."
        )
    return value or development_default
