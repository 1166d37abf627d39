class SourceError(Exception):
    """A data source gave no usable reply. The message never holds a credential or a query."""


class SourceConnectionError(SourceError):
    """The connection was refused or dropped."""


class SourceTimeoutError(SourceError):
    """The reply was not complete within the timeout."""


class SourceFormatError(SourceError):
    """The reply is too large, malformed or without values."""


class SourceBusyError(SourceError):
    """The source was not called, because earlier calls to it have not finished."""


class SourceBackoffError(SourceError):
    """The source was not called, because it is in a backoff period."""


class SourceStatusError(SourceError):
    """The source answered with an unexpected HTTP status."""

    def __init__(self, message: str, status_code: int = 0) -> None:
        super().__init__(message)
        self.status_code = status_code


class SourceRateLimitError(SourceStatusError):
    """The source answered 429. `retry_after_seconds` is 0 without a valid Retry-After."""

    def __init__(self, message: str, retry_after_seconds: float = 0) -> None:
        super().__init__(message, status_code=429)
        self.retry_after_seconds = retry_after_seconds
