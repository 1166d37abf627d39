from django.core.exceptions import ValidationError
from django.core.validators import URLValidator
from django.db import models
from django.utils import timezone


class Ad(models.Model):
    sponsor_name = models.CharField(
        "広告主", max_length=100, help_text="管理用の名前です。アプリには表示されません。"
    )
    image = models.FileField(
        "バナー画像",
        help_text="1280×200 ピクセル（320×50 と同じ比率）。「広告」の表示はアプリが付けます。",
    )
    alt_text = models.CharField(
        "バナーの文言",
        max_length=100,
        help_text="画像に書かれている内容。画面の読み上げに使われます。",
    )
    link_url = models.URLField(
        "リンク先の URL",
        max_length=2000,
        validators=[URLValidator(schemes=["http", "https"])],
        help_text="タップするとブラウザーで開きます。表示回数やタップ数は記録しません。",
    )
    starts_on = models.DateField(
        "掲載開始日", default=timezone.localdate, help_text="日本時間のこの日の0時から。"
    )
    ends_on = models.DateField("掲載終了日", help_text="日本時間のこの日の終わりまで。")
    is_active = models.BooleanField(
        "掲載する", default=True, help_text="外すと、期間中でも掲載を止めます。"
    )

    class Meta:
        verbose_name = verbose_name_plural = "バナー広告"

    def __str__(self) -> str:
        return self.sponsor_name

    def clean(self) -> None:
        if self.starts_on and self.ends_on and self.ends_on < self.starts_on:
            raise ValidationError({"ends_on": "掲載終了日は、掲載開始日以降にしてください。"})
