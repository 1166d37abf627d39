import io

import pytest
from PIL import Image

from radar.geometry import TileCoordinate
from radar.images import encode_translucent_tile, enlarge_tile, read_intensity_class
from sources.jma.testing import create_tile_png, read_pixel


def create_translucent_tile(**options):
    return encode_translucent_tile(Image.open(io.BytesIO(create_tile_png(**options))))


def test_rain_keeps_its_colour_and_becomes_translucent():
    png = create_translucent_tile(intensity_class=3)

    assert read_pixel(png, 0, 0) == (33, 140, 255, 191)


def test_dry_pixels_stay_transparent():
    png = create_translucent_tile(intensity_class=3, box=(0, 0, 1, 1))

    assert read_pixel(png, 1, 1)[3] == 0


@pytest.mark.parametrize("intensity_class", range(9))
def test_rgba_tile_gives_the_same_classes_as_a_palette_tile(intensity_class):
    content = create_tile_png(intensity_class=intensity_class, box=(0, 0, 1, 1))

    png = encode_translucent_tile(Image.open(io.BytesIO(content)).convert("RGBA"))

    assert read_intensity_class(png, 0, 0) == intensity_class


def test_colour_outside_the_legend_is_unknown_and_not_dry():
    png = encode_translucent_tile(Image.new("RGBA", (256, 256), (0, 200, 0, 255)))

    assert read_intensity_class(png, 0, 0) is None


def test_enlarging_by_one_zoom_takes_the_matching_quarter():
    north_east_rain = create_translucent_tile(intensity_class=5, box=(128, 0, 256, 128))

    classes = [
        read_intensity_class(enlarge_tile(north_east_rain, 8, TileCoordinate(9, x, y)), 0, 255)
        for x, y in [(454, 200), (455, 200), (454, 201), (455, 201)]
    ]

    assert classes == [0, 5, 0, 0]


def test_enlarging_adds_no_colour_outside_the_legend():
    ancestor = create_translucent_tile(intensity_class=5, box=(3, 3, 9, 9))

    png = enlarge_tile(ancestor, 10, TileCoordinate(13, 0, 0))

    assert len(Image.open(io.BytesIO(png)).convert("RGBA").getcolors()) == 2


def test_tile_smaller_than_a_source_pixel_takes_the_pixel_that_contains_it():
    ancestor = create_translucent_tile(intensity_class=2, box=(255, 0, 256, 1))

    png = enlarge_tile(ancestor, 10, TileCoordinate(20, 1023, 3))

    assert read_intensity_class(png, 128, 128) == 2
