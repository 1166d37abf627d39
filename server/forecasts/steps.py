from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from zoneinfo import ZoneInfo

JAPAN_TIME = ZoneInfo("Asia/Tokyo")


class Symbol(StrEnum):
    """In ascending order of severity."""

    CLEAR = "clear"
    PARTLY_CLOUDY = "partly_cloudy"
    CLOUDY = "cloudy"
    FOG = "fog"
    LIGHT_RAIN = "light_rain"
    RAIN = "rain"
    HEAVY_RAIN = "heavy_rain"
    SNOW = "snow"
    THUNDERSTORM = "thunderstorm"


SEVERITY_BY_SYMBOL = {symbol: severity for severity, symbol in enumerate(Symbol)}


@dataclass(slots=True)
class ForecastStep:
    """The weather from `time`, which is in Japan time, for one or three hours."""

    time: datetime
    symbol: Symbol
    temp_c: float
    precip_mm: float
    precip_prob: int | None
    wind_ms: float
    wind_from_deg: int
    gust_ms: float | None
    apparent_temp_c: float | None
    humidity_percent: int | None
    wbgt_c: float | None


def get_most_severe_symbol(*symbols: Symbol) -> Symbol:
    return max(symbols, key=SEVERITY_BY_SYMBOL.__getitem__)
