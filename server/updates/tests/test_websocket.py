import socket

import pytest
from asgiref.sync import sync_to_async
from channels.testing import WebsocketCommunicator

from config.asgi import application
from updates import consumers
from updates.services import announce_update

# Channels closes old database connections around each message.
pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
async def websocket(monkeypatch):
    monkeypatch.setattr(consumers, "ANNOUNCEMENT_DELAY_SECONDS", 0)
    communicator = WebsocketCommunicator(application, "/updates")
    await communicator.connect(timeout=10)
    yield communicator
    await communicator.disconnect()


@pytest.mark.parametrize("topic", ["observations", "radar", "catalogue"])
async def test_client_receives_an_announcement(websocket, topic):
    await sync_to_async(announce_update)(topic)

    assert await websocket.receive_json_from(timeout=10) == {"topic": topic}


async def test_messages_from_the_client_are_ignored(websocket):
    await websocket.send_to(text_data="not JSON")
    await websocket.send_to(bytes_data=b"\x00")

    await sync_to_async(announce_update)("radar")

    assert await websocket.receive_json_from(timeout=10) == {"topic": "radar"}


@pytest.mark.parametrize("is_listening", [False, True], ids=["refusing", "unresponsive"])
def test_announcement_is_logged_and_not_raised_while_redis_is_down(settings, caplog, is_listening):
    with socket.socket() as redis_socket:
        redis_socket.bind(("127.0.0.1", 0))
        if is_listening:
            redis_socket.listen()
        settings.CHANNEL_LAYERS = {
            "default": {
                "BACKEND": "channels_redis.pubsub.RedisPubSubChannelLayer",
                "CONFIG": {"hosts": [redis_socket.getsockname()]},
            }
        }

        announce_update("radar")

    assert "Could not announce an update of topic radar" in caplog.text
