import random
from datetime import datetime, timedelta

from common.responses import render_json
from forecasts.serializers import ForecastStepSerializer
from forecasts.steps import JAPAN_TIME, ForecastStep, Symbol

MIDNIGHT = datetime(2027, 1, 16, tzinfo=JAPAN_TIME)
MAX_STEP_COUNT = 15 * 8
ENVELOPE_BYTES = 200


def create_random_step(generator, index):
    def draw_tenths(minimum, maximum):
        return round(generator.uniform(minimum, maximum), 1)

    return ForecastStep(
        time=MIDNIGHT + timedelta(hours=3 * index),
        symbol=generator.choice(list(Symbol)),
        temp_c=draw_tenths(-10, 35),
        precip_mm=draw_tenths(0, 50),
        precip_prob=generator.randrange(101),
        wind_ms=draw_tenths(0, 25),
        wind_from_deg=generator.randrange(360),
        gust_ms=draw_tenths(0, 40),
        apparent_temp_c=draw_tenths(-15, 40),
        humidity_percent=generator.randrange(101),
        wbgt_c=draw_tenths(-10, 35),
    )


def test_longest_set_of_random_weather_fits_in_4_kb_gzipped():
    generator = random.Random(1)
    steps = [create_random_step(generator, index) for index in range(MAX_STEP_COUNT)]

    rendered = render_json(ForecastStepSerializer(steps, many=True).data)

    assert len(rendered.gzipped_body) + ENVELOPE_BYTES <= 4096
