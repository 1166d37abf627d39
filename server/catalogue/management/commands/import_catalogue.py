import json
from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser
from django.db import IntegrityError
from rest_framework.exceptions import ValidationError

from catalogue.transfer import CatalogueConflictError, import_catalogue
from common.errors import format_error_detail


class Command(BaseCommand):
    help = "Load a catalogue file into the database. Records that the file lacks are kept."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("path", type=Path)
        parser.add_argument(
            "--overwrite", action="store_true", help="replace existing records, edits included"
        )

    def handle(self, *args: Any, path: Path, overwrite: bool, **options: Any) -> None:
        try:
            data = json.loads(path.read_bytes())
        except (OSError, ValueError) as error:
            raise CommandError(f"Cannot read {path} as JSON: {error}") from error
        try:
            import_catalogue(data, overwrite=overwrite)
        except ValidationError as error:
            raise CommandError(f"{path} is invalid: {format_error_detail(error.detail)}") from error
        except IntegrityError as error:
            raise CommandError(f"{path} conflicts with a stored record: {error}") from error
        except CatalogueConflictError as error:
            raise CommandError(f"{error} Pass --overwrite to replace its records.") from error
        self.stdout.write(
            f"Imported {len(data['courses'])} courses"
            f" and {len(data['municipalities'])} municipalities."
        )
