"""Finds the stations around a point."""

import math
from bisect import bisect_left, bisect_right
from collections.abc import Iterable
from operator import attrgetter, itemgetter

from common.geography import EARTH_RADIUS_KM, measure_distance_km
from sources.jma.amedas import StationReading


class StationIndex:
    """Readings sorted by latitude, so that a search measures only one band of them."""

    def __init__(self, readings: Iterable[StationReading]) -> None:
        self._readings = sorted(readings, key=attrgetter("lat"))

    def find_within(
        self, lat: float, lon: float, radius_km: float
    ) -> list[tuple[float, StationReading]]:
        """Return (distance in km, reading) pairs, nearest first."""
        radius_deg = math.degrees(radius_km / EARTH_RADIUS_KM)
        start = bisect_left(self._readings, lat - radius_deg, key=attrgetter("lat"))
        end = bisect_right(self._readings, lat + radius_deg, key=attrgetter("lat"))
        matches = [
            (distance_km, reading)
            for reading in self._readings[start:end]
            if (distance_km := measure_distance_km(lat, lon, reading.lat, reading.lon)) <= radius_km
        ]
        return sorted(matches, key=itemgetter(0))
