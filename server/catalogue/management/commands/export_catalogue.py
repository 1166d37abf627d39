from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from catalogue.transfer import format_catalogue, serialize_catalogue


class Command(BaseCommand):
    help = "Write the published catalogue to a file, in the form that the app bundles."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("path", type=Path)

    def handle(self, *args: Any, path: Path, **options: Any) -> None:
        catalogue = serialize_catalogue()
        if not catalogue["prefectures"]:
            raise CommandError(f"The database holds no catalogue, so {path} was not written.")
        try:
            path.write_text(format_catalogue(catalogue), encoding="utf-8")
        except OSError as error:
            raise CommandError(f"Cannot write {path}: {error}") from error
        self.stdout.write(f"Exported version {catalogue['version']} to {path}.")
