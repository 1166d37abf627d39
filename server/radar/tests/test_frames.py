from datetime import UTC, datetime, timedelta

from radar.frames import select_frames
from sources.jma.radar import FrameList, parse_layers
from sources.jma.testing import create_frame_rows

NOW = datetime(2027, 1, 16, 0, 15, tzinfo=UTC)


def create_lists(now=NOW):
    return {
        frame_list: parse_layers(create_frame_rows(frame_list, now), frame_list.product)
        for frame_list in FrameList
    }


def get_offsets_in_minutes(frames, now=NOW):
    return [(frame.rain.valid_time - now) // timedelta(minutes=1) for frame in frames]


def find_frame(frames, offset_minutes):
    return frames[get_offsets_in_minutes(frames).index(offset_minutes)]


def test_lists_five_minute_frames_then_hourly_ones_through_the_first_past_six_hours():
    frames = select_frames(create_lists())

    assert get_offsets_in_minutes(frames) == [*range(-180, 61, 5), 105, 165, 225, 285, 345, 405]


def test_ends_at_a_frame_that_is_exactly_six_hours_ahead():
    now = NOW.replace(minute=0)

    frames = select_frames(create_lists(now))

    assert get_offsets_in_minutes(frames, now)[-7:] == [55, 60, 120, 180, 240, 300, 360]


def test_labels_each_frame_with_its_kind_and_measure():
    frames = select_frames(create_lists())

    assert [(frame.kind, frame.measure) for frame in frames] == (
        [("observed", "intensity")] * 37
        + [("forecast", "intensity")] * 12
        + [("forecast", "hourly_total")] * 6
    )


def test_observation_replaces_the_forecast_for_the_same_time():
    lists = create_lists()
    lists[FrameList.NOWCAST] = create_lists(NOW - timedelta(minutes=5))[FrameList.NOWCAST]

    frames = select_frames(lists)

    assert [frame.kind for frame in frames if frame.rain.valid_time == NOW] == ["observed"]


def test_leaves_out_a_nowcast_run_that_stopped_updating():
    lists = create_lists()
    lists[FrameList.NOWCAST] = create_lists(NOW - timedelta(minutes=35))[FrameList.NOWCAST]

    frames = select_frames(lists)

    assert get_offsets_in_minutes(frames)[36:39] == [0, 45, 105]


def test_hourly_analysis_is_not_listed_as_a_forecast():
    now = NOW - timedelta(minutes=10)
    lists = create_lists(now)
    lists[FrameList.HOURLY] = create_lists()[FrameList.HOURLY]
    del lists[FrameList.NOWCAST]

    frames = select_frames(lists)

    assert get_offsets_in_minutes(frames, now)[36:38] == [0, 55]


def test_five_minute_frame_takes_the_lightning_step_in_progress():
    frame = find_frame(select_frames(create_lists()), 0)

    assert frame.lightning.valid_time == NOW - timedelta(minutes=5)


def test_hourly_frame_has_no_lightning():
    assert find_frame(select_frames(create_lists()), 105).lightning is None


def test_lightning_forecast_that_stopped_updating_is_left_out():
    lists = create_lists()
    lists[FrameList.LIGHTNING] = create_lists(NOW - timedelta(minutes=40))[FrameList.LIGHTNING]

    assert find_frame(select_frames(lists), 0).lightning is None
