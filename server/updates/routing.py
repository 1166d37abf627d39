from django.urls import path

from updates.consumers import UpdatesConsumer

websocket_urlpatterns = [path("updates", UpdatesConsumer.as_asgi())]
