import re

from django.conf import settings

from sources.errors import SourceError

MAX_DESCRIPTION_LENGTH = 300
SECRET_SETTING_PATTERN = re.compile(r"(KEY|SECRET|PASSWORD|TOKEN)$")
URL_PATTERN = re.compile(r"(?P<scheme>\w+://)(?:[^/\s]*@)?(?P<host>[^/?#\s]*)\S*")
CONTROL_CHARACTER_PATTERN = re.compile(r"[\x00-\x1f]")


def describe_error(error: BaseException) -> str:
    """Return a description of `error` that is safe to store and to mail."""
    error_type = type(error).__name__
    # The message of an unexpected exception can hold anything; it belongs in the server's log.
    if not isinstance(error, SourceError):
        return error_type
    message = str(error)
    for secret in _get_secrets():
        message = message.replace(secret, "***")
    # Credentials can be in a URL's user information, path or query.
    message = URL_PATTERN.sub(r"\g<scheme>\g<host>", message)
    message = CONTROL_CHARACTER_PATTERN.sub(" ", message)
    return f"{error_type}: {message}"[:MAX_DESCRIPTION_LENGTH]


def _get_secrets() -> list[str]:
    names = filter(SECRET_SETTING_PATTERN.search, dir(settings))
    values = (getattr(settings, name) for name in names)
    return [value for value in values if value and isinstance(value, str)]
