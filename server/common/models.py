from django.db import models


class SourceBackoff(models.Model):
    """Stored in PostgreSQL, so that every process honours it, also while Redis is down."""

    source_name = models.CharField(primary_key=True, max_length=100)
    ends_at = models.DateTimeField()

    def __str__(self) -> str:
        return f"{self.source_name} until {self.ends_at}"
