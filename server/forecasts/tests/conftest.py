from datetime import datetime

import pytest

from forecasts.steps import JAPAN_TIME
from forecasts.tests.fake_source import FakeForecastSource


@pytest.fixture
def clock(time_machine):
    time_machine.move_to(datetime(2027, 1, 16, 8, 12, tzinfo=JAPAN_TIME), tick=False)
    return time_machine


@pytest.fixture
def source(http_mock, clock):
    return FakeForecastSource(http_mock)


@pytest.fixture
def get_forecast(client, source, course):
    def get(headers=None, **query):
        defaults = {"type": "course", "id": course.id, "model": "short"}
        return client.get("/forecast", defaults | query, headers=headers)

    return get
