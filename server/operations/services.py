import logging

logger = logging.getLogger(__name__)


def record_success(name: str) -> None:
    logger.debug("Source %s succeeded", name)


def record_failure(name: str, error: BaseException) -> None:
    logger.warning("Source %s failed: %s", name, error)
