from celery import shared_task

from radar import tile_storage
from radar.timeline import timeline_store


@shared_task
def refresh_radar_frames() -> None:
    timeline_store.refresh()


@shared_task
def delete_expired_tiles() -> None:
    tile_storage.delete_expired_tiles()
