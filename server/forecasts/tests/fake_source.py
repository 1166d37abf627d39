import time
from datetime import datetime
from urllib.parse import parse_qsl

import httpx

from forecasts.steps import JAPAN_TIME

DEFAULT_VALUES = {
    "weather_code": 0,
    "temperature_2m": 10.0,
    "precipitation": 0.0,
    "wind_speed_10m": 2.0,
    "wind_direction_10m": 180,
    "relative_humidity_2m": 60,
    "apparent_temperature": 8.0,
    "shortwave_radiation": 0.0,
    "precipitation_probability": 0,
    "wind_gusts_10m": 4.0,
}
RUN_TIMES = {"jma_msm": "2027-01-16T03:00+09:00", "ecmwf_ifs": "2027-01-15T21:00+09:00"}


class FakeForecastSource:
    """Answers the Open-Meteo protocol with constant weather. The temperature is the latitude."""

    def __init__(self, router):
        self.requests = []
        self.hour_counts = {"jma_msm": 72, "ecmwf_ifs": 16 * 24}
        self.null_latitudes = set()
        self.delay_seconds = 0
        self.forecast_route = router.route(host="forecast.test", path="/v1/forecast")
        self.run_time_route = router.get(
            host="forecast.test", path__regex=r"^/data/(?P<model>\w+)/static/meta.json$"
        )
        self.run_time_route.mock(side_effect=self._answer_run_time)
        self.recover()

    @property
    def refresh_count(self):
        return sum(request["models"] == "jma_msm" for request in self.requests)

    def recover(self):
        self.forecast_route.mock(side_effect=self._answer_forecast)

    def fail(self, failure):
        """Answer forecast requests with `failure`, an httpx.Response or an exception."""
        if isinstance(failure, Exception):
            self.forecast_route.mock(side_effect=failure)
        else:
            self.forecast_route.mock(return_value=failure)

    def _answer_run_time(self, request, model):
        run_timestamp = int(datetime.fromisoformat(RUN_TIMES[model]).timestamp())
        return httpx.Response(200, json={"last_run_initialisation_time": run_timestamp})

    def _answer_forecast(self, request):
        parameters = dict(parse_qsl((request.content or request.url.query).decode()))
        self.requests.append(parameters)
        time.sleep(self.delay_seconds)
        latitudes = map(float, parameters["latitude"].split(","))
        locations = [self._create_location(parameters, latitude) for latitude in latitudes]
        return httpx.Response(200, json=locations if len(locations) > 1 else locations[0])

    def _create_location(self, parameters, latitude):
        midnight = datetime.now(JAPAN_TIME).replace(hour=0, minute=0, second=0, microsecond=0)
        hours = range(int(parameters["forecast_days"]) * 24)
        hour_count = (
            0 if latitude in self.null_latitudes else self.hour_counts[parameters["models"]]
        )
        values = DEFAULT_VALUES | {"temperature_2m": latitude}
        columns = {
            name: [values[name] if hour < hour_count else None for hour in hours]
            for name in parameters["hourly"].split(",")
        }
        return {
            "hourly_units": {"time": "unixtime", "wind_speed_10m": "m/s"},
            "hourly": {
                "time": [int(midnight.timestamp()) + hour * 3600 for hour in hours],
                **columns,
            },
        }
