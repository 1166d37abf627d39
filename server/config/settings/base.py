from datetime import timedelta
from typing import Any

from celery.schedules import crontab

from config.settings.environment import BASE_DIR, env, get_optional, get_required
from config.settings.environment import DEBUG as DEBUG

SECRET_KEY = get_required("DJANGO_SECRET_KEY", development_default="insecure-development-key")
# In development a phone reaches the API at whichever address the machine has on the network.
ALLOWED_HOSTS = (
    get_required("DJANGO_ALLOWED_HOSTS", development_default="*").replace(",", " ").split()
)
TRUSTED_PROXY_COUNT = int(get_required("TRUSTED_PROXY_COUNT", development_default="0"))
THROTTLE_REQUESTS_PER_MINUTE = int(get_optional("THROTTLE_REQUESTS_PER_MINUTE", "12000"))

FORECAST_SOURCE_URL = get_required(
    "FORECAST_SOURCE_URL", development_default="http://127.0.0.1:8090/open-meteo"
).rstrip("/")
FORECAST_SOURCE_API_KEY = get_optional("FORECAST_SOURCE_API_KEY")
JMA_SOURCE_URL = get_required(
    "JMA_SOURCE_URL", development_default="http://127.0.0.1:8090/jma"
).rstrip("/")
OVERPASS_SOURCE_URL = get_optional("OVERPASS_SOURCE_URL")

INSTALLED_APPS = [
    "django.contrib.admin",
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.messages",
    "django.contrib.postgres",
    "django.contrib.sessions",
    "django.contrib.staticfiles",
    "axes",
    "drf_spectacular",
    "import_export",
    "rest_framework",
    "ads",
    "articles",
    "catalogue",
    "common",
    "forecasts",
    "observations",
    "operations",
    "radar",
    "sources",
    "updates",
]

MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "whitenoise.middleware.WhiteNoiseMiddleware",
    "django.contrib.sessions.middleware.SessionMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.contrib.auth.middleware.AuthenticationMiddleware",
    "django.contrib.messages.middleware.MessageMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
    "axes.middleware.AxesMiddleware",
]

if DEBUG:
    MIDDLEWARE = [
        "corsheaders.middleware.CorsMiddleware",
        "common.middleware.restrict_admin_to_loopback",
        *MIDDLEWARE,
    ]
    CORS_ALLOWED_ORIGINS = [get_optional("PREVIEW_ORIGIN", "http://localhost:8082")]
    CORS_ALLOW_METHODS = ["GET"]
    CORS_EXPOSE_HEADERS = ["Retry-After", "Date"]
else:
    SECURE_SSL_REDIRECT = True
    # A load balancer probes the process directly, without TLS.
    SECURE_REDIRECT_EXEMPT = [r"^health$"]
    SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
    SECURE_HSTS_INCLUDE_SUBDOMAINS = True
    SECURE_HSTS_PRELOAD = True
    SESSION_COOKIE_SECURE = True
    CSRF_COOKIE_SECURE = True

if TRUSTED_PROXY_COUNT:
    SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https")

ROOT_URLCONF = "config.urls"
WSGI_APPLICATION = "config.wsgi.application"
ASGI_APPLICATION = "config.asgi.application"

TEMPLATES = [
    {
        "BACKEND": "django.template.backends.django.DjangoTemplates",
        "APP_DIRS": True,
        "OPTIONS": {
            "context_processors": [
                "django.template.context_processors.request",
                "django.contrib.auth.context_processors.auth",
                "django.contrib.messages.context_processors.messages",
            ]
        },
    }
]

STATIC_URL = "static/"
STATIC_ROOT = BASE_DIR / "staticfiles"

TIME_ZONE = "Asia/Tokyo"

_database = env.db_url_config(
    get_required("DATABASE_URL", development_default="postgres:///kazeyomi")
)
DATABASES = {
    "default": {
        **_database,
        "CONN_MAX_AGE": int(get_optional("DATABASE_CONN_MAX_AGE", "600")),
        # Replaces a connection that a PostgreSQL restart has broken before a request uses it.
        "CONN_HEALTH_CHECKS": True,
        "OPTIONS": {"connect_timeout": 3, **_database.get("OPTIONS", {})},
    }
}
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"

REDIS_URL = get_required("REDIS_URL", development_default="")

CACHES: dict[str, dict[str, Any]] = {
    "default": {"BACKEND": "django.core.cache.backends.locmem.LocMemCache"},
    # Per-process copies of stored responses, each kept for a few seconds.
    "local": {
        "BACKEND": "django.core.cache.backends.locmem.LocMemCache",
        "LOCATION": "local",
        "OPTIONS": {"MAX_ENTRIES": 8000},
    },
    # Per-process request counts, kept apart so that many clients cannot evict those copies.
    "throttle": {
        "BACKEND": "django.core.cache.backends.locmem.LocMemCache",
        "LOCATION": "throttle",
        "OPTIONS": {"MAX_ENTRIES": 20000},
    },
}
if REDIS_URL:
    CACHES["default"] = {
        "BACKEND": "common.cache.FailOpenRedisCache",
        "LOCATION": REDIS_URL,
        "OPTIONS": {"socket_connect_timeout": 0.25, "socket_timeout": 0.25},
    }

CELERY_BROKER_URL = REDIS_URL or "memory://"
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
CELERY_TASK_IGNORE_RESULT = True
CELERY_TIMEZONE = TIME_ZONE
# A short job must not wait behind a long one that the same worker has reserved.
CELERY_WORKER_PREFETCH_MULTIPLIER = 1
CELERY_BEAT_SCHEDULE: dict[str, dict[str, Any]] = {
    # A run expires when the next one is due, so a worker outage leaves no backlog to work off.
    task: {"task": task, "schedule": interval, "options": {"expires": interval.total_seconds()}}
    for task, interval in {
        "forecasts.tasks.refresh_requested_forecasts": timedelta(minutes=2),
        "forecasts.tasks.delete_expired_forecasts": timedelta(hours=1),
        "observations.tasks.refresh_observations": timedelta(minutes=1),
        "radar.tasks.refresh_radar_frames": timedelta(minutes=1),
        "radar.tasks.delete_expired_tiles": timedelta(minutes=10),
        "articles.tasks.import_feeds": timedelta(minutes=30),
    }.items()
}
# Has no expiry, because its retries would inherit it.
CELERY_BEAT_SCHEDULE["catalogue.tasks.refresh_catalogue"] = {
    "task": "catalogue.tasks.refresh_catalogue",
    "schedule": crontab(day_of_week="monday", hour=3, minute=0),
}

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": [],
    "DEFAULT_PERMISSION_CLASSES": [],
    "DEFAULT_PARSER_CLASSES": [],
    "DEFAULT_RENDERER_CLASSES": ["rest_framework.renderers.JSONRenderer"],
    "DEFAULT_CONTENT_NEGOTIATION_CLASS": "common.negotiation.FirstRendererNegotiation",
    "DEFAULT_THROTTLE_CLASSES": ["common.throttling.ClientAddressThrottle"],
    "DEFAULT_SCHEMA_CLASS": "drf_spectacular.openapi.AutoSchema",
    "EXCEPTION_HANDLER": "common.errors.handle_api_exception",
    "NUM_PROXIES": TRUSTED_PROXY_COUNT,
    "UNAUTHENTICATED_USER": None,
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Kazeyomi API",
    "DESCRIPTION": "Forecasts, observations, radar, articles and the catalogue. No sign-in.",
    "VERSION": "1.0.0",
    # Enumerations stay inline, so that two fields with one name cannot collide.
    "POSTPROCESSING_HOOKS": ["drf_spectacular.hooks.postprocess_schema_enum_id_removal"],
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
}

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"plain": {"format": "%(asctime)s %(levelname)s %(name)s %(message)s"}},
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "plain"}},
    "root": {"handlers": ["console"], "level": "WARNING"},
    # Replaces Django's handlers, which print only in development and mail every 5xx response.
    "loggers": {"django": {"handlers": [], "level": "WARNING"}},
}
