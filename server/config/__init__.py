import django_stubs_ext

from config.celery import app as celery_app

# Makes generic annotations such as ModelAdmin[Course] valid at run time.
django_stubs_ext.monkeypatch()

__all__ = ["celery_app"]
