from uuid import uuid4

import pytest

from harness.tracks import START_TIMESTAMP_MS, generate_points
from tests.helpers import get_error, get_item_values, get_leaderboard, get_spot


@pytest.fixture
def spot_run(stack, rider, other_rider):
    """One of five runs of the same 500 m line. `rider` follows `other_rider`."""
    third_rider = stack.sign_in("Rider Three")
    rider.post(f"/follows/{other_rider.uid}")
    rider.upload_run(generate_points(speed_mps=5), sport="ski")
    third_rider.upload_run(generate_points(speed_mps=25))
    other_rider.upload_run(generate_points(speed_mps=10))
    third_rider.upload_run(generate_points(speed_mps=20), sport="ski")
    return rider.upload_run(generate_points(speed_mps=8))


@pytest.fixture(params=["speed", "time", "course_time"])
def get_ranking(request, stack, rider, spot_run):
    """Reads each kind of leaderboard, all of which put these runs in the same order."""
    parameters = {"by": request.param}
    if request.param == "course_time":
        stack.wait_for_course_assignment()
        parameters = {"by": "time", "courseId": get_spot(rider, spot_run)["defaultCourseId"]}
    return lambda **filters: get_leaderboard(rider, spot_run, **parameters, **filters)


def get_rank_and_speed(entry):
    return entry["rank"], entry["run"]["maxSpeedMps"]


FILTER_CASES = {
    "none": ({}, [25, 20, 10, 8, 5], (4, 8)),
    "sport": ({"sport": "ski"}, [20, 5], (2, 5)),
    "friends": ({"friends": True}, [10, 8, 5], (2, 8)),
    "best_per_rider": ({"bestPerRider": True}, [25, 10, 8], (3, 8)),
    "best_per_rider_in_sport": ({"bestPerRider": True, "sport": "ski"}, [20, 5], (2, 5)),
}


@pytest.mark.parametrize(
    ("filters", "expected_speeds", "expected_own_entry"), FILTER_CASES.values(), ids=FILTER_CASES
)
def test_ranks_follow_filters(get_ranking, filters, expected_speeds, expected_own_entry):
    leaderboard = get_ranking(**filters)

    entries = [get_rank_and_speed(entry) for entry in leaderboard["items"]]
    assert entries == list(enumerate(expected_speeds, start=1))
    assert get_rank_and_speed(leaderboard["ownEntry"]) == expected_own_entry


@pytest.mark.parametrize(
    ("metric", "expected"), [("speed", [25, 20, 10, 8, 5]), ("time", [20, 25, 50, 62.5, 100])]
)
def test_entry_value_is_ranked_metric(rider, spot_run, metric, expected):
    assert get_item_values(get_leaderboard(rider, spot_run, by=metric), "value") == expected


def test_later_page_continues_ranks(rider, spot_run):
    page = get_leaderboard(rider, spot_run, offset=2, limit=2)

    assert (get_item_values(page, "rank"), page["nextOffset"]) == ([3, 4], 4)


@pytest.mark.parametrize("offset", [0, 2])
def test_record_value_is_on_every_page(rider, spot_run, offset):
    assert get_leaderboard(rider, spot_run, offset=offset)["recordValue"] == 25


def test_own_entry_is_returned_when_outside_page(rider, spot_run):
    own_entry = get_leaderboard(rider, spot_run, limit=1)["ownEntry"]

    assert own_entry == {"rank": 4, "value": 8, "run": spot_run}


def test_empty_leaderboard_has_no_record_or_own_entry(rider):
    leaderboard = get_leaderboard(rider, rider.upload_run(), sport="snowboard")

    assert leaderboard == {"items": [], "nextOffset": None, "recordValue": None, "ownEntry": None}


@pytest.mark.parametrize("metric", ["speed", "time"])
def test_tie_goes_to_earlier_run(rider, other_rider, metric):
    later_run = rider.upload_run(generate_points(start_timestamp_ms=START_TIMESTAMP_MS + 1000))
    earlier_run = other_rider.upload_run(generate_points(start_timestamp_ms=START_TIMESTAMP_MS))

    leaderboard = get_leaderboard(rider, later_run, by=metric)

    assert get_item_values(leaderboard, "run") == [earlier_run, later_run]
    assert leaderboard["ownEntry"]["rank"] == 2


def test_leaderboard_omits_runs_of_other_spots(rider):
    run = rider.upload_run()
    rider.upload_run(spotName="Second spot")

    assert get_item_values(get_leaderboard(rider, run), "run") == [run]


def test_unknown_spot_returns_404(rider):
    assert get_error(rider.get(f"/spots/{uuid4()}/leaderboard")) == (404, "not_found")


def test_unknown_course_returns_404(rider):
    spot_id = rider.upload_run()["spotId"]

    response = rider.get(f"/spots/{spot_id}/leaderboard?by=time&courseId={uuid4()}")

    assert get_error(response) == (404, "not_found")


def test_course_of_another_spot_returns_404(stack, rider):
    spot_id = rider.upload_run()["spotId"]
    other_run = rider.upload_run(spotName="Second spot")
    stack.wait_for_course_assignment()
    course_id = get_spot(rider, other_run)["defaultCourseId"]

    response = rider.get(f"/spots/{spot_id}/leaderboard?by=time&courseId={course_id}")

    assert get_error(response) == (404, "not_found")
