from django.apps import AppConfig


class OperationsConfig(AppConfig):
    name = "operations"
    verbose_name = "運用"

    def ready(self) -> None:
        import operations.signals  # noqa: F401
