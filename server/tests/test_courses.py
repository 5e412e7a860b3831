import pytest

from harness.tracks import START_TIMESTAMP_MS, build_straight_route, generate_points
from tests.helpers import get_item_values, get_leaderboard, get_spot

HOUR_MS = 3_600_000
MAIN_HILL = build_straight_route(2000)
SECOND_HILL = build_straight_route(300, east_m=1000)


@pytest.fixture
def upload_route(stack, rider):
    """Uploads a ride of `route` and waits until the worker has assigned it."""

    def upload_and_wait(route, **options):
        run = rider.upload_run(generate_points(route, **options), spotName="Bormio")
        stack.wait_for_course_assignment()
        return run

    return upload_and_wait


def get_run_counts_by_length(client, run):
    courses = get_spot(client, run)["courses"]
    return sorted((round(course["lengthM"]), course["runCount"]) for course in courses)


def get_default_course_length_m(client, run):
    spot = get_spot(client, run)
    lengths_m = {course["id"]: round(course["lengthM"]) for course in spot["courses"]}
    return lengths_m[spot["defaultCourseId"]]


def test_runs_on_different_hills_of_one_town_are_on_different_courses(rider, upload_route):
    upload_route(SECOND_HILL)
    run = upload_route(MAIN_HILL)

    assert get_run_counts_by_length(rider, run) == [(300, 1), (2000, 1)]


def test_runs_that_start_30_m_apart_share_course(rider, upload_route):
    upload_route(MAIN_HILL)
    run = upload_route(build_straight_route(1970, start_m=30))

    assert get_run_counts_by_length(rider, run) == [(2000, 2)]


def test_course_ranks_by_course_time_where_moving_time_disagrees(rider, upload_route):
    faster_run = upload_route(MAIN_HILL, speed_mps=10)
    shorter_run = upload_route(build_straight_route(1970, start_m=30), speed_mps=9.9)
    course_id = get_spot(rider, faster_run)["defaultCourseId"]

    leaderboard = get_leaderboard(rider, faster_run, by="time", courseId=course_id)

    assert shorter_run["movingTimeS"] < faster_run["movingTimeS"]
    assert get_item_values(leaderboard, "run") == [faster_run, shorter_run]
    assert get_item_values(leaderboard, "value") == pytest.approx([190, 1900 / 9.9], abs=0.01)


@pytest.mark.parametrize(("length_m", "expected_count"), [(199, 0), (200, 1)])
def test_run_defines_course_from_200_m(rider, upload_route, length_m, expected_count):
    run = upload_route(build_straight_route(length_m))

    assert get_spot(rider, run)["courseCount"] == expected_count


def test_run_on_course_of_half_its_length_defines_no_course(rider, upload_route):
    upload_route(build_straight_route(1010))
    run = upload_route(MAIN_HILL)

    assert get_run_counts_by_length(rider, run) == [(1010, 2)]


def test_run_on_course_under_half_its_length_defines_course(rider, upload_route):
    upload_route(build_straight_route(990))
    run = upload_route(MAIN_HILL)

    assert get_run_counts_by_length(rider, run) == [(990, 2), (2000, 1)]


def test_earlier_run_is_timed_on_new_course(rider, upload_route):
    upload_route(MAIN_HILL)
    run = upload_route(build_straight_route(600, start_m=500, east_m=20))

    assert get_run_counts_by_length(rider, run) == [(600, 2), (2000, 1)]


def test_run_with_several_laps_defines_course_of_one_lap(stack, rider):
    points = generate_points()
    points += generate_points(start_timestamp_ms=START_TIMESTAMP_MS + HOUR_MS, segment=2)

    run = rider.upload_run(points)
    stack.wait_for_course_assignment()

    assert get_run_counts_by_length(rider, run) == [(500, 1)]


def test_course_has_vertical_drop_of_source_run(rider, upload_route):
    [course] = get_spot(rider, upload_route(MAIN_HILL))["courses"]

    assert course["verticalDropM"] == pytest.approx(160)


def test_default_course_is_that_of_own_latest_run(rider, upload_route):
    run = upload_route(SECOND_HILL, start_timestamp_ms=START_TIMESTAMP_MS + HOUR_MS)
    upload_route(MAIN_HILL)
    upload_route(MAIN_HILL)

    assert get_default_course_length_m(rider, run) == 300


def test_default_course_is_null_when_own_latest_run_has_none(rider, upload_route):
    upload_route(MAIN_HILL)
    run = upload_route(build_straight_route(100), start_timestamp_ms=START_TIMESTAMP_MS + HOUR_MS)

    assert get_spot(rider, run)["defaultCourseId"] is None


def test_default_course_is_most_ridden_without_own_run(other_rider, upload_route):
    upload_route(MAIN_HILL)
    upload_route(SECOND_HILL)
    run = upload_route(SECOND_HILL)

    assert get_default_course_length_m(other_rider, run) == 300
