from typing import Any

from django.contrib.postgres.fields import ArrayField
from django.core.validators import MaxValueValidator, MinValueValidator
from django.db import models

from catalogue.geography import Position, is_in_box
from catalogue.validation import (
    normalize_name,
    normalize_reading,
    validate_course,
    validate_hole,
    validate_single_line,
)

# The JMA MSM grid. One location outside it makes the source reject a whole forecast batch.
LATITUDE_RANGE = (22.4, 47.6)
LONGITUDE_RANGE = (120.0, 150.0)
LATITUDE_VALIDATORS = [MinValueValidator(LATITUDE_RANGE[0]), MaxValueValidator(LATITUDE_RANGE[1])]
LONGITUDE_VALIDATORS = [
    MinValueValidator(LONGITUDE_RANGE[0]),
    MaxValueValidator(LONGITUDE_RANGE[1]),
]
MIN_PAR = 3
MAX_PAR = 7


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
        verbose_name = verbose_name_plural = "都道府県"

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
        DRAFT = "draft", "下書き"
        PUBLISHED = "published", "公開"
        CLOSED = "closed", "閉鎖"

    # Bookmarks on phones refer to the id, so it never changes and is never reused.
    id = models.CharField("コースID", primary_key=True, max_length=16, blank=True)
    status = models.CharField("状態", max_length=16, choices=Status, default=Status.DRAFT)
    name = models.CharField("コース名", max_length=100, validators=[validate_single_line])
    # clean() requires both names unless the course is a draft.
    name_kana = models.CharField("よみがな", max_length=200, blank=True)
    name_en = models.CharField(
        "英語名", max_length=200, blank=True, validators=[validate_single_line]
    )
    prefecture = models.ForeignKey(
        Prefecture, models.PROTECT, related_name="courses", verbose_name="都道府県"
    )
    address = models.CharField(  # noqa: DJ001
        "住所", max_length=200, null=True, blank=True, validators=[validate_single_line]
    )
    lat = models.FloatField("緯度")
    lon = models.FloatField("経度")
    entrance_lat = models.FloatField("入口緯度", null=True, blank=True)
    entrance_lon = models.FloatField("入口経度", null=True, blank=True)
    bounds = ArrayField(
        models.FloatField(), size=4, null=True, blank=True, help_text="south, west, north, east"
    )
    osm_ref = models.CharField(max_length=40, null=True, blank=True, unique=True)
    # The refresh fills the entrance once, so an entrance that staff have cleared stays empty.
    had_entrance = models.BooleanField(default=False, editable=False)
    # A rejected draft stays stored, so that the refresh does not file it again.
    is_rejected = models.BooleanField(default=False, editable=False)

    class Meta:
        ordering = ["id"]
        verbose_name = verbose_name_plural = "コース"

    def __str__(self) -> str:
        return self.name

    def save(self, *args: Any, **kwargs: Any) -> None:
        if not self.id:
            self.id = _get_next_course_id()
            kwargs["force_insert"] = True
        self.had_entrance |= self.entrance_lat is not None
        super().save(*args, **kwargs)

    def clean(self) -> None:
        self.name = normalize_name(self.name)
        self.name_kana = normalize_reading(self.name_kana)
        self.name_en = normalize_name(self.name_en)
        self.address = self.address and normalize_name(self.address)
        validate_course(self)
        # Bounds that a corrected center has left would frame the wrong area on the map.
        if self.bounds and None not in self.center and not is_in_box(self.center, self.bounds):
            self.bounds = None

    @property
    def is_closed(self) -> bool:
        return self.status == self.Status.CLOSED

    @property
    def is_draft(self) -> bool:
        return self.status == self.Status.DRAFT

    @property
    def center(self) -> Position:
        return Position(self.lat, self.lon)


def _get_next_course_id() -> str:
    numbered_courses = Course.objects.filter(id__regex=r"^c\d{5}$")
    last_id = numbered_courses.aggregate(last_id=models.Max("id", default="c00000"))["last_id"]
    return f"c{int(last_id[1:]) + 1:05}"


class Hole(models.Model):
    course = models.ForeignKey(Course, models.CASCADE, related_name="holes", verbose_name="コース")
    section = models.CharField(  # noqa: DJ001
        "区分", max_length=40, null=True, blank=True, validators=[validate_single_line]
    )
    number = models.PositiveSmallIntegerField(
        "ホール番号", validators=[MinValueValidator(1), MaxValueValidator(27)]
    )
    par = models.PositiveSmallIntegerField(
        "パー",
        null=True,
        blank=True,
        validators=[MinValueValidator(MIN_PAR), MaxValueValidator(MAX_PAR)],
    )
    tee_lat = models.FloatField("ティー緯度")
    tee_lon = models.FloatField("ティー経度")
    green_lat = models.FloatField("グリーン緯度")
    green_lon = models.FloatField("グリーン経度")

    class Meta:
        verbose_name = verbose_name_plural = "ホール"
        constraints = [
            models.UniqueConstraint(
                fields=["course", "section", "number"],
                nulls_distinct=False,
                # Lets one form swap the numbers of two holes.
                deferrable=models.Deferrable.DEFERRED,
                name="unique_hole",
                violation_error_message="このコースには、同じ区分と番号のホールがあります。",
            )
        ]

    def __str__(self) -> str:
        return f"{self.section or ''} {self.number}番".strip()

    def clean(self) -> None:
        self.section = self.section and normalize_name(self.section)
        validate_hole(self)

    @property
    def tee(self) -> Position:
        return Position(self.tee_lat, self.tee_lon)

    @property
    def green(self) -> Position:
        return Position(self.green_lat, self.green_lon)


class DeletedHole(models.Model):
    """A hole that staff deleted, which the OpenStreetMap refresh must not add again."""

    course = models.ForeignKey(Course, models.CASCADE, related_name="deleted_holes")
    section = models.CharField(max_length=40, null=True)  # noqa: DJ001
    number = models.PositiveSmallIntegerField()

    class Meta:
        default_permissions = ()

    def __str__(self) -> str:
        return f"{self.course_id} {self.section} {self.number}"
