import os

from channels.routing import ProtocolTypeRouter, URLRouter
from django.core.asgi import get_asgi_application

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")
# ASGI runs each request in a new thread, so a persistent connection would never be reused.
os.environ["DATABASE_CONN_MAX_AGE"] = "0"

http_application = get_asgi_application()

from updates.routing import websocket_urlpatterns  # noqa: E402 (needs the loaded app registry)

application = ProtocolTypeRouter(
    {"http": http_application, "websocket": URLRouter(websocket_urlpatterns)}
)
