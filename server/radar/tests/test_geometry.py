import pytest

from radar.geometry import TileCoordinate, is_tile_covered, locate_pixel


def test_tokyo_lies_in_its_known_tile():
    assert locate_pixel(35.6917, 139.75, 10).tile == TileCoordinate(10, 909, 403)


def test_pixel_is_counted_from_the_north_west_corner_of_its_tile():
    # 45 N lies at 0.35972 of the world's height, and 135 E at 0.875 of its width.
    assert locate_pixel(45, 135, 2) == (TileCoordinate(2, 3, 1), 128, 112)


@pytest.mark.parametrize(("lat", "lon"), [(45.52, 141.94), (24.45, 122.93), (27.09, 142.19)])
def test_outermost_inhabited_islands_are_covered(lat, lon):
    assert is_tile_covered(locate_pixel(lat, lon, 10).tile)


def test_london_is_not_covered():
    assert not is_tile_covered(locate_pixel(51.5, 0, 10).tile)
