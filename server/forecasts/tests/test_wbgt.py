import pytest

from forecasts.wbgt import estimate_wbgt


@pytest.mark.parametrize(
    ("inputs", "expected_wbgt_c"), [((30, 60, 0.8, 2), 28.55), ((25, 70, 0, 1), 21.98)]
)
def test_matches_the_reference_values(inputs, expected_wbgt_c):
    assert estimate_wbgt(*inputs) == pytest.approx(expected_wbgt_c, abs=0.005)


@pytest.mark.parametrize("missing_index", range(4))
def test_missing_input_gives_none(missing_index):
    inputs = [30, 60, 0.8, 2]
    inputs[missing_index] = None

    assert estimate_wbgt(*inputs) is None
