import os
import subprocess
import sys

import pytest
from django.conf import settings

from config import celery_app
from config.settings.environment import BASE_DIR

REQUIRED_VARIABLES = {
    "DJANGO_SECRET_KEY": "0123456789abcdef" * 4,
    "DJANGO_ALLOWED_HOSTS": "api.test",
    "TRUSTED_PROXY_COUNT": "1",
    "DATABASE_URL": "postgres://database.test/kazeyomi",
    "REDIS_URL": "redis://redis.test",
    "FORECAST_SOURCE_URL": "http://forecast.test",
    "JMA_SOURCE_URL": "http://jma.test",
}


def run_in_production(*arguments, **variables):
    # Empty values stand for unset ones, and keep a developer's .env from filling them in.
    production = {"DJANGO_SETTINGS_MODULE": "config.settings", "DJANGO_DEBUG": ""}
    return subprocess.run(
        [sys.executable, *arguments],
        cwd=BASE_DIR,
        env=os.environ | production | REQUIRED_VARIABLES | variables,
        capture_output=True,
        text=True,
    )


def test_deploy_check_is_clean():
    result = run_in_production("manage.py", "check", "--deploy", "--fail-level", "WARNING")

    assert result.returncode == 0, result.stderr


@pytest.mark.parametrize("name", REQUIRED_VARIABLES)
def test_production_refuses_to_start_without(name):
    result = run_in_production("-c", "import config.wsgi", **{name: ""})

    assert f"{name} is required in production" in result.stderr


def test_production_has_no_cors():
    result = run_in_production("-c", "from config import settings; print(settings.MIDDLEWARE)")

    assert "SecurityMiddleware" in result.stdout
    assert "Cors" not in result.stdout


@pytest.mark.parametrize("task_name", settings.CELERY_BEAT_SCHEDULE)
def test_scheduled_task_exists(task_name):
    celery_app.autodiscover_tasks(force=True)

    assert task_name in celery_app.tasks


def test_catalogue_refresh_has_no_expiry_for_its_retries_to_inherit():
    entry = settings.CELERY_BEAT_SCHEDULE["catalogue.tasks.refresh_catalogue"]

    assert "expires" not in entry.get("options", {})
