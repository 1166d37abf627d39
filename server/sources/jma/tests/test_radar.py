import io

import pytest
from PIL import Image

from sources.errors import SourceFormatError
from sources.jma.radar import HOURLY_RAIN_TOTAL, TileLayer, fetch_tile, parse_layers, parse_tile
from sources.jma.testing import create_tile_png


def create_row(basetime="20270116000000", validtime="20270116030000", **fields):
    defaults = {"member": "none", "elements": ["rasrf"]}
    return {"basetime": basetime, "validtime": validtime, **defaults, **fields}


def test_layers_are_sorted_by_valid_time():
    rows = [create_row(validtime="20270116050000"), create_row(validtime="20270116040000")]

    layers = parse_layers(rows, HOURLY_RAIN_TOTAL)

    assert [layer.valid_time.hour for layer in layers] == [4, 5]


def test_newest_run_is_kept_for_each_valid_time():
    rows = [create_row("20270116010000", member="immed"), create_row("20270116000000")]

    layers = parse_layers(rows, HOURLY_RAIN_TOTAL)

    assert [layer.id for layer in layers] == ["rasrf-20270116010000-immed-20270116030000"]


def test_newer_row_without_rain_tiles_is_ignored():
    rows = [create_row("20270116010000", elements=["sjfcstmap"]), create_row("20270116000000")]

    [layer] = parse_layers(rows, HOURLY_RAIN_TOTAL)

    assert layer.base_time.hour == 0


@pytest.mark.parametrize(
    "rows", [None, [], [{}], [create_row("soon")], [create_row(member="../amedas")]], ids=str
)
def test_malformed_or_empty_list_is_a_source_failure(rows):
    with pytest.raises(SourceFormatError):
        parse_layers(rows, HOURLY_RAIN_TOTAL)


def test_tile_is_requested_with_the_member_of_its_row(jma):
    fetch_tile(TileLayer.parse_id("rasrf-20270116000000-immed-20270116030000"), 8, 227, 100)

    assert jma.requested_paths == [
        "jmatile/data/rasrf/20270116000000/immed/20270116030000/surf/rasrf/8/227/100.png"
    ]


@pytest.mark.parametrize(
    "content", [b"", b"<html>", create_tile_png(3)[:-40]], ids=["empty", "html", "truncated"]
)
def test_undecodable_tile_is_a_source_failure(content):
    with pytest.raises(SourceFormatError):
        parse_tile(content)


def test_tile_of_another_size_is_a_source_failure():
    buffer = io.BytesIO()
    Image.new("RGBA", (1, 1)).save(buffer, "PNG")

    with pytest.raises(SourceFormatError, match="256 px"):
        parse_tile(buffer.getvalue())
