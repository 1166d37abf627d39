import asyncio
import logging
from typing import Literal

from asgiref.sync import async_to_sync
from channels.layers import get_channel_layer

logger = logging.getLogger(__name__)

Topic = Literal["observations", "radar", "catalogue"]

UPDATES_GROUP = "updates"
PUBLISH_TIMEOUT_SECONDS = 2


def announce_update(topic: Topic) -> None:
    """Tell the clients of /updates that `topic` changed. Never raises: clients also poll."""
    try:
        async_to_sync(_publish_update)(topic)
    except Exception as error:
        logger.warning("Could not announce an update of topic %s: %r", topic, error)


async def _publish_update(topic: Topic) -> None:
    # The first call imports the back end, which must not count against the timeout.
    channel_layer = get_channel_layer()
    async with asyncio.timeout(PUBLISH_TIMEOUT_SECONDS):
        await channel_layer.group_send(UPDATES_GROUP, {"type": "send.update", "topic": topic})
