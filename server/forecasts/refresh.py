"""Reads the source and stores both forecast sets of each target."""

import logging
from collections.abc import Sequence
from datetime import datetime
from typing import Any

from django.core.cache import cache
from django.utils import timezone

from common.backoff import apply_backoff
from common.responses import render_json
from forecasts.aggregation import AGGREGATED_STEP_HOURS
from forecasts.mapping import build_extended_steps, build_short_steps
from forecasts.models import ForecastModel, ForecastSet
from forecasts.serializers import ForecastSetSerializer
from forecasts.targets import Target
from operations.services import record_source_errors, record_success
from sources.errors import SourceError, SourceFormatError
from sources.open_meteo import HourlySeries, WeatherModel, fetch_hourly_series, fetch_run_time

logger = logging.getLogger(__name__)

SOURCE_NAME = "forecast"
FAILURE_BACKOFF_SECONDS = 10
RUN_TIME_CACHE_SECONDS = 60

RunTimes = dict[WeatherModel, datetime | None]


def refresh_forecasts(targets: Sequence[Target]) -> None:
    """Refresh `targets`, whose locks the caller holds. A SourceError keeps the stored sets."""
    with (
        apply_backoff(SOURCE_NAME, failure_backoff_seconds=FAILURE_BACKOFF_SECONDS),
        record_source_errors(SOURCE_NAME),
    ):
        forecast_sets = _fetch_forecast_sets(targets)
    ForecastSet.objects.bulk_create(
        forecast_sets,
        update_conflicts=True,
        unique_fields=["target_type", "target_id", "model"],
        # Updating requested_at would make the refresh job its own demand.
        update_fields=["lat", "lon", "fetched_at", "gzipped_body", "etag"],
    )
    record_success(SOURCE_NAME)


def _fetch_forecast_sets(targets: Sequence[Target]) -> list[ForecastSet]:
    now = timezone.now().replace(microsecond=0)
    positions = [target.position for target in targets]
    msm_series = fetch_hourly_series(WeatherModel.MSM, positions)
    ifs_series = fetch_hourly_series(WeatherModel.IFS, positions)
    run_times = {model: _get_run_time(model) for model in WeatherModel}
    forecast_sets = [
        forecast_set
        for target, msm, ifs in zip(targets, msm_series, ifs_series, strict=True)
        for forecast_set in _build_forecast_sets(target, msm, ifs, run_times, now)
    ]
    if not forecast_sets:
        raise SourceFormatError("The reply holds no forecast values")
    return forecast_sets


def _get_run_time(model: WeatherModel) -> datetime | None:
    def fetch_optional_run_time() -> datetime | None:
        try:
            return fetch_run_time(model)
        except SourceError as error:
            logger.warning("The run time of %s is unknown: %s", model, error)
            return None

    return cache.get_or_set(f"run-time:{model}", fetch_optional_run_time, RUN_TIME_CACHE_SECONDS)


def _build_forecast_sets(
    target: Target, msm: HourlySeries, ifs: HourlySeries, run_times: RunTimes, now: datetime
) -> list[ForecastSet]:
    """Return the short and the extended set, or neither if one of them has no future step."""
    short_steps, fallback_start_time = build_short_steps(msm, ifs, now)
    extended_steps = build_extended_steps(ifs, now)
    if not all(steps and steps[-1].time > now for steps in (short_steps, extended_steps)):
        return []
    has_msm_values = any(values.temperature_2m is not None for values in msm.values())
    short_set = _render_forecast_set(
        target,
        ForecastModel.SHORT,
        now,
        step_hours=1,
        issued_at=run_times[WeatherModel.MSM if has_msm_values else WeatherModel.IFS],
        fallback_model_start_time=fallback_start_time,
        steps=short_steps,
    )
    extended_set = _render_forecast_set(
        target,
        ForecastModel.EXTENDED,
        now,
        step_hours=AGGREGATED_STEP_HOURS,
        issued_at=run_times[WeatherModel.IFS],
        fallback_model_start_time=None,
        steps=extended_steps,
    )
    return [short_set, extended_set]


def _render_forecast_set(
    target: Target, model: ForecastModel, now: datetime, **body_fields: Any
) -> ForecastSet:
    fields = {"target_type": target.type, "target_id": target.id, "model": model, "fetched_at": now}
    rendered = render_json(ForecastSetSerializer(fields | body_fields).data)
    return ForecastSet(
        **fields,
        lat=target.position.lat,
        lon=target.position.lon,
        requested_at=now,
        gzipped_body=rendered.gzipped_body,
        etag=rendered.etag,
    )
