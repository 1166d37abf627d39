"""The channel layer that carries announcements to the /updates WebSocket."""

from typing import Any
from urllib.parse import urlsplit

from config.settings.base import REDIS_URL

CHANNEL_LAYERS: dict[str, dict[str, Any]]
if REDIS_URL:
    CHANNEL_LAYERS = {
        "default": {
            # One PUBLISH reaches every client, and subscriptions resume after a Redis restart.
            "BACKEND": "channels_redis.pubsub.RedisPubSubChannelLayer",
            "CONFIG": {
                "hosts": [REDIS_URL],
                # Pub/sub ignores the database number, so the prefix separates deployments.
                "prefix": f"kazeyomi{urlsplit(REDIS_URL).path}:",
            },
        }
    }
else:
    CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}
