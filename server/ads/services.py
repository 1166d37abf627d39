from django.db.models import QuerySet
from django.utils import timezone

from ads.models import Ad


def select_current_ads() -> QuerySet[Ad]:
    today = timezone.localdate()
    return Ad.objects.filter(is_active=True, starts_on__lte=today, ends_on__gte=today).order_by(
        "id"
    )
