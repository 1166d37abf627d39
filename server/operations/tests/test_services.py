from datetime import timedelta
from smtplib import SMTPException

import pytest
from django.core.mail.backends.locmem import EmailBackend

from operations.models import ComponentStatus
from operations.services import record_failure, record_success
from sources.errors import SourceError

pytestmark = pytest.mark.usefixtures("admin_user")


@pytest.fixture
def record_failures(time_machine):
    time_machine.move_to("2027-01-10T00:00:00Z", tick=False)

    def record(count, interval=timedelta(minutes=10), error=None):
        for _ in range(count):
            record_failure("forecast", error or SourceError("status 500"))
            time_machine.shift(interval)

    return record


def test_a_lasting_outage_mails_once(record_failures, mailoutbox):
    record_failures(10)

    assert [mail.subject for mail in mailoutbox] == [
        "[Kazeyomi] 天気予報の取得で障害が続いています"
    ]


def test_a_burst_of_failures_sends_no_mail(record_failures, mailoutbox):
    record_failures(20, interval=timedelta(seconds=1))

    assert mailoutbox == []


def test_a_success_restarts_the_failure_count(record_failures, mailoutbox):
    record_failures(2)
    record_success("forecast")
    record_failures(2)

    assert mailoutbox == []


def test_recovery_mails_once(record_failures, mailoutbox):
    record_failures(3)

    record_success("forecast")
    record_success("forecast")

    assert [mail.subject for mail in mailoutbox[1:]] == ["[Kazeyomi] 天気予報の取得が復旧しました"]


def test_a_second_outage_mails_again(record_failures, mailoutbox):
    record_failures(3)
    record_success("forecast")

    record_failures(3)

    assert len(mailoutbox) == 3


def test_only_active_staff_receive_the_mail(record_failures, mailoutbox, django_user_model):
    django_user_model.objects.create(username="a", email="a@example.com")
    django_user_model.objects.create(
        username="b", email="b@example.com", is_staff=True, is_active=False
    )

    record_failures(3)

    assert mailoutbox[0].to == ["admin@example.com"]


def test_an_undelivered_mail_is_retried(record_failures, mailoutbox, monkeypatch):
    def refuse_messages(backend, messages):
        raise SMTPException

    with monkeypatch.context() as patch:
        patch.setattr(EmailBackend, "send_messages", refuse_messages)
        record_failures(3)

    record_failures(1)

    assert len(mailoutbox) == 1


@pytest.mark.parametrize(
    "error",
    [
        SourceError("Invalid key configured-s3cret"),
        SourceError("GET https://user:s3cret@feed.test/s3cret?token=s3cret failed"),
        RuntimeError("password s3cret"),
    ],
)
def test_a_secret_is_neither_stored_nor_mailed(record_failures, mailoutbox, settings, error):
    settings.FORECAST_SOURCE_API_KEY = "configured-s3cret"

    record_failures(3, error=error)

    assert "s3cret" not in ComponentStatus.objects.get().last_error + mailoutbox[0].body


def test_a_database_error_leaves_the_callers_transaction_usable():
    record_failure("x" * 1000, SourceError("name exceeds the column"))

    assert ComponentStatus.objects.count() == 0


def test_a_repeated_success_writes_nothing(time_machine):
    time_machine.move_to("2027-01-10T00:00:00Z", tick=False)
    record_success("radar")
    time_machine.shift(timedelta(seconds=30))

    record_success("radar")

    assert ComponentStatus.objects.get().last_success_at.second == 0
