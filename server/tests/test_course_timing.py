import pytest

from app.courses.timing import CourseTimer
from harness.tracks import build_straight_route, build_switchback_route, generate_points
from tests.helpers import build_track

STRAIGHT_ROUTE = build_straight_route(1000)
SWITCHBACK_ROUTE = build_switchback_route(leg_count=8, leg_length_m=120, leg_spacing_m=13)
SWITCHBACK_TIME_S = (8 * 120 + 7 * 13 - 2 * 50) / 10


def compute_time_s(points, course_route=STRAIGHT_ROUTE, **course_options):
    course_track = build_track(generate_points(course_route, speed_mps=1, **course_options))
    return CourseTimer(course_track.positions).compute_time_s(build_track(points))


def build_detour_route(detour_length_m):
    return [
        (0, 0),
        (-300, 0),
        (-310, 40),
        (-310 - detour_length_m, 40),
        (-320 - detour_length_m, 0),
        (-1000, 0),
    ]


@pytest.mark.parametrize(("length_m", "timed_length_m"), [(300, 240), (1000, 900)])
def test_gates_are_inset_by_10_percent_up_to_50_m(length_m, timed_length_m):
    route = build_straight_route(length_m)

    assert compute_time_s(generate_points(route), route) == pytest.approx(timed_length_m / 10)


def test_crossings_are_interpolated_between_fixes():
    points = generate_points(STRAIGHT_ROUTE, speed_mps=17)

    assert compute_time_s(points) == pytest.approx(900 / 17, abs=0.002)


def test_course_time_includes_stops():
    points = generate_points(build_straight_route(500))
    resume_timestamp_ms = points[-1]["t"] + 60_000
    second_half = build_straight_route(500, start_m=500)
    points += generate_points(second_half, start_timestamp_ms=resume_timestamp_ms, segment=2)

    assert compute_time_s(points) == pytest.approx(90 + 60)


def test_fastest_lap_counts():
    points = []
    for index, speed_mps in enumerate([10, 20, 15], start=1):
        points += generate_points(
            STRAIGHT_ROUTE, speed_mps, start_timestamp_ms=index * 1_000_000, segment=index
        )

    assert compute_time_s(points) == pytest.approx(45)


@pytest.mark.parametrize(
    "route",
    [build_straight_route(1000, east_m=29), build_detour_route(150)],
    ids=["29 m beside line", "detour under 20%"],
)
def test_run_is_on_course(route):
    assert compute_time_s(generate_points(route)) is not None


@pytest.mark.parametrize(
    "route",
    [
        pytest.param(STRAIGHT_ROUTE[::-1], id="opposite direction"),
        pytest.param(build_straight_route(940, start_m=60), id="starts after start gate"),
        pytest.param(build_straight_route(940), id="ends before finish gate"),
        pytest.param(build_straight_route(1000, east_m=31), id="31 m beside line"),
        pytest.param(build_detour_route(220), id="detour over 20%"),
    ],
)
def test_run_is_not_on_course(route):
    assert compute_time_s(generate_points(route)) is None


@pytest.mark.parametrize("seed", range(5))
def test_switchback_is_timed_on_legs_that_hold_gates(seed):
    points = generate_points(SWITCHBACK_ROUTE, noise_m=3, seed=seed)

    assert compute_time_s(points, SWITCHBACK_ROUTE) == pytest.approx(SWITCHBACK_TIME_S, abs=1.5)


def test_shortcut_across_switchbacks_is_not_on_course():
    shortcut = [(0, 0), (0, 70), (-91, 70), (-91, 0)]

    assert compute_time_s(generate_points(shortcut), SWITCHBACK_ROUTE) is None


def test_course_across_antimeridian_is_timed():
    route, origin = [(0, 0), (0, 1000)], (-16.8, 179.995)

    points = generate_points(route, origin=origin)

    assert compute_time_s(points, route, origin=origin) == pytest.approx(90)
