"""The admin site, staff sign-in and mail."""

from datetime import timedelta

from config.settings.base import MIDDLEWARE, TEMPLATES
from config.settings.environment import BASE_DIR, DEBUG, env, get_optional

MIDDLEWARE.insert(
    MIDDLEWARE.index("axes.middleware.AxesMiddleware"), "operations.middleware.translate_admin"
)
# DIRS takes precedence over the templates of django.contrib.admin.
TEMPLATES[0]["DIRS"] = [BASE_DIR / "operations" / "site_templates"]

AUTHENTICATION_BACKENDS = [
    "axes.backends.AxesStandaloneBackend",
    "django.contrib.auth.backends.ModelBackend",
]
AUTH_PASSWORD_VALIDATORS = [
    {"NAME": "django.contrib.auth.password_validation.UserAttributeSimilarityValidator"},
    {
        "NAME": "django.contrib.auth.password_validation.MinimumLengthValidator",
        "OPTIONS": {"min_length": 12},
    },
    {"NAME": "django.contrib.auth.password_validation.CommonPasswordValidator"},
    {"NAME": "django.contrib.auth.password_validation.NumericPasswordValidator"},
]
LOGIN_URL = "admin:login"
LOGIN_REDIRECT_URL = "admin:index"
PASSWORD_RESET_TIMEOUT = 60 * 60

# Failures count for each username and for each address, so changing one evades neither limit.
AXES_LOCKOUT_PARAMETERS = ["username", "ip_address"]
AXES_FAILURE_LIMIT = 5
AXES_COOLOFF_TIME = timedelta(minutes=15)
AXES_RESET_COOL_OFF_ON_FAILURE_DURING_LOCKOUT = False
AXES_RESET_ON_SUCCESS = True
AXES_CLIENT_IP_CALLABLE = "operations.sign_in.get_client_address"
AXES_LOCKOUT_TEMPLATE = "operations/lockout.html"
# Its pages have no Japanese translation. `manage.py axes_reset` ends a lockout early.
AXES_ENABLE_ADMIN = False

_mail = env.email_url_config(
    get_optional("EMAIL_URL", "consolemail://" if DEBUG else "smtp://localhost:25")
)
EMAIL_BACKEND = _mail["EMAIL_BACKEND"]
EMAIL_HOST = _mail["EMAIL_HOST"]
EMAIL_PORT = _mail["EMAIL_PORT"]
EMAIL_HOST_USER = _mail["EMAIL_HOST_USER"]
EMAIL_HOST_PASSWORD = _mail["EMAIL_HOST_PASSWORD"]
EMAIL_USE_TLS = _mail.get("EMAIL_USE_TLS", False)
EMAIL_USE_SSL = _mail.get("EMAIL_USE_SSL", False)
EMAIL_TIMEOUT = 5
DEFAULT_FROM_EMAIL = get_optional("DEFAULT_FROM_EMAIL", "kazeyomi@localhost")
