from django.db import models


class Tile(models.Model):
    """A translucent PNG, ready to serve. Identifiers ascend, which gives the eviction order."""

    path = models.CharField(max_length=100, unique=True)
    png = models.BinaryField()
    expires_at = models.DateTimeField(db_index=True)

    def __str__(self) -> str:
        return self.path
