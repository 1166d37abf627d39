from django.db import models


class Snapshot(models.Model):
    """The last good nationwide download of a topic. There is one row for each topic."""

    topic = models.CharField(primary_key=True, max_length=20)
    content = models.JSONField()
    digest = models.CharField(max_length=64)
    checked_at = models.DateTimeField()
    expires_at = models.DateTimeField()

    def __str__(self) -> str:
        return f"{self.topic} checked at {self.checked_at}"
