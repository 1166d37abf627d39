from datetime import timedelta

from django.contrib.auth.models import User
from django.core.mail import send_mail
from django.db.models import Q
from django.template.loader import render_to_string
from django.utils import timezone

from operations.models import ComponentStatus

MAIL_RETRY_INTERVAL = timedelta(minutes=5)


def send_pending_alert(status: ComponentStatus) -> None:
    """Mail the staff if an outage of `status` began or ended since the last mail.

    The mail is sent in process, because the Celery broker may be what has failed.
    """
    has_recovered = status.is_outage_reported and status.failure_count == 0
    has_new_outage = status.has_outage and not status.is_outage_reported
    if not (has_recovered or has_new_outage) or not _claim_delivery(status):
        return
    subject = f"{status}で障害が続いています" if has_new_outage else f"{status}が復旧しました"
    template_name = "outage_mail.txt" if has_new_outage else "recovery_mail.txt"
    sent_count = send_mail(
        subject=f"[Kazeyomi] {subject}",
        message=render_to_string(f"operations/{template_name}", {"status": status}),
        from_email=None,
        recipient_list=_get_staff_addresses(),
    )
    if sent_count:
        ComponentStatus.objects.filter(name=status.name).update(
            is_outage_reported=has_new_outage, mail_retry_at=None
        )


def _claim_delivery(status: ComponentStatus) -> bool:
    """Let one process send the mail; if it fails, another may after MAIL_RETRY_INTERVAL."""
    now = timezone.now()
    claimable = ComponentStatus.objects.filter(
        Q(mail_retry_at=None) | Q(mail_retry_at__lte=now),
        name=status.name,
        is_outage_reported=status.is_outage_reported,
    )
    return claimable.update(mail_retry_at=now + MAIL_RETRY_INTERVAL) == 1


def _get_staff_addresses() -> list[str]:
    staff = User.objects.filter(is_staff=True, is_active=True).exclude(email="")
    return sorted(set(staff.values_list("email", flat=True)))
