from celery import shared_task

from observations.services import observation_store


@shared_task
def refresh_observations() -> None:
    observation_store.refresh()
