from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from sources.contracts import jma, open_meteo, overpass
from sources.errors import SourceError

CHECKS = {
    "open_meteo": open_meteo.check_recordings,
    "jma": jma.check_recordings,
    "overpass": overpass.check_recordings,
}


class Command(BaseCommand):
    help = "Check the source clients against a directory of recorded replies."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("directory", type=Path)

    def handle(self, *args: Any, directory: Path, **options: Any) -> None:
        if not directory.is_dir():
            raise CommandError(f"directory must be an existing directory, got {directory}")
        for source_name, check_recordings in CHECKS.items():
            try:
                check_recordings(directory)
            except (AssertionError, OSError, SourceError) as error:
                raise CommandError(f"The {source_name} contract is broken: {error}") from error
            self.stdout.write(f"{source_name}: the recordings match")
