import re
from typing import Any

from django.core.exceptions import ValidationError
from django.core.validators import MaxLengthValidator, URLValidator
from django.db import models
from django.utils import timezone

from articles.markdown import validate_markdown

MAX_TITLE_LENGTH = 200
MAX_BODY_LENGTH = 30_000
MAX_URL_LENGTH = 2000
HOST_PATTERN = re.compile(r"[a-z0-9-]+(\.[a-z0-9-]+)*(:\d{1,5})?")

validate_web_url = URLValidator(schemes=["http", "https"])


def validate_host_names(text: str) -> None:
    for host in text.lower().split():
        if not HOST_PATTERN.fullmatch(host):
            raise ValidationError(
                f"「{host}」はホスト名ではありません。https:// や / や * を付けず、"
                "img.example.com のように半角で1行に1つずつ入力してください。"
            )


class Category(models.TextChoices):
    PARTNER_REVIEW = "partner_review", "提携レビュー"
    COLUMN = "column", "コラム"
    GEAR = "gear", "ギア"
    REPORT = "report", "レポート"


class Feed(models.Model):
    name = models.CharField(
        "提携先の名前", max_length=100, help_text="取り込んだ記事の「出典」として表示されます。"
    )
    url = models.URLField(
        "フィードの URL",
        max_length=MAX_URL_LENGTH,
        unique=True,
        validators=[validate_web_url],
        help_text="RSS または Atom の URL。転送（リダイレクト）される場合は、転送先を入力します。",
    )
    category = models.CharField(
        "カテゴリー", max_length=20, choices=Category, default=Category.PARTNER_REVIEW
    )
    allowed_image_hosts = models.TextField(
        "画像を許可するホスト",
        blank=True,
        validators=[validate_host_names],
        help_text="1行に1つ（例：img.example.com）。ここにないホストの画像は取り込みません。",
    )
    publishes_immediately = models.BooleanField(
        "取り込んだ記事をすぐに公開する",
        default=True,
        help_text="外すと下書きとして取り込まれ、確認してから公開できます。",
    )
    is_active = models.BooleanField(
        "取り込みを続ける", default=True, help_text="外しても、取り込み済みの記事は残ります。"
    )
    last_checked_at = models.DateTimeField("最後の確認", null=True, editable=False)
    last_success_at = models.DateTimeField("最後の成功", null=True, editable=False)
    last_result = models.TextField("最後の結果", blank=True, editable=False)

    class Meta:
        verbose_name = verbose_name_plural = "提携フィード"

    def __str__(self) -> str:
        return self.name


class Article(models.Model):
    class Status(models.TextChoices):
        DRAFT = "draft", "下書き"
        PUBLISHED = "published", "公開"

    title = models.CharField(
        "タイトル",
        max_length=MAX_TITLE_LENGTH,
        help_text="30文字前後までが一覧で読みやすい長さです。",
    )
    category = models.CharField("カテゴリー", max_length=20, choices=Category)
    image = models.FileField(
        "カバー画像",
        blank=True,
        help_text="横長（16:9）がおすすめです。15 MB まで。スマートフォン向けに自動で縮小します。",
    )
    body = models.TextField(
        "本文",
        validators=[MaxLengthValidator(MAX_BODY_LENGTH), validate_markdown],
        help_text="Markdown で書きます。段落は空行で分け、見出しや画像は上のボタンで入れられます。",
    )
    source_credit = models.CharField(
        "出典",
        max_length=200,
        default="Kazeyomi",
        help_text="記事の冒頭と末尾に表示されます。筆者名や提供元を入力します。",
    )
    source_url = models.URLField(
        "元記事の URL",
        max_length=MAX_URL_LENGTH,
        blank=True,
        validators=[validate_web_url],
        help_text="入力すると、記事の末尾に「元の記事を読む」ボタンが付きます。",
    )
    status = models.CharField(
        "状態",
        max_length=10,
        choices=Status,
        default=Status.DRAFT,
        help_text="下書きはアプリに表示されません。",
    )
    published_at = models.DateTimeField(
        "公開日時",
        null=True,
        blank=True,
        help_text="日本時間。空欄のまま公開すると今すぐ、未来の日時にするとその時刻に表示されます。",
    )
    updated_at = models.DateTimeField("更新日時", auto_now=True)

    feed = models.ForeignKey(
        Feed, models.PROTECT, verbose_name="取り込み元", null=True, editable=False
    )
    feed_entry_hash = models.CharField(max_length=64, blank=True, editable=False)
    # Maps each copied image's URL at the partner to its name in our storage.
    copied_images = models.JSONField(default=dict, editable=False)
    is_edited_by_staff = models.BooleanField(default=False, editable=False)

    class Meta:
        verbose_name = verbose_name_plural = "記事"
        constraints = [
            models.UniqueConstraint(fields=["feed", "feed_entry_hash"], name="unique_feed_entry")
        ]
        indexes = [
            models.Index(fields=["status", "-published_at", "-id"], name="article_page"),
            models.Index(
                fields=["status", "category", "-published_at", "-id"], name="article_category_page"
            ),
        ]

    def __str__(self) -> str:
        return self.title

    def save(self, *args: Any, **kwargs: Any) -> None:
        if self.status == self.Status.PUBLISHED and self.published_at is None:
            # Whole seconds, as the admin's time input holds them.
            self.published_at = timezone.now().replace(microsecond=0)
        super().save(*args, **kwargs)
