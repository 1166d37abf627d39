"""The channel layer that carries announcements to the /updates WebSocket."""

import os
from typing import Any
from urllib.parse import urlsplit

_redis_url = os.environ.get("REDIS_URL")

CHANNEL_LAYERS: dict[str, dict[str, Any]]
if _redis_url:
    CHANNEL_LAYERS = {
        "default": {
            # One PUBLISH reaches every client, and subscriptions resume after a Redis restart.
            "BACKEND": "channels_redis.pubsub.RedisPubSubChannelLayer",
            "CONFIG": {
                "hosts": [_redis_url],
                # Pub/sub ignores the database number, so the prefix separates deployments.
                "prefix": f"kazeyomi{urlsplit(_redis_url).path}:",
            },
        }
    }
else:
    CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}
