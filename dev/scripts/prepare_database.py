"""Creates and migrates the database at DATABASE_URL, and seeds it when it is empty."""

import argparse
import os
import runpy
import sys
from pathlib import Path

import django
import psycopg
from django.apps import apps
from django.core.management import call_command
from django.db import connection, transaction
from psycopg import sql

ROOT_DIRECTORY = Path(__file__).resolve().parents[2]
CONNECT_TIMEOUT_SECONDS = 5


def connect_to_maintenance_database() -> psycopg.Connection:
    parameters = connection.get_connection_params()
    parameters.update(dbname="postgres", connect_timeout=CONNECT_TIMEOUT_SECONDS)
    return psycopg.connect(**parameters, autocommit=True)


def create_database(name: str) -> None:
    with connect_to_maintenance_database() as maintenance:
        if not maintenance.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount:
            maintenance.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))
            print(f"Created the database {name}.")


def drop_test_database(name: str) -> None:
    if not name.startswith("test_"):
        sys.exit(f"Only a database whose name starts with test_ can be dropped, got {name}.")
    with connect_to_maintenance_database() as maintenance:
        statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
        maintenance.execute(statement.format(sql.Identifier(name)))


def is_database_empty() -> bool:
    model_names = ["auth.User", "catalogue.Course", "catalogue.Municipality"]
    return not any(apps.get_model(name).objects.exists() for name in model_names)


@transaction.atomic
def seed_database() -> None:
    call_command("import_catalogue", str(ROOT_DIRECTORY / "assets/catalogue.json"))
    runpy.run_path(str(ROOT_DIRECTORY / "dev/seed/seed.py"), run_name="__main__")


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--drop", action="store_true", help="drop a test database instead")
    arguments = parser.parse_args()

    sys.path.insert(0, str(ROOT_DIRECTORY / "server"))
    os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")
    django.setup()

    name = connection.settings_dict["NAME"]
    try:
        if arguments.drop:
            drop_test_database(name)
            return
        create_database(name)
    except psycopg.Error as error:
        cause = str(error).splitlines()[0]
        sys.exit(f"Start PostgreSQL, or set DATABASE_URL to a role that can create {name}: {cause}")

    call_command("migrate", verbosity=0)
    if is_database_empty():
        seed_database()


if __name__ == "__main__":
    main()
