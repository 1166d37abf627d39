import pytest
from django.core.management import CommandError, call_command


def test_missing_directory_is_an_error(tmp_path):
    with pytest.raises(CommandError, match="must be an existing directory"):
        call_command("check_source_contracts", tmp_path / "missing")


def test_directory_without_recordings_fails_the_check(tmp_path):
    with pytest.raises(CommandError, match="open_meteo contract is broken"):
        call_command("check_source_contracts", tmp_path)
