import asyncio
from typing import Any

from channels.generic.websocket import AsyncJsonWebsocketConsumer

from updates.services import UPDATES_GROUP
from updates.snapshots import HTTP_MAX_AGE_SECONDS, MEMORY_MAX_AGE_SECONDS

# A client refetches at once, so the copies held by web processes and a CDN must expire first.
ANNOUNCEMENT_DELAY_SECONDS = MEMORY_MAX_AGE_SECONDS + HTTP_MAX_AGE_SECONDS


class UpdatesConsumer(AsyncJsonWebsocketConsumer):  # type: ignore[misc]
    """Sends `{"topic": ...}` for each announcement. The topics are public, like the API."""

    groups = (UPDATES_GROUP,)

    async def receive(self, *args: Any, **kwargs: Any) -> None:
        """Discard the client's messages: the protocol is one-way."""

    async def send_update(self, event: dict[str, str]) -> None:
        await asyncio.sleep(ANNOUNCEMENT_DELAY_SECONDS)
        await self.send_json({"topic": event["topic"]})
