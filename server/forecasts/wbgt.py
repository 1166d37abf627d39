def estimate_wbgt(
    temp_c: float | None,
    humidity_percent: float | None,
    radiation_kw_m2: float | None,
    wind_ms: float | None,
) -> float | None:
    """Estimate the WBGT in °C as the Ministry of the Environment does (Ono and Tonouchi, 2014)."""
    if temp_c is None or humidity_percent is None or radiation_kw_m2 is None or wind_ms is None:
        return None
    return (
        0.735 * temp_c
        + 0.0374 * humidity_percent
        + 0.00292 * temp_c * humidity_percent
        + 7.619 * radiation_kw_m2
        - 4.557 * radiation_kw_m2 * radiation_kw_m2
        - 0.0572 * wind_ms
        - 4.064
    )
