from datetime import timedelta

from django.db import models

ALERT_FAILURE_COUNT = 3
ALERT_FAILURE_DURATION = timedelta(minutes=15)
JOB_NAME_PREFIX = "job:"
FEED_NAME_PREFIX = "feed:"

COMPONENT_LABELS = {
    "forecast": "天気予報の取得",
    "amedas": "アメダスの取得",
    "radar": "雨雲レーダーの取得",
    "radar-tiles": "雨雲レーダー画像の取得",
    "overpass": "OpenStreetMapの取得",
    "job:forecasts.tasks.refresh_requested_forecasts": "定期処理：予報の更新",
    "job:forecasts.tasks.delete_expired_forecasts": "定期処理：古い予報の削除",
    "job:observations.tasks.refresh_observations": "定期処理：観測値の更新",
    "job:radar.tasks.refresh_radar_frames": "定期処理：雨雲レーダーの更新",
    "job:radar.tasks.delete_expired_tiles": "定期処理：古いレーダー画像の削除",
    "job:articles.tasks.import_feeds": "定期処理：提携記事の取り込み",
    "job:articles.tasks.import_single_feed": "定期処理：フィード1件の取り込み",
    "job:catalogue.tasks.refresh_catalogue": "定期処理：コース情報の補完",
}


class ComponentStatus(models.Model):
    """The latest results of one data source or Celery job."""

    name = models.CharField("識別名", max_length=200, primary_key=True)
    last_success_at = models.DateTimeField("最後の成功", null=True)
    last_failure_at = models.DateTimeField("最後の失敗", null=True)
    first_failure_at = models.DateTimeField("連続した失敗の開始", null=True)
    failure_count = models.PositiveIntegerField("連続失敗回数", default=0)
    last_error = models.TextField("最後のエラー", blank=True)
    # True from the outage mail until the recovery mail.
    is_outage_reported = models.BooleanField(default=False)
    mail_retry_at = models.DateTimeField(null=True)

    class Meta:
        ordering = ("name",)
        default_permissions = ("view", "delete")
        verbose_name = verbose_name_plural = "稼働状況"

    def __str__(self) -> str:
        if self.name.startswith(FEED_NAME_PREFIX):
            return f"フィード{self.name.removeprefix(FEED_NAME_PREFIX)}番の取得"
        return COMPONENT_LABELS.get(self.name, self.name)

    @property
    def has_outage(self) -> bool:
        """Both thresholds apply: a burst of failed requests within seconds is not an outage."""
        if self.first_failure_at is None or self.last_failure_at is None:
            return False
        return (
            self.failure_count >= ALERT_FAILURE_COUNT
            and self.last_failure_at - self.first_failure_at >= ALERT_FAILURE_DURATION
        )
