from datetime import datetime, timedelta

from django.db import models

REUSE_PERIOD = timedelta(minutes=30)


class TargetType(models.TextChoices):
    COURSE = "course"
    MUNICIPALITY = "municipality"


class ForecastModel(models.TextChoices):
    SHORT = "short"
    EXTENDED = "extended"


class ForecastSet(models.Model):
    """One forecast, stored as its finished response body, so that serving it renders nothing."""

    target_type = models.CharField(max_length=16, choices=TargetType)
    target_id = models.CharField(max_length=16)
    model = models.CharField(max_length=16, choices=ForecastModel)
    # The position that was forecast: a set is not served once staff have moved its target.
    lat = models.FloatField()
    lon = models.FloatField()
    fetched_at = models.DateTimeField()
    requested_at = models.DateTimeField()
    gzipped_body = models.BinaryField()
    etag = models.CharField(max_length=40)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["target_type", "target_id", "model"], name="unique_forecast_set"
            )
        ]

    def __str__(self) -> str:
        return f"{self.model} forecast of {self.target_type} {self.target_id}"

    @property
    def expires_at(self) -> datetime:
        return self.fetched_at + REUSE_PERIOD
