from django.contrib.postgres.fields import ArrayField
from django.core.validators import MaxValueValidator, MinValueValidator
from django.db import models

# The JMA MSM grid. One location outside it makes the source reject a whole forecast batch.
LATITUDE_RANGE = (22.4, 47.6)
LONGITUDE_RANGE = (120.0, 150.0)
LATITUDE_VALIDATORS = [MinValueValidator(LATITUDE_RANGE[0]), MaxValueValidator(LATITUDE_RANGE[1])]
LONGITUDE_VALIDATORS = [
    MinValueValidator(LONGITUDE_RANGE[0]),
    MaxValueValidator(LONGITUDE_RANGE[1]),
]


class CatalogueVersion(models.Model):
    """A single row that holds the time of the last published change."""

    id = models.PositiveSmallIntegerField(primary_key=True, default=1)
    changed_at = models.DateTimeField()

    def __str__(self) -> str:
        return self.changed_at.isoformat()


class Prefecture(models.Model):
    code = models.PositiveSmallIntegerField(
        primary_key=True, validators=[MinValueValidator(1), MaxValueValidator(47)]
    )
    name = models.CharField(max_length=20)
    name_kana = models.CharField(max_length=40)
    name_en = models.CharField(max_length=40)
    region = models.CharField(max_length=20)

    class Meta:
        ordering = ["code"]

    def __str__(self) -> str:
        return self.name


class Municipality(models.Model):
    code = models.CharField(primary_key=True, max_length=6)
    name = models.CharField(max_length=100)
    name_kana = models.CharField(max_length=200)
    name_en = models.CharField(max_length=200)
    prefecture = models.ForeignKey(Prefecture, models.PROTECT, related_name="municipalities")
    office_lat = models.FloatField(validators=LATITUDE_VALIDATORS)
    office_lon = models.FloatField(validators=LONGITUDE_VALIDATORS)

    class Meta:
        ordering = ["code"]
        verbose_name_plural = "municipalities"

    def __str__(self) -> str:
        return self.name


class Course(models.Model):
    class Status(models.TextChoices):
        DRAFT = "draft"
        PUBLISHED = "published"
        CLOSED = "closed"

    # Bookmarks on phones refer to the id, so it never changes and is never reused.
    id = models.CharField(primary_key=True, max_length=16)
    status = models.CharField(max_length=16, choices=Status, default=Status.DRAFT)
    name = models.CharField(max_length=100)
    name_kana = models.CharField(max_length=200)
    name_en = models.CharField(max_length=200)
    prefecture = models.ForeignKey(Prefecture, models.PROTECT, related_name="courses")
    address = models.CharField(max_length=200, null=True, blank=True)  # noqa: DJ001
    lat = models.FloatField(validators=LATITUDE_VALIDATORS)
    lon = models.FloatField(validators=LONGITUDE_VALIDATORS)
    entrance_lat = models.FloatField(null=True, blank=True, validators=LATITUDE_VALIDATORS)
    entrance_lon = models.FloatField(null=True, blank=True, validators=LONGITUDE_VALIDATORS)
    bounds = ArrayField(
        models.FloatField(), size=4, null=True, blank=True, help_text="south, west, north, east"
    )
    osm_ref = models.CharField(max_length=40, null=True, blank=True, unique=True)

    class Meta:
        ordering = ["id"]

    def __str__(self) -> str:
        return self.name

    @property
    def is_closed(self) -> bool:
        return self.status == self.Status.CLOSED


class Hole(models.Model):
    course = models.ForeignKey(Course, models.CASCADE, related_name="holes")
    section = models.CharField(max_length=40, null=True, blank=True)  # noqa: DJ001
    number = models.PositiveSmallIntegerField(
        validators=[MinValueValidator(1), MaxValueValidator(27)]
    )
    par = models.PositiveSmallIntegerField(null=True, blank=True)
    tee_lat = models.FloatField(validators=LATITUDE_VALIDATORS)
    tee_lon = models.FloatField(validators=LONGITUDE_VALIDATORS)
    green_lat = models.FloatField(validators=LATITUDE_VALIDATORS)
    green_lon = models.FloatField(validators=LONGITUDE_VALIDATORS)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["course", "section", "number"], nulls_distinct=False, name="unique_hole"
            )
        ]

    def __str__(self) -> str:
        return f"{self.section or ''} {self.number}".strip()
